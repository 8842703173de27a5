import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { TimeRange } from './time-ranges';

// Only UTC accessors and explicit offsets are used, so no result depends on the host's time zone.

/** A calendar date in a building's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export function isValidTimeZone(timeZone: string): boolean {
  // Intl also accepts fixed offsets such as "+05:07", which are not IANA names.
  if (!/^[A-Za-z]/.test(timeZone)) return false;
  // Node also accepts ambiguous abbreviations: it reads "BST" as Bangladesh.
  if (/^(?!UTC|GMT)[A-Z]{3}$/i.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const MAX_CACHED_OFFSETS = 10_000;
const offsetMsByKey = new Map<string, number>();

/** Cached by the minute, because each `tzOffset` formats a date through Intl. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const key = `${Math.floor(epochMs / millisecondsInMinute)} ${timeZone}`;
  let offsetMs = offsetMsByKey.get(key);
  if (offsetMs === undefined) {
    offsetMs = tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute;
    if (offsetMsByKey.size === MAX_CACHED_OFFSETS) offsetMsByKey.clear();
    offsetMsByKey.set(key, offsetMs);
  }
  return offsetMs;
}

/** Returns a Date whose UTC fields equal the wall clock in `timeZone` at `instant`. */
export function getWallClock(instant: Date, timeZone: string): Date {
  return new Date(instant.getTime() + getOffsetMs(instant.getTime(), timeZone));
}

export function formatUtcDate(date: Date): LocalDate {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return formatUtcDate(getWallClock(instant, timeZone));
}

/** The wall-clock time at `instant`, in minutes after 00:00. */
export function getMinuteOfDay(instant: Date, timeZone: string): number {
  const wallClock = getWallClock(instant, timeZone);
  return wallClock.getUTCHours() * minutesInHour + wallClock.getUTCMinutes();
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

/**
 * Converts a wall-clock time to an instant. A time that occurs twice resolves to its first
 * occurrence; a skipped time moves forward by the length of the gap.
 */
export function resolveWallClock(date: LocalDate, minuteOfDay: number, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + minuteOfDay * millisecondsInMinute;
  const withOldOffset = wallClockMs - getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const withNewOffset = wallClockMs - getOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  const exactMatch = [withOldOffset, withNewOffset].find(
    (epochMs) => epochMs + getOffsetMs(epochMs, timeZone) === wallClockMs,
  );
  return new Date(exactMatch ?? withOldOffset);
}

/** The instants that a local date spans: not 24 hours on the day of a clock change. */
export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  return {
    start: resolveWallClock(date, 0, timeZone),
    end: resolveWallClock(addLocalDays(date, 1), 0, timeZone),
  };
}
