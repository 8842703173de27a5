import { getLocalDate } from '@lintel/core/rules/building-time';
import { t } from 'i18next';
import { formatRelativeDate, formatTime } from './format-time';
import { differsFromDeviceTime, formatTimeZone } from './time-zones';

/** For a time that stands without a `TimeZoneNote`: names the zone if the device's clock differs. */
export function formatZonedTime(instant: Date, timeZone: string): string {
  const time = formatTime(instant, timeZone);
  if (!differsFromDeviceTime(timeZone, instant)) return time;
  return t('time.inZone', { time, timeZone: formatTimeZone(timeZone) });
}

/** For example "Yesterday, 16:42". A date outside the current year includes its year. */
export function formatTimestamp(instant: Date, now: Date, timeZone: string): string {
  const date = formatRelativeDate(
    getLocalDate(instant, timeZone),
    getLocalDate(now, timeZone),
    'shortDate',
  );
  return `${date}, ${formatZonedTime(instant, timeZone)}`;
}
