import type { MeasuredHours } from '@lintel/core/contract/usage';
import { t } from 'i18next';
import { formatMinuteOfDay } from './format-time';
import { formatWeekdays } from './recurrence-text';

export function formatShare(share: number | null): string {
  if (share === null) return '–';
  const percent = Math.round(share * 100);
  return percent === 0 && share > 0 ? t('usage.underOnePercent') : t('usage.percent', { percent });
}

function formatDayHours({ startMinute, endMinute }: MeasuredHours[number]): string {
  return `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;
}

/** Weekdays that have the same hours are listed together. */
export function formatMeasuredHours(measuredHours: MeasuredHours): string {
  const parts = [...new Set(measuredHours.map(formatDayHours))].map((hours) => {
    const days = measuredHours.filter((day) => formatDayHours(day) === hours);
    return `${formatWeekdays(days.map(({ weekday }) => weekday).sort())}, ${hours}`;
  });
  return parts.join('; ');
}
