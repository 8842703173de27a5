import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';

/** `value` runs from 0 to 1. `label` is read by screen readers only. */
export function ProgressBar({ value, label }: { value: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { height: spacing.xs + spacing.xxs, backgroundColor: colors.accent },
}));
