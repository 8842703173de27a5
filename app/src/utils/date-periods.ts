import { formatUtcDate, type LocalDate } from '@lintel/core/rules/building-time';

export interface DatePeriod {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const PERIOD_NAMES = ['today', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

function getMonthPeriod(year: number, monthIndex: number): DatePeriod {
  return {
    firstDate: formatUtcDate(new Date(Date.UTC(year, monthIndex, 1))),
    lastDate: formatUtcDate(new Date(Date.UTC(year, monthIndex + 1, 0))),
  };
}

export function getNamedPeriods(today: LocalDate): Record<PeriodName, DatePeriod> {
  const year = new Date(today).getUTCFullYear();
  const monthIndex = new Date(today).getUTCMonth();
  return {
    today: { firstDate: today, lastDate: today },
    thisMonth: getMonthPeriod(year, monthIndex),
    lastMonth: getMonthPeriod(year, monthIndex - 1),
    thisYear: { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` },
  };
}
