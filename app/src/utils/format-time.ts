import {
  addLocalDays,
  getLocalDate,
  getMinuteOfDay,
  getWallClock,
  type LocalDate,
} from '@lintel/core/rules/building-time';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';
import { getPorts } from '../ports';

// `core` converts instants to the building's wall clock; these formats only apply the locale.

const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  hour: { hour: 'numeric' },
  weekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NO_BREAK_SPACE = '\u00a0';

type FormatName = keyof typeof FORMAT_OPTIONS;
type DateFormatName = Exclude<FormatName, 'time' | 'hour'>;

const cachedFormats: Partial<Record<FormatName, Intl.DateTimeFormat>> = {};
const cachedTimes: Record<number, string> = {};

function formatWallClock(wallClock: Date, formatName: FormatName): string {
  cachedFormats[formatName] ??= getPorts().createDateFormat({
    ...FORMAT_OPTIONS[formatName],
    timeZone: 'UTC',
  });
  return cachedFormats[formatName].format(wallClock);
}

/** Cached, because the From and To fields format 136 times on every change. */
export function formatTime(instant: Date, timeZone: string): string {
  const minuteOfDay = getMinuteOfDay(instant, timeZone);
  cachedTimes[minuteOfDay] ??= formatWallClock(getWallClock(instant, timeZone), 'time');
  return cachedTimes[minuteOfDay];
}

/** The bare hour on the device's 12-hour or 24-hour clock, for the ticks of a scale. */
export function formatHour(instant: Date, timeZone: string): string {
  const text = formatWallClock(getWallClock(instant, timeZone), 'hour');
  return /[1-9]?\d(?!\d)/.exec(text)?.[0] ?? text;
}

/** The time of `instant`, marked if it falls on a later date than `reference`. */
export function formatLaterTime(instant: Date, reference: Date, timeZone: string): string {
  const time = formatTime(instant, timeZone);
  return getLocalDate(instant, timeZone) > getLocalDate(reference, timeZone)
    ? t('time.nextDay', { time })
    : time;
}

/** A line can break at the dash, but not between a time and its "AM" or "PM". */
export function formatTimeRange({ start, end }: TimeRange, timeZone: string): string {
  const text = `${formatTime(start, timeZone)}–${formatLaterTime(end, start, timeZone)}`;
  return text.replace(/ (?=[ap]\.?m)/gi, NO_BREAK_SPACE);
}

export function formatDate(date: LocalDate, formatName: DateFormatName): string {
  return formatWallClock(new Date(date), formatName);
}

export function formatDateInZone(
  instant: Date,
  timeZone: string,
  formatName: DateFormatName,
): string {
  return formatDate(getLocalDate(instant, timeZone), formatName);
}

/** `formatName` for a date in the year of `today`, and otherwise the format that names the year. */
export function pickDateFormat(
  date: LocalDate,
  today: LocalDate,
  formatName: DateFormatName,
): DateFormatName {
  return date.startsWith(today.slice(0, 'YYYY'.length)) ? formatName : 'dateWithYear';
}

export function formatDateAndTime(instant: Date, timeZone: string): string {
  return `${formatDateInZone(instant, timeZone, 'shortDate')}, ${formatTime(instant, timeZone)}`;
}

export function formatDateAndTimeRange(range: TimeRange, timeZone: string): string {
  return `${formatDateInZone(range.start, timeZone, 'shortDate')}, ${formatTimeRange(range, timeZone)}`;
}

/** "Today", "Tomorrow", "Yesterday" or the date, with its year if that is not the current one. */
export function formatRelativeDate(
  date: LocalDate,
  today: LocalDate,
  formatName: DateFormatName,
): string {
  if (date === today) return t('time.today');
  if (date === addLocalDays(today, 1)) return t('time.tomorrow');
  if (date === addLocalDays(today, -1)) return t('time.yesterday');
  return formatDate(date, pickDateFormat(date, today, formatName));
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0
    ? t('time.hours', { count: hours })
    : t('time.hoursAndMinutes', { hours, minutes });
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatTime(new Date(minuteOfDay * millisecondsInMinute), 'UTC');
}
