import { daysInWeek, minutesInHour, secondsInMinute } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { MeasuredHours, ResourceUsage, TypeUsage, UsagePeriod } from '../contract/usage';
import { STEP_MINUTES } from './booking-rules';
import { formatUtcDate, getDayRange, getWallClock } from './building-time';
import { getIsoWeekday } from './recurrence';
import { listSteps } from './slots';
import { formatUnixRange, getDurationMinutes, type TimeRange, type UnixRange } from './time-ranges';

// Bookings and UTC offsets are multiples of STEP_MINUTES, so counting elapsed steps is exact,
// also on the day of a clock change.

const HOURS_IN_DAY = 24;
const STEP_SECONDS = STEP_MINUTES * secondsInMinute;

export const DEFAULT_MEASURED_HOURS: MeasuredHours = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  startMinute: 8 * minutesInHour,
  endMinute: 18 * minutesInHour,
}));

interface Step {
  /** 0 is Monday from 00:00, and 167 is Sunday from 23:00. */
  hourOfWeek: number;
  isMeasured: boolean;
}

interface UsageTimeline {
  range: TimeRange;
  steps: Step[];
}

export interface BookedResource extends Omit<ResourceUsage, 'bookedMinutes' | 'share'> {
  /** Earlier time is not available. Null makes the whole timeline available. */
  createdAt: Date | null;
  /** Each range overlaps the timeline's, and may extend beyond it. */
  bookedRanges: UnixRange[];
  /** The resource's closures, which can overlap its bookings and each other. */
  closedRanges?: UnixRange[];
}

interface Availability {
  /** Summed over all resources. */
  stepCountByHour: number[];
  /** Of one resource, keyed by the result of `getAvailabilityStart`. */
  measuredMinutesByStart: Map<number, number>;
}

function createStep(wallClock: Date, measuredHours: MeasuredHours): Step {
  const weekday = getIsoWeekday(formatUtcDate(wallClock));
  const hour = wallClock.getUTCHours();
  const minuteOfDay = hour * minutesInHour + wallClock.getUTCMinutes();
  return {
    hourOfWeek: (weekday - 1) * HOURS_IN_DAY + hour,
    isMeasured: measuredHours.some(
      (day) =>
        day.weekday === weekday && minuteOfDay >= day.startMinute && minuteOfDay < day.endMinute,
    ),
  };
}

export function createUsageTimeline(
  { from, to }: UsagePeriod,
  timeZone: string,
  measuredHours: MeasuredHours,
): UsageTimeline {
  const range = { start: getDayRange(from, timeZone).start, end: getDayRange(to, timeZone).end };
  const steps = listSteps(range.start, getDurationMinutes(range) / STEP_MINUTES).map((instant) =>
    createStep(getWallClock(instant, timeZone), measuredHours),
  );
  return { range, steps };
}

function sliceSteps({ range, steps }: UsageTimeline, [start, end]: UnixRange): Step[] {
  const [origin] = formatUnixRange(range);
  return steps.slice(Math.max(0, (start - origin) / STEP_SECONDS), (end - origin) / STEP_SECONDS);
}

/** Adds `weight` per step to `countByHour`, and returns the minutes of the measured steps. */
function accumulateSteps(steps: Step[], countByHour: number[], weight = 1): number {
  let measuredMinutes = 0;
  for (const { hourOfWeek, isMeasured } of steps) {
    countByHour[hourOfWeek] = (countByHour[hourOfWeek] ?? 0) + weight;
    if (isMeasured) measuredMinutes += STEP_MINUTES;
  }
  return measuredMinutes;
}

/** The Unix time, on a step boundary within the timeline, from which `resource` is available. */
function getAvailabilityStart(
  { range }: UsageTimeline,
  { createdAt, bookedRanges }: BookedResource,
): number {
  const [start, end] = formatUnixRange(range);
  if (!createdAt || createdAt <= range.start) return start;
  const creationStepStart = Math.floor(getUnixTime(createdAt) / STEP_SECONDS) * STEP_SECONDS;
  // Booked time is always available, so that no share exceeds 1.
  const bookingStarts = bookedRanges.map(([bookingStart]) => bookingStart);
  return Math.max(start, Math.min(end, creationStepStart, ...bookingStarts));
}

/** Resources that were added together share one start, so each distinct start is counted once. */
function countAvailability(timeline: UsageTimeline, resources: BookedResource[]): Availability {
  const [, end] = formatUnixRange(timeline.range);
  const starts = resources.map((resource) => getAvailabilityStart(timeline, resource));
  const stepCountByHour: number[] = [];
  const measuredMinutesByStart = new Map<number, number>();
  for (const start of new Set(starts)) {
    const resourceCount = starts.filter((otherStart) => otherStart === start).length;
    const steps = sliceSteps(timeline, [start, end]);
    measuredMinutesByStart.set(start, accumulateSteps(steps, stepCountByHour, resourceCount));
  }
  return { stepCountByHour, measuredMinutesByStart };
}

/** The measured minutes from `availabilityStart` on that were closed and not booked. */
function countClosedMinutes(
  timeline: UsageTimeline,
  { closedRanges = [], bookedRanges }: BookedResource,
  availabilityStart: number,
): number {
  if (closedRanges.length === 0) return 0;
  const closedSteps = new Set(
    closedRanges
      .flatMap(([start, end]) => sliceSteps(timeline, [Math.max(start, availabilityStart), end]))
      .filter((step) => step.isMeasured),
  );
  for (const range of bookedRanges) {
    for (const step of sliceSteps(timeline, range)) closedSteps.delete(step);
  }
  return closedSteps.size * STEP_MINUTES;
}

function computeShare(booked: number, available: number): number | null {
  return available === 0 ? null : booked / available;
}

export function computeUsage(
  timeline: UsageTimeline,
  bookedResources: BookedResource[],
): TypeUsage {
  const { stepCountByHour, measuredMinutesByStart } = countAvailability(timeline, bookedResources);

  const bookedCountByHour: number[] = [];
  const resources: ResourceUsage[] = [];
  let totalOpenMinutes = 0;
  for (const resource of bookedResources) {
    const { id, type, name, floor, bookedRanges } = resource;
    const start = getAvailabilityStart(timeline, resource);
    const openMinutes =
      (measuredMinutesByStart.get(start) ?? 0) - countClosedMinutes(timeline, resource, start);
    totalOpenMinutes += openMinutes;
    let bookedMinutes = 0;
    for (const range of bookedRanges) {
      bookedMinutes += accumulateSteps(sliceSteps(timeline, range), bookedCountByHour);
    }
    const share = computeShare(bookedMinutes, openMinutes);
    resources.push({ id, type, name, floor, bookedMinutes, share });
  }

  const heatMap = Array.from({ length: daysInWeek }, (_row, dayIndex) =>
    Array.from({ length: HOURS_IN_DAY }, (_cell, hour) => {
      const hourOfWeek = dayIndex * HOURS_IN_DAY + hour;
      return computeShare(bookedCountByHour[hourOfWeek] ?? 0, stepCountByHour[hourOfWeek] ?? 0);
    }),
  );
  const bookedMinutes = resources.reduce((sum, resource) => sum + resource.bookedMinutes, 0);
  const share = computeShare(bookedMinutes, totalOpenMinutes);
  return { bookedMinutes, share, resources, heatMap };
}
