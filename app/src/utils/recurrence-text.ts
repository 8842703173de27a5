import { addLocalDays } from '@lintel/core/rules/building-time';
import type { Recurrence } from '@lintel/core/rules/recurrence';
import { t } from 'i18next';
import { formatDate } from './format-time';

const REFERENCE_SUNDAY = '2023-12-31';
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function formatWeekday(isoWeekday: number): string {
  return formatDate(addLocalDays(REFERENCE_SUNDAY, isoWeekday), 'weekday');
}

/** `weekdays` must be sorted. */
export function isMondayToFriday(weekdays: number[]): boolean {
  return weekdays.join() === MONDAY_TO_FRIDAY.join();
}

/** `weekdays` must be sorted. */
export function formatWeekdays(weekdays: number[]): string {
  return isMondayToFriday(weekdays)
    ? `${formatWeekday(1)}–${formatWeekday(5)}`
    : weekdays.map(formatWeekday).join(', ');
}

export function formatRecurrence({ weekdays, intervalWeeks }: Recurrence): string {
  const days = formatWeekdays(weekdays);
  return t(intervalWeeks === 1 ? 'series.summary.weekly' : 'series.summary.biweekly', { days });
}
