import { getEarliestStart, STEP_MINUTES } from '@lintel/core/rules/booking-rules';
import { getLocalDate, resolveWallClock } from '@lintel/core/rules/building-time';
import { createSlot, moveSlotToStart } from '@lintel/core/rules/slots';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { formatHour } from './format-time';

const DEFAULT_START_MINUTE = 8 * 60;
const DEFAULT_LENGTH_HOURS = 12;
const TICK_INTERVAL_HOURS = 2;

/** The time axis of a day strip. */
export interface DayScale extends TimeRange {
  /** Evenly spaced, from `start` to `end`. */
  tickLabels: string[];
}

/** 08:00 to 20:00 on the slot's date, widened to contain `slot`. */
export function createDayScale(slot: TimeRange, timeZone: string): DayScale {
  let start = resolveWallClock(getLocalDate(slot.start, timeZone), DEFAULT_START_MINUTE, timeZone);
  let end = addHours(start, DEFAULT_LENGTH_HOURS);
  while (start > slot.start) start = addHours(start, -TICK_INTERVAL_HOURS);
  while (end < slot.end) end = addHours(end, TICK_INTERVAL_HOURS);

  const tickLabels: string[] = [];
  for (let tick = start; tick <= end; tick = addHours(tick, TICK_INTERVAL_HOURS)) {
    tickLabels.push(formatHour(tick, timeZone));
  }
  return { start, end, tickLabels };
}

/** The position of `instant` on the scale, from 0 to 100. */
export function getScalePercent(scale: TimeRange, instant: Date): number {
  return (
    (100 * getDurationMinutes({ start: scale.start, end: clamp(instant, scale) })) /
    getDurationMinutes(scale)
  );
}

/** The start of the quarter-hour at `fraction` (0 to 1) of the scale, or the earliest bookable one. */
export function getTimeAtFraction(scale: TimeRange, fraction: number, now: Date): Date {
  const instant = addMinutes(scale.start, fraction * getDurationMinutes(scale));
  const lastStart = addMinutes(scale.end, -STEP_MINUTES);
  return getEarliestStart(max([clamp(instant, { start: scale.start, end: lastStart }), now]));
}

/** Moves `slot` to `start`, and shortens it if it would run into the next busy range. */
export function getTappedSlot(start: Date, slot: TimeRange, busyRanges: TimeRange[]): TimeRange {
  const { end } = moveSlotToStart(slot, start);
  const nextBusyStart = busyRanges.find((range) => range.start > start)?.start;
  return { start, end: min([end, nextBusyStart ?? end]) };
}

/** Covers the quarter-hours that start at `anchor` and at `pointer`, in either order. */
export function getDraggedSlot(anchor: Date, pointer: Date): TimeRange {
  return createSlot(min([anchor, pointer]), addMinutes(max([anchor, pointer]), STEP_MINUTES));
}
