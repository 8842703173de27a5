import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

/** `placed` is the editor's, which shows no availability. */
export type PinVariant = 'free' | 'taken' | 'own' | 'loading' | 'placed';

export interface PinMarkerProps {
  /** Without it, the marker is a small legend swatch. */
  label?: string;
  variant: PinVariant;
  isSelected?: boolean;
}

/** Besides its color, a free pin is solid, a taken one dashed and struck through, an own one square. */
export function PinMarker({ label, variant, isSelected }: PinMarkerProps): ReactNode {
  const styles = useStyles();
  if (label === undefined) return <View style={[styles.shape, styles.swatch, styles[variant]]} />;
  return (
    <View style={[styles.shape, styles.marker, styles[variant], isSelected && styles.selected]}>
      <Text
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        color={variant === 'taken' || variant === 'loading' ? 'neutral' : 'onAccent'}
        style={variant === 'taken' && styles.takenLabel}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  shape: { borderWidth: spacing.xxs, borderColor: colors.card, borderRadius: radii.pill },
  swatch: { width: sizes.iconSmall, height: sizes.iconSmall },
  marker: {
    minWidth: sizes.iconHero,
    maxWidth: '100%',
    height: sizes.iconHero,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    boxShadow: `0 1px 4px ${colors.backdrop}`,
  },
  free: { backgroundColor: colors.success },
  taken: {
    backgroundColor: colors.neutralWash,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondary,
    boxShadow: 'none',
  },
  own: { backgroundColor: colors.accent, borderRadius: spacing.xs },
  loading: { backgroundColor: colors.neutralWash, boxShadow: 'none' },
  placed: { backgroundColor: colors.accent },
  selected: { boxShadow: `0 0 0 3px ${colors.accent}, 0 0 0 7px ${colors.accent}33` },
  takenLabel: { textDecorationLine: 'line-through' },
}));
