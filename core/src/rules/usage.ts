import { daysInWeek, secondsInMinute } from 'date-fns/constants';
import type { Resource, ResourceType } from '../contract/resources';
import type { ResourceUsage, TypeUsage, Usage } from '../contract/usage';
import { STEP_MINUTES } from './booking-rules';
import { coversResource, type ClosureScope } from './closures';
import { formatUnixRange, type TimeRange, type UnixRange } from './time-ranges';
import { HOURS_IN_DAY, type UsageTimeline } from './usage-timeline';
import { listVersionSpans, type Versioned, type VersionSpan } from './versions';

const STEP_SECONDS = STEP_MINUTES * secondsInMinute;
const HOURS_IN_WEEK = daysInWeek * HOURS_IN_DAY;

// The state of one resource during one step.
const INACTIVE = 0;
const CLOSED = 1;
const FREE = 2;
const BOOKED = 3;

/** The fields of a resource whose past values affect usage. */
export type ResourceState = Pick<Resource, 'type' | 'floor' | 'active'>;

export interface BookedResource extends Versioned<ResourceState>, Pick<Resource, 'id' | 'name'> {
  createdAt: Date;
  /** Each range overlaps the timeline's, and may extend beyond it. */
  bookedRanges: UnixRange[];
}

/** Everything from which the figures of one period are computed. */
export interface UsageRecords {
  timeline: UsageTimeline;
  /** Includes the deactivated ones. */
  resources: BookedResource[];
  closures: (ClosureScope & TimeRange)[];
}

/** Step counts by hour of the week, summed over resources. */
interface HourlyCounts {
  active: Uint32Array;
  booked: Uint32Array;
}

/** The parts of `range` during which `resource` existed, was active and had `type`. */
export function listActiveSpans(
  resource: BookedResource,
  type: ResourceType,
  range: TimeRange,
): VersionSpan<ResourceState>[] {
  const { floor, createdAt, history } = resource;
  const beforeCreation = { type, floor, active: false, validUntil: createdAt };
  return listVersionSpans<ResourceState>(
    { ...resource, history: [beforeCreation, ...history] },
    range,
  ).filter(({ values }) => values.active && values.type === type);
}

/** Only a resource without bookings can change its type, so all belong to the current type. */
export function listBookedRanges(resource: BookedResource, type: ResourceType): UnixRange[] {
  return resource.type === type ? resource.bookedRanges : [];
}

/** One state per step of the timeline. A booking overrides any other, so no share exceeds 1. */
function computeStepStates(
  { timeline, closures }: UsageRecords,
  resource: BookedResource,
  type: ResourceType,
): Uint8Array {
  const states = new Uint8Array(timeline.steps.length).fill(INACTIVE);
  const [origin] = formatUnixRange(timeline.range);
  const getStepIndex = (time: number): number => Math.max(0, (time - origin) / STEP_SECONDS);

  function setState(state: number, [start, end]: UnixRange): void {
    states.fill(state, getStepIndex(start), getStepIndex(end));
  }

  for (const span of listActiveSpans(resource, type, timeline.range)) {
    const [spanStart, spanEnd] = formatUnixRange(span);
    const location = { id: resource.id, floor: span.values.floor };
    setState(FREE, [spanStart, spanEnd]);
    for (const closure of closures.filter((scope) => coversResource(scope, location))) {
      const [start, end] = formatUnixRange(closure);
      setState(CLOSED, [Math.max(start, spanStart), Math.min(end, spanEnd)]);
    }
  }
  for (const range of listBookedRanges(resource, type)) setState(BOOKED, range);
  return states;
}

/** Adds the active steps to the hourly counts, and returns the minutes within the measured hours. */
function accumulateSteps(
  { steps }: UsageTimeline,
  states: Uint8Array,
  { active, booked }: HourlyCounts,
): { bookedMinutes: number; availableMinutes: number } {
  let bookedMinutes = 0;
  let availableMinutes = 0;
  steps.forEach(({ hourOfWeek, isMeasured }, index) => {
    const state = states[index];
    if (state === INACTIVE) return;
    active[hourOfWeek] = (active[hourOfWeek] ?? 0) + 1;
    if (state === BOOKED) booked[hourOfWeek] = (booked[hourOfWeek] ?? 0) + 1;
    if (!isMeasured || state === CLOSED) return;
    availableMinutes += STEP_MINUTES;
    if (state === BOOKED) bookedMinutes += STEP_MINUTES;
  });
  return { bookedMinutes, availableMinutes };
}

function computeShare(booked: number, available: number): number | null {
  return available === 0 ? null : booked / available;
}

function createHeatMap({ active, booked }: HourlyCounts): TypeUsage['heatMap'] {
  return Array.from({ length: daysInWeek }, (_row, dayIndex) =>
    Array.from({ length: HOURS_IN_DAY }, (_cell, hour) => {
      const hourOfWeek = dayIndex * HOURS_IN_DAY + hour;
      return computeShare(booked[hourOfWeek] ?? 0, active[hourOfWeek] ?? 0);
    }),
  );
}

function getStatus(resource: BookedResource, type: ResourceType): ResourceUsage['status'] {
  if (resource.type !== type) return 'type_changed';
  return resource.active ? 'active' : 'deactivated';
}

export function computeTypeUsage(records: UsageRecords, type: ResourceType): TypeUsage {
  const counts = { active: new Uint32Array(HOURS_IN_WEEK), booked: new Uint32Array(HOURS_IN_WEEK) };
  const resources: ResourceUsage[] = [];
  let totalAvailableMinutes = 0;
  for (const resource of records.resources) {
    const hadType = [resource, ...resource.history].some((version) => version.type === type);
    if (!hadType) continue;
    const states = computeStepStates(records, resource, type);
    if (states.every((state) => state === INACTIVE)) continue;

    const { bookedMinutes, availableMinutes } = accumulateSteps(records.timeline, states, counts);
    totalAvailableMinutes += availableMinutes;
    const { id, name, floor } = resource;
    const status = getStatus(resource, type);
    const share = computeShare(bookedMinutes, availableMinutes);
    resources.push({ id, type, name, floor, status, bookedMinutes, share });
  }

  const bookedMinutes = resources.reduce((sum, resource) => sum + resource.bookedMinutes, 0);
  const share = computeShare(bookedMinutes, totalAvailableMinutes);
  return { bookedMinutes, share, resources, heatMap: createHeatMap(counts) };
}

export function computeUsage(records: UsageRecords): Omit<Usage, 'unmetParking'> {
  const { measuredHours, hoursChangedOn } = records.timeline;
  const types = {
    room: computeTypeUsage(records, 'room'),
    office: computeTypeUsage(records, 'office'),
    parking: computeTypeUsage(records, 'parking'),
  };
  return { measuredHours, hoursChangedOn, types };
}
