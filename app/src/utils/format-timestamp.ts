import { getLocalDate, getWallClock } from '@lintel/core/rules/building-time';
import { formatRelativeDate, formatTime } from './format-time';

/** For example "Yesterday, 16:42". A date outside the current year includes its year. */
export function formatTimestamp(instant: Date, now: Date, timeZone: string): string {
  const getYear = (date: Date): number => getWallClock(date, timeZone).getUTCFullYear();
  const date = formatRelativeDate(
    getLocalDate(instant, timeZone),
    getLocalDate(now, timeZone),
    getYear(instant) === getYear(now) ? 'shortDate' : 'dateWithYear',
  );
  return `${date}, ${formatTime(instant, timeZone)}`;
}
