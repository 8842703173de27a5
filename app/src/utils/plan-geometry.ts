import type { PlanPoint } from '@lintel/core/contract/floor-plans';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;

export interface Size {
  width: number;
  height: number;
}

/** In screen points, from the center of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

/** The offset of the canvas's center, and the magnification around it. */
export interface PlanTransform extends Offset {
  zoom: number;
}

export interface PlanLayout {
  viewport: Size;
  /** The size of the image at `MIN_ZOOM`. */
  canvas: Size;
  /** The space around the image that keeps a pin on its edge visible. */
  padding: number;
}

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function clampPoint({ x, y }: PlanPoint): PlanPoint {
  return { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) };
}

export function createPlanLayout(image: Size, maxViewport: Size, padding: number): PlanLayout {
  const scale = Math.min(
    (maxViewport.width - 2 * padding) / image.width,
    (maxViewport.height - 2 * padding) / image.height,
  );
  const canvas = { width: image.width * scale, height: image.height * scale };
  // A long, narrow image still needs height in which to be magnified.
  const height = Math.max(canvas.height + 2 * padding, maxViewport.height / 2);
  return { viewport: { width: maxViewport.width, height }, canvas, padding };
}

/** Limits the offset so that the image cannot leave the viewport. */
export function clampTransform(
  { x, y, zoom }: PlanTransform,
  { viewport, canvas, padding }: PlanLayout,
): PlanTransform {
  'worklet';
  const maxX = Math.max(0, (canvas.width * zoom - viewport.width) / 2 + padding);
  const maxY = Math.max(0, (canvas.height * zoom - viewport.height) / 2 + padding);
  return { x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY), zoom };
}

/** Multiplies the zoom by `factor`, keeping the part of the image under `focus` in position. */
export function zoomTransform(
  transform: PlanTransform,
  factor: number,
  focus: Offset,
): PlanTransform {
  'worklet';
  const zoom = clampNumber(transform.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const ratio = zoom / transform.zoom;
  return {
    x: focus.x + (transform.x - focus.x) * ratio,
    y: focus.y + (transform.y - focus.y) * ratio,
    zoom,
  };
}

/** Converts coordinates from the viewport's top left corner. */
export function getCenterOffset(left: number, top: number, { viewport }: PlanLayout): Offset {
  'worklet';
  return { x: left - viewport.width / 2, y: top - viewport.height / 2 };
}

export function getPointOffset(
  point: PlanPoint,
  { x, y, zoom }: PlanTransform,
  { canvas }: PlanLayout,
): Offset {
  return {
    x: x + (point.x - 0.5) * canvas.width * zoom,
    y: y + (point.y - 0.5) * canvas.height * zoom,
  };
}

export function getPointAtOffset(
  offset: Offset,
  { x, y, zoom }: PlanTransform,
  { canvas }: PlanLayout,
): PlanPoint {
  return clampPoint({
    x: (offset.x - x) / (canvas.width * zoom) + 0.5,
    y: (offset.y - y) / (canvas.height * zoom) + 0.5,
  });
}

/** Pans by the least distance that brings `point` inside the viewport's padding. */
export function panToPoint(
  point: PlanPoint,
  transform: PlanTransform,
  layout: PlanLayout,
): PlanTransform {
  const offset = getPointOffset(point, transform, layout);
  const maxX = layout.viewport.width / 2 - layout.padding;
  const maxY = layout.viewport.height / 2 - layout.padding;
  return {
    x: transform.x + clampNumber(offset.x, -maxX, maxX) - offset.x,
    y: transform.y + clampNumber(offset.y, -maxY, maxY) - offset.y,
    zoom: transform.zoom,
  };
}

/** The median distance from a point to its nearest neighbor, in screen points at `MIN_ZOOM`. */
export function getMedianSpacing(points: PlanPoint[], { width, height }: Size): number {
  const distances = points.map((point) =>
    Math.min(
      ...points
        .filter((other) => other !== point)
        .map((other) => Math.hypot((other.x - point.x) * width, (other.y - point.y) * height)),
    ),
  );
  return distances.sort((a, b) => a - b)[Math.floor(distances.length / 2)] ?? Infinity;
}
