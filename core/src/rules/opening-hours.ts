import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import {
  addLocalDays,
  getDayRange,
  getLocalDate,
  resolveWallClock,
  type LocalDate,
} from './building-time';
import { getIsoWeekday } from './recurrence';
import type { TimeRange } from './time-ranges';

/** Wall-clock times, in minutes after 00:00. An `endMinute` of 1440 is the following midnight. */
export interface DailyHours {
  /** ISO weekday: 1 is Monday and 7 is Sunday. */
  weekday: number;
  startMinute: number;
  endMinute: number;
}

export interface BuildingHours {
  timezone: string;
  /** Null if the building is always open. It is closed on a weekday that is not listed. */
  openingHours: DailyHours[] | null;
}

/** Null if the building is closed for all of `date`. */
export function getOpenRange(
  { openingHours, timezone }: BuildingHours,
  date: LocalDate,
): TimeRange | null {
  if (!openingHours) return getDayRange(date, timezone);
  const hours = openingHours.find(({ weekday }) => weekday === getIsoWeekday(date));
  if (!hours) return null;
  const start = resolveWallClock(date, hours.startMinute, timezone);
  const end = resolveWallClock(date, hours.endMinute, timezone);
  // A clock change can skip all of the hours.
  return start < end ? { start, end } : null;
}

/** The parts of `window` that lie outside the opening hours, in order. */
export function listClosedHours(building: BuildingHours, window: TimeRange): TimeRange[] {
  if (!building.openingHours) return [];
  const firstDate = getLocalDate(window.start, building.timezone);
  const lastDate = getLocalDate(window.end, building.timezone);
  const gaps: TimeRange[] = [];
  let gapStart = window.start;
  for (let date = firstDate; date <= lastDate; date = addLocalDays(date, 1)) {
    const openRange = getOpenRange(building, date);
    if (!openRange) continue;
    gaps.push({ start: gapStart, end: min([openRange.start, window.end]) });
    gapStart = max([gapStart, openRange.end]);
  }
  gaps.push({ start: gapStart, end: window.end });
  return gaps.filter(({ start, end }) => start < end);
}

/** A range may cross midnight if one day closes at 24:00 and the next opens at 00:00. */
export function isWithinOpeningHours(building: BuildingHours, range: TimeRange): boolean {
  return listClosedHours(building, range).length === 0;
}
