import type { PlanPoint } from '@lintel/core/contract/floor-plans';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { Offset } from '../../utils/plan-geometry';
import { movePoint, type Direction } from '../../utils/plan-pins';
import { Touchable } from '../ui/Touchable';
import { PinMarker, type PinMarkerProps } from './PinMarker';

const MAX_PIN_WIDTH = 76;
const SHIFT_STEP_COUNT = 5;
const DIRECTION_BY_KEY: Record<string, Direction> = {
  ArrowLeft: 'left',
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowRight: 'right',
};

export interface PinDescription extends Required<PinMarkerProps> {
  id: string;
  point: PlanPoint;
  accessibilityLabel: string;
  onPress(): void;
}

interface PointerPosition {
  absoluteX: number;
  absoluteY: number;
}

interface PlanPinProps {
  pin: PinDescription;
  /** Cancels the canvas's magnification. */
  scaleStyle: ComponentProps<typeof Animated.View>['style'];
  onFocus(): void;
}

interface MovablePlanPinProps extends PlanPinProps {
  translatePoint(point: PlanPoint, translation: Offset): PlanPoint;
  onMove(point: PlanPoint): void;
}

function PinAnchor({
  pin,
  scaleStyle,
  children,
}: Omit<PlanPinProps, 'onFocus'> & { children: ReactNode }): ReactNode {
  const position = { left: `${pin.point.x * 100}%`, top: `${pin.point.y * 100}%` } as const;
  return (
    <Animated.View
      style={[styles.anchor, position, pin.isSelected && styles.selected, scaleStyle]}
      pointerEvents="box-none"
    >
      {children}
    </Animated.View>
  );
}

function PinButton({ pin, onFocus }: Omit<PlanPinProps, 'scaleStyle'>): ReactNode {
  return (
    <Touchable
      aria-label={pin.accessibilityLabel}
      onPress={pin.onPress}
      onFocus={onFocus}
      style={styles.target}
    >
      <PinMarker label={pin.label} variant={pin.variant} isSelected={pin.isSelected} />
    </Touchable>
  );
}

export function PlanPin({ pin, scaleStyle, onFocus }: PlanPinProps): ReactNode {
  return (
    <PinAnchor pin={pin} scaleStyle={scaleStyle}>
      <PinButton pin={pin} onFocus={onFocus} />
    </PinAnchor>
  );
}

/** Follows a drag or a held arrow key, and calls `onMove` once, on release. */
export function MovablePlanPin({
  pin,
  scaleStyle,
  onFocus,
  translatePoint,
  onMove,
}: MovablePlanPinProps): ReactNode {
  const [previewPoint, setPreviewPoint] = useState<PlanPoint | null>(null);
  // A pan's own translation omits the distance that it took to activate.
  const dragOrigin = useSharedValue({ x: 0, y: 0 });
  // In a browser, a pan misses the moves that cross the pin's edge, and so can end short.
  const releasePosition = useSharedValue<PointerPosition | undefined>(undefined);

  function getDraggedPoint({ absoluteX, absoluteY }: PointerPosition): PlanPoint {
    const { x, y } = dragOrigin.get();
    return translatePoint(pin.point, { x: absoluteX - x, y: absoluteY - y });
  }

  function previewKeyMove(event: KeyboardEvent): void {
    const direction = DIRECTION_BY_KEY[event.key];
    if (!direction) return;
    event.preventDefault();
    setPreviewPoint(
      movePoint(previewPoint ?? pin.point, direction, event.shiftKey ? SHIFT_STEP_COUNT : 1),
    );
  }

  function commitKeyMove(): void {
    if (previewPoint) onMove(previewPoint);
    setPreviewPoint(null);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    // Only a mouse drags an unselected pin, so that a pan or a pinch cannot move one.
    .enabled(pin.isSelected || Platform.OS === 'web')
    .onTouchesDown(({ pointerType }, stateManager) => {
      if (!pin.isSelected && pointerType !== PointerType.MOUSE) stateManager.fail();
    })
    // Below the thresholds of the plan's pan and the screen's scroll, so the drag wins.
    .minDistance(spacing.xs)
    .onBegin(({ absoluteX, absoluteY }) => {
      dragOrigin.set({ x: absoluteX, y: absoluteY });
      releasePosition.set(undefined);
    })
    .onUpdate((event) => setPreviewPoint(getDraggedPoint(event)))
    .onTouchesUp(({ changedTouches }) => releasePosition.set(changedTouches[0]))
    .onEnd((event, isCompleted) => {
      if (isCompleted) onMove(getDraggedPoint(releasePosition.get() ?? event));
    })
    .onFinalize(() => setPreviewPoint(null));
  const keyHandlers = { onKeyDown: previewKeyMove, onKeyUp: commitKeyMove };

  return (
    <PinAnchor
      pin={previewPoint ? { ...pin, point: previewPoint, isSelected: true } : pin}
      scaleStyle={scaleStyle}
    >
      <GestureDetector gesture={drag} touchAction={pin.isSelected ? 'none' : 'pan-y'}>
        <View collapsable={false} {...(Platform.OS === 'web' && keyHandlers)}>
          <PinButton pin={pin} onFocus={onFocus} />
        </View>
      </GestureDetector>
    </PinAnchor>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: MAX_PIN_WIDTH,
    height: sizes.touchTarget,
    marginLeft: -MAX_PIN_WIDTH / 2,
    marginTop: -sizes.touchTarget / 2,
    alignItems: 'center',
  },
  selected: { zIndex: 1 },
  target: {
    maxWidth: MAX_PIN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
