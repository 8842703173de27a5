import type { Closure } from '@lintel/core/contract/closures';
import { STEP_MINUTES } from '@lintel/core/rules/booking-rules';
import {
  getDayRange,
  getLocalDate,
  getMinuteOfDay,
  resolveWallClock,
  type LocalDate,
} from '@lintel/core/rules/building-time';
import { isSameRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { minutesInDay } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';

/** A period that ends at midnight does not include the date that starts then. */
export function getPeriodDates(
  { start, end }: TimeRange,
  timeZone: string,
): { firstDate: LocalDate; lastDate: LocalDate } {
  return {
    firstDate: getLocalDate(start, timeZone),
    lastDate: getLocalDate(subMinutes(end, STEP_MINUTES), timeZone),
  };
}

export function expandToWholeDays(period: TimeRange, timeZone: string): TimeRange {
  const { firstDate, lastDate } = getPeriodDates(period, timeZone);
  return {
    start: getDayRange(firstDate, timeZone).start,
    end: getDayRange(lastDate, timeZone).end,
  };
}

export function coversWholeDays(period: TimeRange, timeZone: string): boolean {
  return isSameRange(period, expandToWholeDays(period, timeZone));
}

/** An `end` that is not after `start` becomes the end of the day of `start`. */
export function createPeriod(start: Date, end: Date, timeZone: string): TimeRange {
  const dayEnd = getDayRange(getLocalDate(start, timeZone), timeZone).end;
  return { start, end: end > start ? end : dayEnd };
}

/** Keeps the wall-clock times. A `lastDate` before `firstDate` moves up to it. */
export function movePeriodToDates(
  period: TimeRange,
  firstDate: LocalDate,
  lastDate: LocalDate,
  timeZone: string,
): TimeRange {
  const endMinute = getMinuteOfDay(period.end, timeZone) || minutesInDay;
  return createPeriod(
    resolveWallClock(firstDate, getMinuteOfDay(period.start, timeZone), timeZone),
    resolveWallClock(lastDate < firstDate ? firstDate : lastDate, endMinute, timeZone),
    timeZone,
  );
}

export function getClosureState({ start }: Closure, now: Date): 'running' | 'upcoming' {
  return new Date(start) <= now ? 'running' : 'upcoming';
}
