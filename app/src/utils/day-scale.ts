import { getLocalDate, resolveWallClock } from '@lintel/core/rules/building-time';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import { addHours } from 'date-fns/addHours';
import { clamp } from 'date-fns/clamp';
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
  for (let tick = start; tick <= end; tick = addHours(tick, TICK_INTERVAL_HOURS))
    tickLabels.push(formatHour(tick, timeZone));
  return { start, end, tickLabels };
}

/** The position of `instant` on the scale, from 0 to 100. */
export function getScalePercent(scale: TimeRange, instant: Date): number {
  return (
    (100 * getDurationMinutes({ start: scale.start, end: clamp(instant, scale) })) /
    getDurationMinutes(scale)
  );
}
