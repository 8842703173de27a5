import type { PlanPoint } from '@lintel/core/contract/floor-plans';
import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampTransform,
  getCenterOffset,
  MAX_ZOOM,
  MIN_ZOOM,
  panToPoint,
  zoomTransform,
  type Offset,
  type PlanLayout,
  type PlanTransform,
} from '../utils/plan-geometry';

interface PlanTransformControls {
  transform: SharedValue<PlanTransform>;
  /** Separate from `transform`, so that panning does not restyle the pins. */
  zoom: DerivedValue<number>;
  gesture: ComposedGesture;
  canZoomIn: boolean;
  isZoomed: boolean;
  /** Returns whether the zoom changed. */
  applyZoom(factor: number, focus: Offset): boolean;
  revealPoint(point: PlanPoint): void;
}

/** Pan and pinch run on the UI thread and cause no render while they last. */
export function usePlanTransform(layout: PlanLayout): PlanTransformControls {
  const transform = useSharedValue<PlanTransform>({ x: 0, y: 0, zoom: MIN_ZOOM });
  const zoom = useDerivedValue(() => transform.get().zoom);
  const [isZoomed, setIsZoomed] = useState(false);
  const [canZoomIn, setCanZoomIn] = useState(true);

  function updateZoomState(currentZoom: number): void {
    setIsZoomed(currentZoom > MIN_ZOOM);
    setCanZoomIn(currentZoom < MAX_ZOOM);
  }

  function applyZoom(factor: number, focus: Offset): boolean {
    const previous = transform.get();
    const next = clampTransform(zoomTransform(previous, factor, focus), layout);
    transform.set(next);
    updateZoomState(next.zoom);
    return next.zoom !== previous.zoom;
  }

  function revealPoint(point: PlanPoint): void {
    transform.set(panToPoint(point, transform.get(), layout));
  }

  // While the whole plan is visible, a drag scrolls the screen instead.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const current = transform.get();
      const moved = { x: current.x + changeX, y: current.y + changeY, zoom: current.zoom };
      transform.set(clampTransform(moved, layout));
    });
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = getCenterOffset(focalX, focalY, layout);
      transform.set(clampTransform(zoomTransform(transform.get(), scaleChange, focus), layout));
    })
    .onEnd(() => scheduleOnRN(updateZoomState, transform.get().zoom));

  const gesture = Gesture.Simultaneous(pan, pinch);
  return { transform, zoom, gesture, canZoomIn, isZoomed, applyZoom, revealPoint };
}
