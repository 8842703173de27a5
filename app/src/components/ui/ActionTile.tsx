import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';

interface ActionTileProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  label: string;
  onPress(): void;
  isHighlighted?: boolean;
}

export function ActionTile({ label, icon, tone, ...cardProps }: ActionTileProps): ReactNode {
  return (
    <Card {...cardProps} accessibilityLabel={label} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="tileLabel" isCentered>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
});
