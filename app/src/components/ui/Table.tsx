import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Text } from './Text';

// The parts of a table on a wide screen. Rows are separate so that a list can virtualize them.

export interface TableColumn {
  title: string;
  /** The column's share of the width. */
  weight: number;
  alignsEnd?: boolean;
}

function TableCells({
  columns,
  children,
}: PropsWithChildren<{ columns: TableColumn[] }>): ReactNode {
  const styles = useStyles();
  return Children.map(children, (child, index) => (
    <View style={[{ flex: columns[index]?.weight }, columns[index]?.alignsEnd && styles.endCell]}>
      {child}
    </View>
  ));
}

export function TableHeader({ columns }: { columns: TableColumn[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <TableCells columns={columns}>
        {columns.map(({ title }, index) => (
          <Text key={index} variant="overline">
            {title}
          </Text>
        ))}
      </TableCells>
    </View>
  );
}

/** Takes one child per column. */
export function TableRow({
  columns,
  isLast,
  children,
}: PropsWithChildren<{ columns: TableColumn[]; isLast: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      <TableCells columns={columns}>{children}</TableCells>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  header: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  endCell: { alignItems: 'flex-end' },
}));
