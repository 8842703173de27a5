import { minutesInHour } from 'date-fns/constants';
import { max } from 'date-fns/max';
import type { MeasuredHours, Usage, UsagePeriod } from '../contract/usage';
import { getEarliestStart, STEP_MINUTES } from './booking-rules';
import {
  addLocalDays,
  formatUtcDate,
  getLocalDate,
  getWallClock,
  resolveWallClock,
  type LocalDate,
} from './building-time';
import type { BuildingHours } from './opening-hours';
import { getIsoWeekday } from './recurrence';
import { listSteps } from './slots';
import { getDurationMinutes, type TimeRange } from './time-ranges';
import { listVersionSpans, type Versioned, type VersionSpan } from './versions';

// Bookings and UTC offsets are multiples of STEP_MINUTES, so counting elapsed steps is exact,
// also on the day of a clock change.

export const HOURS_IN_DAY = 24;

const DEFAULT_MEASURED_HOURS: MeasuredHours = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  startMinute: 8 * minutesInHour,
  endMinute: 18 * minutesInHour,
}));

interface Step {
  /** 0 is Monday from 00:00, and 167 is Sunday from 23:00. */
  hourOfWeek: number;
  isMeasured: boolean;
}

export interface UsageTimeline extends Pick<Usage, 'measuredHours' | 'hoursChangedOn'> {
  range: TimeRange;
  steps: Step[];
}

function getMeasuredHours({ openingHours }: BuildingHours): MeasuredHours {
  return openingHours ?? DEFAULT_MEASURED_HOURS;
}

function createStep(instant: Date, building: BuildingHours): Step {
  const wallClock = getWallClock(instant, building.timezone);
  const weekday = getIsoWeekday(formatUtcDate(wallClock));
  const hour = wallClock.getUTCHours();
  const minuteOfDay = hour * minutesInHour + wallClock.getUTCMinutes();
  return {
    hourOfWeek: (weekday - 1) * HOURS_IN_DAY + hour,
    isMeasured: getMeasuredHours(building).some(
      (day) =>
        day.weekday === weekday && minuteOfDay >= day.startMinute && minuteOfDay < day.endMinute,
    ),
  };
}

/** The first instant at which the building's clock reached `date`, in the zone that it had then. */
function getDayStart(date: LocalDate, building: Versioned<BuildingHours>): Date {
  let versionStart = new Date(0);
  for (const { timezone, validUntil } of building.history) {
    const midnight = resolveWallClock(date, 0, timezone);
    const versionEnd = getEarliestStart(validUntil);
    if (midnight < versionEnd) return max([versionStart, midnight]);
    versionStart = versionEnd;
  }
  return max([versionStart, resolveWallClock(date, 0, building.timezone)]);
}

/** Equal for the same hours in any order of weekdays. */
function getHoursKey(building: BuildingHours): string {
  return getMeasuredHours(building)
    .map(({ weekday, startMinute, endMinute }) => `${weekday} ${startMinute} ${endMinute}`)
    .sort()
    .join();
}

function findLastHoursChange(spans: VersionSpan<BuildingHours>[]): LocalDate | null {
  const keys = spans.map(({ values }) => getHoursKey(values));
  const change = spans
    .filter((_span, index) => index > 0 && keys[index] !== keys[index - 1])
    .at(-1);
  return change ? getLocalDate(change.start, change.values.timezone) : null;
}

/** Each step is read with the time zone and the opening hours that the building had then. */
export function createUsageTimeline(
  { from, to }: UsagePeriod,
  building: Versioned<BuildingHours>,
): UsageTimeline {
  const range = {
    start: getDayStart(from, building),
    end: getDayStart(addLocalDays(to, 1), building),
  };
  const spans = listVersionSpans<BuildingHours>(building, range);
  return {
    range,
    steps: spans.flatMap((span) =>
      listSteps(span.start, getDurationMinutes(span) / STEP_MINUTES).map((instant) =>
        createStep(instant, span.values),
      ),
    ),
    measuredHours: getMeasuredHours(spans.at(-1)?.values ?? building),
    hoursChangedOn: findLastHoursChange(spans),
  };
}
