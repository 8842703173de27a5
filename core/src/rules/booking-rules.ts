import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { addLocalDays, getDayRange, getLocalDate, type LocalDate } from './building-time';
import { getDurationMinutes, type TimeRange } from './time-ranges';

export const STEP_MINUTES = 15;
export const MAX_BOOKING_MINUTES = 10 * 60;
export const BOOKING_WINDOW_DAYS = 30;
const REMINDER_LEAD_MINUTES = 15;

// The current offset of every IANA zone is a multiple of 15 minutes, so all zones share one grid.
const STEP_MS = STEP_MINUTES * millisecondsInMinute;

export const BOOKING_TIME_VIOLATIONS = [
  'invalid_length',
  'off_grid',
  'in_the_past',
  'too_far_ahead',
] as const;
export type BookingTimeViolation = (typeof BOOKING_TIME_VIOLATIONS)[number];

/** The error codes of the rules that a building can switch on. */
export const BUILDING_RULE_ERRORS = ['outside_opening_hours', 'weekly_parking_limit'] as const;

/** The error code of every rule that a booking of a given resource can violate. */
export const RESERVATION_ERRORS = [
  ...BOOKING_TIME_VIOLATIONS,
  'overlap',
  'parking_limit',
  'resource_inactive',
  'resource_closed',
  ...BUILDING_RULE_ERRORS,
] as const;

export function isOnGrid(instant: Date): boolean {
  return instant.getTime() % STEP_MS === 0;
}

/** The start of the quarter-hour that is running at `now`. */
export function getEarliestStart(now: Date): Date {
  return new Date(Math.floor(now.getTime() / STEP_MS) * STEP_MS);
}

export function getNextStart(now: Date): Date {
  return addMinutes(getEarliestStart(now), STEP_MINUTES);
}

export function getLastStartDate(now: Date, timeZone: string): LocalDate {
  return addLocalDays(getLocalDate(now, timeZone), BOOKING_WINDOW_DAYS);
}

/** Returns the first time rule that a booking of `range` would violate, or null. */
export function findTimeViolation(
  range: TimeRange,
  now: Date,
  timeZone: string,
): BookingTimeViolation | null {
  const durationMinutes = getDurationMinutes(range);
  if (durationMinutes < STEP_MINUTES || durationMinutes > MAX_BOOKING_MINUTES) {
    return 'invalid_length';
  }
  if (!isOnGrid(range.start) || !isOnGrid(range.end)) return 'off_grid';
  if (range.start < getEarliestStart(now)) return 'in_the_past';
  if (getLocalDate(range.start, timeZone) > getLastStartDate(now, timeZone)) return 'too_far_ahead';
  return null;
}

/** From its start, a booking is read-only for everyone. */
export function hasStarted({ start }: TimeRange, now: Date): boolean {
  return start <= now;
}

/** Null if the booking starts too soon after `now` to need a reminder. */
export function getReminderTime({ start }: TimeRange, now: Date): Date | null {
  const reminderTime = addMinutes(start, -REMINDER_LEAD_MINUTES);
  return reminderTime > now ? reminderTime : null;
}

/** The range that covers every booking that can start from `today` to the last start date. */
export function getBookingWindow(today: LocalDate, timeZone: string): TimeRange {
  const lastDay = getDayRange(addLocalDays(today, BOOKING_WINDOW_DAYS), timeZone);
  return {
    start: getDayRange(today, timeZone).start,
    end: addMinutes(lastDay.end, MAX_BOOKING_MINUTES),
  };
}

/** The range that covers `range` and every booking that could start on the same local date. */
export function getAvailabilityWindow(range: TimeRange, timeZone: string): TimeRange {
  const day = getDayRange(getLocalDate(range.start, timeZone), timeZone);
  return { start: day.start, end: max([range.end, addMinutes(day.end, MAX_BOOKING_MINUTES)]) };
}
