import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';
import { Chevron } from './Icon';
import { ItemSummary, type ItemSummaryProps } from './ItemSummary';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHEVRON = <Chevron />;

/** A card of `GroupRow`s that are separated by hairlines. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

/** A pressable row shows a chevron unless it has `trailing` content. */
export function GroupRow({
  onPress,
  ...summary
}: ItemSummaryProps & { onPress?: () => void }): ReactNode {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <ItemSummary {...summary} />
      </View>
    );
  }
  const { trailing = CHEVRON } = summary;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ItemSummary {...summary} trailing={trailing} />
    </Touchable>
  );
}

export function ValueRow({ label, value }: { label: string; value?: string | number }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible style={styles.row}>
      <Column fills>
        <Text>{label}</Text>
      </Column>
      {value !== undefined && <Text variant="detail">{value}</Text>}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  group: { padding: 0, overflow: 'hidden' },
  // Clips the first row's top border, whichever row renders first.
  rows: { marginTop: -1 },
  row: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -spacing.xs,
  },
}));
