import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { STEP_MINUTES } from './booking-rules';
import { getDayRange, getMinuteOfDay, resolveWallClock, type LocalDate } from './building-time';
import { getOpenRange, type BuildingHours } from './opening-hours';
import { isFree, type ResourceSchedule } from './schedules';
import { createSlot, DEFAULT_HOURS, getDefaultSlot, listStartTimes, listSteps } from './slots';
import { getDurationMinutes, hasOverlap, type TimeRange } from './time-ranges';

const DEFAULT_START_MINUTE = 8 * minutesInHour;
const DEFAULT_END_MINUTE = 19 * minutesInHour;

/** The board's time axis. It measures elapsed time, so a repeated hour appears twice. */
export interface BoardScale extends TimeRange {
  day: TimeRange;
  /** The full hours of the wall clock, from `start` and before `end`. */
  hourStarts: Date[];
}

/** The opening hours or else 08:00 to 19:00, widened within `date` to hold the bookings and `now`. */
export function createBoardScale(
  building: BuildingHours,
  date: LocalDate,
  busyRanges: TimeRange[],
  now: Date,
): BoardScale {
  const { timezone, openingHours } = building;
  const day = getDayRange(date, timezone);
  const usualRange = (openingHours && getOpenRange(building, date)) ?? {
    start: resolveWallClock(date, DEFAULT_START_MINUTE, timezone),
    end: resolveWallClock(date, DEFAULT_END_MINUTE, timezone),
  };
  const ranges = [usualRange, ...busyRanges.filter((range) => hasOverlap(range, day))];
  if (day.start <= now && now < day.end) ranges.push({ start: now, end: addHours(now, 1) });
  const earliestStart = min(ranges.map((range) => range.start));
  const latestEnd = max(ranges.map((range) => range.end));

  const fullHours = listSteps(day.start, getDurationMinutes(day) / STEP_MINUTES).filter(
    (step) => getMinuteOfDay(step, timezone) % minutesInHour === 0,
  );
  const start = fullHours.filter((hour) => hour <= earliestStart).at(-1) ?? day.start;
  const end = fullHours.find((hour) => hour >= latestEnd) ?? day.end;
  return { start, end, day, hourStarts: fullHours.filter((hour) => hour >= start && hour < end) };
}

/**
 * Shortens `slot` to the free time around `anchor`, one of its quarter-hours.
 * Returns null if that quarter-hour is booked or closed.
 */
export function fitSlotAround(
  schedule: ResourceSchedule,
  slot: TimeRange,
  anchor: Date,
): TimeRange | null {
  if (!isFree(schedule, { start: anchor, end: addMinutes(anchor, STEP_MINUTES) })) return null;
  const obstacles = [...schedule.busyRanges, ...schedule.closedRanges];
  return {
    start: max([slot.start, ...obstacles.map(({ end }) => end).filter((end) => end <= anchor)]),
    end: min([slot.end, ...obstacles.map(({ start }) => start).filter((start) => start > anchor)]),
  };
}

/** The slot that a tap at `start` proposes: an hour in a room, else the rest of the working day. */
export function getSlotFrom(
  { resource }: ResourceSchedule,
  date: LocalDate,
  start: Date,
  timeZone: string,
): TimeRange {
  const { endMinute = 0 } = DEFAULT_HOURS[resource.type];
  return createSlot(start, max([addHours(start, 1), resolveWallClock(date, endMinute, timeZone)]));
}

/** The first free slot from the usual start on or, if there is none, the usual slot itself. */
export function proposeSlot(
  schedule: ResourceSchedule,
  date: LocalDate,
  now: Date,
  timeZone: string,
): TimeRange {
  const usualSlot = getDefaultSlot(date, DEFAULT_HOURS[schedule.resource.type], now, timeZone);
  const starts = listStartTimes(date, now, timeZone).filter((start) => start >= usualSlot.start);
  for (const start of starts) {
    const slot = fitSlotAround(schedule, getSlotFrom(schedule, date, start, timeZone), start);
    if (slot) return slot;
  }
  return usualSlot;
}

/** The longest part of `range` that none of `busyRanges` covers. It is empty if there is none. */
export function findLongestGap(range: TimeRange, busyRanges: TimeRange[]): TimeRange {
  // The bookings of one resource never overlap each other.
  const sortedRanges = busyRanges
    .filter((busyRange) => hasOverlap(busyRange, range))
    .sort((a, b) => a.start.getTime() - b.start.getTime());
  const gapStarts = [range.start, ...sortedRanges.map(({ end }) => end)];

  let longestGap = { start: range.start, end: range.start };
  for (const [index, start] of gapStarts.entries()) {
    const gap = { start, end: sortedRanges[index]?.start ?? range.end };
    if (getDurationMinutes(gap) > getDurationMinutes(longestGap)) longestGap = gap;
  }
  return longestGap;
}
