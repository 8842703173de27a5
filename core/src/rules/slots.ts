import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { minutesInDay } from 'date-fns/constants';
import { max } from 'date-fns/max';
import type { ResourceType } from '../contract/resources';
import {
  BOOKING_WINDOW_DAYS,
  getEarliestStart,
  getNextStart,
  MAX_BOOKING_MINUTES,
  STEP_MINUTES,
} from './booking-rules';
import {
  addLocalDays,
  getDayRange,
  getLocalDate,
  getMinuteOfDay,
  resolveWallClock,
  type LocalDate,
} from './building-time';
import { getDurationMinutes, type TimeRange } from './time-ranges';

// What pickers offer. Every range that these functions return passes `findTimeViolation`.

/** Wall-clock times, in minutes after 00:00. */
export interface UsualHours {
  startMinute: number;
  /** Without it, a slot lasts `durationMinutes`. */
  endMinute?: number;
  durationMinutes?: number;
}

const DEFAULT_DURATION_MINUTES = 60;
const EVENING_START_MINUTE = 18 * 60;

export const DEFAULT_HOURS: Record<ResourceType, UsualHours> = {
  room: { startMinute: 9 * 60 },
  office: { startMinute: 9 * 60, endMinute: 17 * 60 },
  parking: { startMinute: 8 * 60, endMinute: 18 * 60 },
};

const MORNING_START_MINUTE = 7 * 60;

export function listSteps(first: Date, stepCount: number): Date[] {
  return Array.from({ length: stepCount }, (_, index) => addMinutes(first, index * STEP_MINUTES));
}

export function listBookableDates(now: Date, timeZone: string): LocalDate[] {
  const today = getLocalDate(now, timeZone);
  return Array.from({ length: BOOKING_WINDOW_DAYS + 1 }, (_, index) => addLocalDays(today, index));
}

/** Steps through elapsed time, so a skipped clock time is absent and a repeated one occurs twice. */
export function listStartTimes(date: LocalDate, now: Date, timeZone: string): Date[] {
  const day = getDayRange(date, timeZone);
  const start = max([day.start, getEarliestStart(now)]);
  return listSteps(start, getDurationMinutes({ start, end: day.end }) / STEP_MINUTES);
}

export function listEndTimes(start: Date): Date[] {
  return listSteps(addMinutes(start, STEP_MINUTES), MAX_BOOKING_MINUTES / STEP_MINUTES);
}

/** Returns a slot from `start` to `end`, with `end` limited to the allowed booking lengths. */
export function createSlot(start: Date, end: Date): TimeRange {
  const allowedEnds = {
    start: addMinutes(start, STEP_MINUTES),
    end: addMinutes(start, MAX_BOOKING_MINUTES),
  };
  return { start, end: clamp(end, allowedEnds) };
}

/** Today by day, tomorrow in the evening. */
export function getDefaultDate(now: Date, timeZone: string): LocalDate {
  const isEvening = getMinuteOfDay(now, timeZone) >= EVENING_START_MINUTE;
  return addLocalDays(getLocalDate(now, timeZone), isEvening ? 1 : 0);
}

/** Limits `start` to the next quarter-hour or later, without leaving `date`. */
function clampStart(start: Date, date: LocalDate, now: Date, timeZone: string): Date {
  const lastStart = addMinutes(getDayRange(date, timeZone).end, -STEP_MINUTES);
  return clamp(start, { start: getNextStart(now), end: lastStart });
}

/** From the next quarter-hour if `date` is today and the day has begun, else the usual hours. */
export function getDefaultSlot(
  date: LocalDate,
  { startMinute, endMinute, durationMinutes = DEFAULT_DURATION_MINUTES }: UsualHours,
  now: Date,
  timeZone: string,
): TimeRange {
  const hasDayBegun = now >= resolveWallClock(date, MORNING_START_MINUTE, timeZone);
  const preferredStart = hasDayBegun ? now : resolveWallClock(date, startMinute, timeZone);
  const start = clampStart(preferredStart, date, now, timeZone);
  const shortestEnd = addMinutes(start, durationMinutes);
  if (endMinute === undefined) return { start, end: shortestEnd };

  const endDate = endMinute > startMinute ? date : addLocalDays(date, 1);
  return createSlot(start, max([shortestEnd, resolveWallClock(endDate, endMinute, timeZone)]));
}

/** What is remembered of a chosen slot: the length for a room, and the hours for other types. */
export function getUsualHours(type: ResourceType, slot: TimeRange, timeZone: string): UsualHours {
  if (type === 'room') return { ...DEFAULT_HOURS.room, durationMinutes: getDurationMinutes(slot) };
  return {
    startMinute: getMinuteOfDay(slot.start, timeZone),
    endMinute: getMinuteOfDay(slot.end, timeZone),
  };
}

/** Moves `slot` to `start`, keeping its length. */
export function moveSlotToStart(slot: TimeRange, start: Date): TimeRange {
  return { start, end: addMinutes(start, getDurationMinutes(slot)) };
}

/** Moves `slot` to the same wall-clock time on `date`, or later if that time has passed. */
export function moveSlotToDate(
  slot: TimeRange,
  date: LocalDate,
  now: Date,
  timeZone: string,
): TimeRange {
  const start = resolveWallClock(date, getMinuteOfDay(slot.start, timeZone), timeZone);
  const hasPassed = start < getEarliestStart(now);
  // A skipped time moves forward, which at the end of a day leaves `date`.
  const isOnDate = getLocalDate(start, timeZone) === date;
  return moveSlotToStart(
    slot,
    hasPassed || !isOnDate ? clampStart(start, date, now, timeZone) : start,
  );
}

/** Returns the one of `times` whose wall clock is closest to `minuteOfDay`, across midnight too. */
export function findNearestTime(times: Date[], minuteOfDay: number, timeZone: string): Date {
  function getDistance(time: Date): number {
    const difference = Math.abs(getMinuteOfDay(time, timeZone) - minuteOfDay);
    return Math.min(difference, minutesInDay - difference);
  }
  return times.reduce((nearest, time) =>
    getDistance(time) < getDistance(nearest) ? time : nearest,
  );
}
