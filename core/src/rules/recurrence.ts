import { addMinutes } from 'date-fns/addMinutes';
import { daysInWeek, millisecondsInWeek } from 'date-fns/constants';
import { addLocalDays, formatUtcDate, resolveWallClock, type LocalDate } from './building-time';
import type { TimeRange } from './time-ranges';

const MAX_SERIES_MONTHS = 6;

export interface Recurrence {
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  weekdays: number[];
  /** Weeks start on Monday and are counted from the week of `firstDate`. */
  intervalWeeks: 1 | 2;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface OccurrenceTime {
  /** The wall-clock start, in minutes after 00:00. */
  startMinute: number;
  durationMinutes: number;
}

export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || daysInWeek;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, 1 - getIsoWeekday(date));
}

/** The latest `lastDate` of a room or office series. */
export function getMaxLastDate(firstDate: LocalDate): LocalDate {
  const date = new Date(firstDate);
  const dayOfMonth = date.getUTCDate();
  // Day 0 of the following month is the last day of the target month.
  date.setUTCMonth(date.getUTCMonth() + MAX_SERIES_MONTHS + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return formatUtcDate(date);
}

export function listOccurrenceDates({
  weekdays,
  intervalWeeks,
  firstDate,
  lastDate,
}: Recurrence): LocalDate[] {
  const firstWeekMs = Date.parse(getWeekStart(firstDate));
  const dates: LocalDate[] = [];
  for (let date = firstDate; date <= lastDate; date = addLocalDays(date, 1)) {
    const weekIndex = Math.floor((Date.parse(date) - firstWeekMs) / millisecondsInWeek);
    if (weekIndex % intervalWeeks === 0 && weekdays.includes(getIsoWeekday(date))) dates.push(date);
  }
  return dates;
}

/** The first date after its `lastDate` and after `today` on which `recurrence` would occur. */
export function findRenewalDate(recurrence: Recurrence, today: LocalDate): LocalDate | undefined {
  const afterDate = recurrence.lastDate > today ? recurrence.lastDate : today;
  const lastDate = addLocalDays(afterDate, recurrence.intervalWeeks * daysInWeek);
  return listOccurrenceDates({ ...recurrence, lastDate }).find((date) => date > afterDate);
}

/** An occurrence keeps its wall-clock start across a clock change. */
export function getOccurrenceRange(
  { startMinute, durationMinutes }: OccurrenceTime,
  date: LocalDate,
  timeZone: string,
): TimeRange {
  const start = resolveWallClock(date, startMinute, timeZone);
  return { start, end: addMinutes(start, durationMinutes) };
}
