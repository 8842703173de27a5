import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

/** `placed` is the editor's, which shows no availability. */
export type PinVariant = 'free' | 'taken' | 'own' | 'placed';

export interface PinMarkerProps {
  /** Without it, the marker is a small legend swatch. */
  label?: string;
  variant: PinVariant;
  isSelected?: boolean;
}

/** Besides its color, a free pin is solid, a taken one dashed and struck through, an own one square. */
export function PinMarker({ label, variant, isSelected }: PinMarkerProps): ReactNode {
  if (label === undefined) return <View style={[styles.shape, styles.swatch, styles[variant]]} />;
  return (
    <View style={[styles.shape, styles.marker, styles[variant], isSelected && styles.selected]}>
      <Text
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={variant === 'taken' ? styles.takenLabel : styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

// A plan is a light image in both color schemes, so its pins always use the light palette.
const styles = StyleSheet.create({
  shape: { borderWidth: spacing.xxs, borderColor: lightColors.card, borderRadius: radii.pill },
  swatch: { width: sizes.iconSmall, height: sizes.iconSmall },
  marker: {
    minWidth: sizes.iconHero,
    maxWidth: '100%',
    height: sizes.iconHero,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    boxShadow: `0 1px 4px ${lightColors.backdrop}`,
  },
  free: { backgroundColor: lightColors.success },
  taken: {
    backgroundColor: lightColors.neutralWash,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: lightColors.secondary,
    boxShadow: 'none',
  },
  own: { backgroundColor: lightColors.accent, borderRadius: spacing.xs },
  placed: { backgroundColor: lightColors.accent },
  selected: { boxShadow: `0 0 0 3px ${lightColors.accent}, 0 0 0 7px ${lightColors.accent}33` },
  label: { color: lightColors.onAccent },
  takenLabel: { color: lightColors.neutral, textDecorationLine: 'line-through' },
});
