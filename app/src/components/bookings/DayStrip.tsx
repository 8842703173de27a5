import { hasOverlap, type TimeRange } from '@lintel/core/rules/time-ranges';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { getScalePercent, type DayScale } from '../../utils/day-scale';
import { Text } from '../ui/Text';

export interface DayStripProps {
  scale: DayScale;
  busyRanges: TimeRange[];
  slot: TimeRange;
}

function getRangeStyle(scale: DayScale, { start, end }: TimeRange): ViewStyle {
  return {
    left: `${getScalePercent(scale, start)}%`,
    right: `${100 - getScalePercent(scale, end)}%`,
  };
}

/** Compared by value: each change of the slot creates a new scale, usually with the same labels. */
const TickLabels = memo(
  function TickLabels({ labels }: { labels: string[] }): ReactNode {
    const styles = useStyles();
    const lastTickIndex = labels.length - 1;
    return (
      <View style={styles.ticks}>
        {labels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            allowFontScaling={false}
            style={[
              styles.tick,
              index === 0 && styles.firstTick,
              index === lastTickIndex && styles.lastTick,
            ]}
          >
            {label}
          </Text>
        ))}
      </View>
    );
  },
  (previous, next) => shallow(previous.labels, next.labels),
);

/** A resource's day at a glance. The slot is filled where it is free and outlined where not. */
export function DayStrip({ scale, busyRanges, slot }: DayStripProps): ReactNode {
  const styles = useStyles();
  const isTaken = busyRanges.some((range) => hasOverlap(range, slot));
  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.track}>
        {busyRanges
          .filter((range) => hasOverlap(range, scale))
          .map((range, index) => (
            <View key={index} style={[styles.range, getRangeStyle(scale, range)]} />
          ))}
        <View
          style={[
            styles.range,
            isTaken ? styles.takenSlot : styles.freeSlot,
            getRangeStyle(scale, slot),
          ]}
        />
      </View>
      <TickLabels labels={scale.tickLabels} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  strip: { gap: spacing.xs },
  track: {
    height: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  range: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: spacing.xs,
    backgroundColor: colors.busy,
  },
  freeSlot: { backgroundColor: colors.accent },
  takenSlot: {
    top: -spacing.xxs,
    bottom: -spacing.xxs,
    borderWidth: 2,
    borderColor: colors.secondary,
    borderRadius: radii.small,
    backgroundColor: 'transparent',
  },
  ticks: { flexDirection: 'row' },
  tick: { flex: 2, minWidth: spacing.lg, textAlign: 'center' },
  firstTick: { flex: 1, textAlign: 'left' },
  lastTick: { flex: 1, textAlign: 'right' },
}));
