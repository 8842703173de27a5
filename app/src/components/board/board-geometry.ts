import type { BoardScale } from '@lintel/core/rules/board-layout';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { ViewStyle } from 'react-native';
import { getScalePercent } from '../../utils/day-scale';

/** A scale with the width, in points, at which it is drawn. */
export interface BoardAxis extends BoardScale {
  width: number;
}

export function getOffset(axis: BoardAxis, instant: Date): number {
  return (axis.width * getScalePercent(axis, instant)) / 100;
}

export function getWidth(axis: BoardAxis, { start, end }: TimeRange): number {
  return getOffset(axis, end) - getOffset(axis, start);
}

/** Positions `range` on the axis, with a gap of one point to each neighbor. */
export function getRangeStyle(axis: BoardAxis, range: TimeRange): ViewStyle {
  return {
    position: 'absolute',
    left: getOffset(axis, range.start) + 1,
    width: Math.max(1, getWidth(axis, range) - 2),
  };
}
