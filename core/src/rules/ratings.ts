import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { addElapsedDays } from './time-ranges';

export const MAX_RATING = 5;
export const MIN_RATING_COUNT = 3;
export const SUMMARY_WINDOW_DAYS = 30;
export const TREND_WEEK_COUNT = 8;

/** The mean to one decimal place, halves up. Null below `MIN_RATING_COUNT` ratings. */
export function computeAverageRating(total: number, count: number): number | null {
  if (count < MIN_RATING_COUNT) return null;
  // Multiplying first keeps a half exact; 41 / 20 is slightly below 2.05 in floating point.
  return Math.round((10 * total) / count) / 10;
}

/** The summary covers the feedback after this instant. */
export function getSummaryStart(now: Date): Date {
  return addElapsedDays(now, -SUMMARY_WINDOW_DAYS);
}

/** The seconds until a user may rate a zone and topic again; 0 if they may now. */
export function getRemainingCooldownSeconds(lastRatedAt: Date, now: Date): number {
  const remainingMs = lastRatedAt.getTime() + millisecondsInHour - now.getTime();
  return Math.max(0, Math.ceil(remainingMs / millisecondsInSecond));
}
