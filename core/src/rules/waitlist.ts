import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { getNextStart, STEP_MINUTES } from './booking-rules';
import { listSteps } from './slots';
import { getDurationMinutes, type TimeRange } from './time-ranges';

// Reaches the evening before, and keeps each wall-clock time unique for a phone's time picker.
const EARLIEST_EXPIRY_LEAD_HOURS = 12;

/** The latest `expiresAt` of a waitlist entry: any grant before it lasts at least one step. */
export function getLatestExpiry({ end }: TimeRange): Date {
  return subMinutes(end, STEP_MINUTES);
}

/** What a waitlist entry is granted at `now`: after its start, from the next quarter-hour. */
export function getGrantRange({ start, end }: TimeRange, now: Date): TimeRange {
  return { start: start >= now ? start : getNextStart(now), end };
}

/** The values of `expiresAt` that a picker offers. Always includes the latest one. */
export function listExpiryTimes(range: TimeRange, now: Date): Date[] {
  const end = getLatestExpiry(range);
  const earliest = max([subHours(range.start, EARLIEST_EXPIRY_LEAD_HOURS), getNextStart(now)]);
  const start = min([earliest, end]);
  return listSteps(start, getDurationMinutes({ start, end }) / STEP_MINUTES + 1);
}
