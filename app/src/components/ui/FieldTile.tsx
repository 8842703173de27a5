import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldTileProps {
  label: string;
  value: string;
  /** Without it, the tile only displays the value of a control that covers it. */
  onPress?: () => void;
  isFocused?: boolean;
  showsChevron?: boolean;
}

/** The closed state of a picker: a small label over the selected value. */
export function FieldTile({
  label,
  value,
  onPress,
  isFocused,
  showsChevron,
}: FieldTileProps): ReactNode {
  const styles = useTileStyles();
  const lines = (
    <>
      <Text variant="caption">{label}</Text>
      <Text variant="strong" numberOfLines={2}>
        {value}
      </Text>
    </>
  );
  const content = showsChevron ? (
    <Row gap="sm">
      <Column gap="xxs" fills>
        {lines}
      </Column>
      <Icon name="chevron-down" color="secondary" />
    </Row>
  ) : (
    lines
  );
  if (!onPress) {
    return (
      <View aria-hidden style={[styles.tile, isFocused && styles.focused]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  );
}

export const useTileStyles = defineStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentWash}` },
}));
