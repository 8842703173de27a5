import { subMinutes } from 'date-fns/subMinutes';
import { getNextStart, STEP_MINUTES } from './booking-rules';
import type { TimeRange } from './time-ranges';

/** The latest `expiresAt` of a waitlist entry: any grant before it lasts at least one step. */
export function getLatestExpiry({ end }: TimeRange): Date {
  return subMinutes(end, STEP_MINUTES);
}

/** What a waitlist entry is granted at `now`: after its start, from the next quarter-hour. */
export function getGrantRange({ start, end }: TimeRange, now: Date): TimeRange {
  return { start: start >= now ? start : getNextStart(now), end };
}
