import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { IconButton } from './IconButton';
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

/** What pressing a row does. `label` names its chevron for screen readers. */
export interface RowAction {
  label: string;
  onPress(): void;
}

export function TableHeader({
  columns,
  hasRowActions,
}: {
  columns: TableColumn[];
  hasRowActions: boolean;
}): ReactNode {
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
      {hasRowActions && <View style={styles.chevronSpace} />}
    </View>
  );
}

interface TableRowProps extends PropsWithChildren {
  columns: TableColumn[];
  isLast: boolean;
  action?: RowAction;
}

/** Takes one child per column. */
export function TableRow({ columns, isLast, action, children }: TableRowProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, isLast && styles.lastRow];
  const cells = <TableCells columns={columns}>{children}</TableCells>;
  if (!action) return <View style={rowStyle}>{cells}</View>;
  return (
    // As a button, the row would hide its cells from screen readers. They use the chevron.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => action.onPress()}
      style={({ hovered, pressed }) => [rowStyle, (hovered || pressed) && styles.activeRow]}
    >
      {cells}
      <IconButton isPlain icon="chevron-forward" {...action} />
    </Pressable>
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
  activeRow: { backgroundColor: colors.inset },
  chevronSpace: { width: sizes.touchTarget },
  endCell: { alignItems: 'flex-end' },
}));
