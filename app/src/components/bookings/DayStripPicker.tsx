import { isSameRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/metrics';
import { getDraggedSlot, getTappedSlot, getTimeAtFraction } from '../../utils/day-scale';
import { DayStrip, type DayStripProps } from './DayStrip';

/** A touch that first moves this far vertically scrolls the list instead. */
const DRAG_THRESHOLD: [number, number] = [-spacing.sm, spacing.sm];

/** A browser follows a tap with a click, which could press Confirm in the sheet that the tap opens. */
function suppressClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/**
 * A tap moves the slot and a drag draws a new one. The From and To fields do the same for
 * keyboards and screen readers.
 */
export function DayStripPicker({
  onPick,
  ...strip
}: DayStripProps & { onPick(slot: TimeRange): void }): ReactNode {
  const { scale, busyRanges, slot } = strip;
  const now = useNow();
  const [width, setWidth] = useState(1);
  const [anchorX, setAnchorX] = useState(0);
  const [draggedSlot, setDraggedSlot] = useState<TimeRange | null>(null);

  function getTimeAt(x: number): Date {
    return getTimeAtFraction(scale, x / width, now);
  }

  function getSlotUpTo(x: number): TimeRange {
    return getDraggedSlot(getTimeAt(anchorX), getTimeAt(x));
  }

  function previewSlot(nextSlot: TimeRange): void {
    if (draggedSlot && isSameRange(draggedSlot, nextSlot)) return;
    setDraggedSlot(nextSlot);
    void selectionAsync();
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLD)
    .failOffsetY(DRAG_THRESHOLD)
    .onBegin(({ x }) => setAnchorX(x))
    .onUpdate(({ x }) => previewSlot(getSlotUpTo(x)))
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) onPick(getSlotUpTo(x));
    })
    .onFinalize(() => setDraggedSlot(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) onPick(getTappedSlot(getTimeAt(x), slot, busyRanges));
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        testID="day-strip"
        collapsable={false}
        style={styles.target}
        onTouchEnd={suppressClick}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <DayStrip {...strip} slot={draggedSlot ?? slot} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target without making the card taller.
  target: { paddingVertical: spacing.sm, marginVertical: -spacing.sm, cursor: 'pointer' },
});
