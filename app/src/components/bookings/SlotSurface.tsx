import { isSameRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/metrics';
import { getTimeAtFraction } from '../../utils/day-scale';
import { suppressClick } from '../../utils/suppress-click';

/** A touch that first moves this far vertically scrolls the list instead. */
const DRAG_THRESHOLD: [number, number] = [-spacing.sm, spacing.sm];

/** A gesture for which `getTappedSlot` or `getDraggedSlot` returns null is ignored. */
interface SlotSurfaceProps extends Pick<ViewProps, 'style' | 'testID'> {
  /** The time that the surface's width spans. */
  scale: TimeRange;
  getTappedSlot(start: Date): TimeRange | null;
  getDraggedSlot(anchor: Date, pointer: Date): TimeRange | null;
  onPick(slot: TimeRange): void;
  children(draggedSlot: TimeRange | null): ReactNode;
}

/** Turns taps and horizontal drags on a time axis into slots. */
export function SlotSurface({
  scale,
  getTappedSlot,
  getDraggedSlot,
  onPick,
  children,
  ...viewProps
}: SlotSurfaceProps): ReactNode {
  const now = useNow();
  const [width, setWidth] = useState(1);
  const [anchorX, setAnchorX] = useState(0);
  const [draggedSlot, setDraggedSlot] = useState<TimeRange | null>(null);

  function getTimeAt(x: number): Date {
    return getTimeAtFraction(scale, x / width, now);
  }

  function getSlotUpTo(x: number): TimeRange | null {
    return getDraggedSlot(getTimeAt(anchorX), getTimeAt(x));
  }

  function previewSlot(slot: TimeRange | null): void {
    if (!slot || (draggedSlot && isSameRange(draggedSlot, slot))) return;
    setDraggedSlot(slot);
    void selectionAsync();
  }

  function pickSlot(slot: TimeRange | null, isCompleted: boolean): void {
    if (slot && isCompleted) onPick(slot);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLD)
    .failOffsetY(DRAG_THRESHOLD)
    .onBegin(({ x }) => setAnchorX(x))
    .onUpdate(({ x }) => previewSlot(getSlotUpTo(x)))
    .onEnd(({ x }, isCompleted) => pickSlot(getSlotUpTo(x), isCompleted))
    .onFinalize(() => setDraggedSlot(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onEnd(({ x }, isCompleted) => pickSlot(getTappedSlot(getTimeAt(x)), isCompleted));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...viewProps}
        collapsable={false}
        onTouchEnd={suppressClick}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children(draggedSlot)}
      </View>
    </GestureDetector>
  );
}
