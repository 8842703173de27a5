import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { getDraggedSlot, getTappedSlot } from '../../utils/day-scale';
import { DayStrip, type DayStripProps } from './DayStrip';
import { SlotSurface } from './SlotSurface';

/**
 * A tap moves the slot and a drag draws a new one. The From and To fields do the same for
 * keyboards and screen readers.
 */
export function DayStripPicker({
  onPick,
  ...strip
}: DayStripProps & { onPick(slot: TimeRange): void }): ReactNode {
  const { scale, busyRanges, slot } = strip;
  return (
    <SlotSurface
      testID="day-strip"
      style={styles.target}
      scale={scale}
      getTappedSlot={(start) => getTappedSlot(start, slot, busyRanges)}
      getDraggedSlot={getDraggedSlot}
      onPick={onPick}
    >
      {(draggedSlot) => <DayStrip {...strip} slot={draggedSlot ?? slot} />}
    </SlotSurface>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target without making the card taller.
  target: { paddingVertical: spacing.sm, marginVertical: -spacing.sm, cursor: 'pointer' },
});
