import type { Resource } from '../contract/resources';
import type { ClosureReason, ResourceClosure } from './closures';
import { listClosedHours, type BuildingHours } from './opening-hours';
import {
  hasOverlap,
  isSameRange,
  parseUnixRange,
  type TimeRange,
  type UnixRange,
} from './time-ranges';

export interface ClosedRange extends TimeRange {
  reason: ClosureReason | 'outside_hours';
  note: string;
}

/** When one member can book a resource. */
export interface ResourceSchedule {
  resource: Resource;
  /** The confirmed bookings, sorted by start. */
  busyRanges: TimeRange[];
  /** In order of precedence. They can overlap bookings and each other. */
  closedRanges: ClosedRange[];
  /** The closures that are held for the member, which keep only others out. */
  heldRanges: TimeRange[];
}

export function parseClosures(
  closures: ResourceClosure[],
): Pick<ResourceSchedule, 'closedRanges' | 'heldRanges'> {
  return {
    closedRanges: closures
      .filter(({ isHeldForCaller }) => !isHeldForCaller)
      .map(({ range, reason, note }) => ({ ...parseUnixRange(range), reason, note })),
    heldRanges: closures
      .filter(({ isHeldForCaller }) => isHeldForCaller)
      .map(({ range }) => parseUnixRange(range)),
  };
}

export function parseSchedule({
  busy,
  closures = [],
  ...resource
}: Resource & { busy: UnixRange[]; closures?: ResourceClosure[] }): ResourceSchedule {
  return { resource, busyRanges: busy.map(parseUnixRange), ...parseClosures(closures) };
}

/** Closes every schedule during the parts of `window` that lie outside the opening hours. */
export function applyOpeningHours(
  schedules: ResourceSchedule[],
  building: BuildingHours,
  window: TimeRange,
): ResourceSchedule[] {
  const closedHours = listClosedHours(building, window).map((range): ClosedRange => ({
    ...range,
    reason: 'outside_hours',
    note: '',
  }));
  return schedules.map((schedule) => ({
    ...schedule,
    closedRanges: [...closedHours, ...schedule.closedRanges],
  }));
}

export function findClosedRange(
  { closedRanges }: ResourceSchedule,
  range: TimeRange,
): ClosedRange | undefined {
  return closedRanges.find((closedRange) => hasOverlap(closedRange, range));
}

/** Returns undefined unless all of `schedules` are closed during `range` for one reason. */
export function findSharedClosedRange(
  schedules: ResourceSchedule[],
  range: TimeRange,
): ClosedRange | undefined {
  const isShared = ({ reason }: ClosedRange): boolean =>
    schedules.every(({ closedRanges }) =>
      closedRanges.some((other) => other.reason === reason && hasOverlap(other, range)),
    );
  return schedules[0]?.closedRanges.find(
    (closedRange) => hasOverlap(closedRange, range) && isShared(closedRange),
  );
}

export function isHeld({ heldRanges }: ResourceSchedule, range: TimeRange): boolean {
  return heldRanges.some((heldRange) => hasOverlap(heldRange, range));
}

/** Neither booked nor closed during any part of `range`. */
export function isFree(schedule: ResourceSchedule, range: TimeRange): boolean {
  const isBooked = schedule.busyRanges.some((busyRange) => hasOverlap(busyRange, range));
  return !isBooked && !findClosedRange(schedule, range);
}

export function listFreeResources(schedules: ResourceSchedule[], range: TimeRange): Resource[] {
  return schedules.filter((schedule) => isFree(schedule, range)).map(({ resource }) => resource);
}

/**
 * The booked and closed times of one resource, sorted by start. Empty for a resource that is not
 * among `schedules`, such as a deactivated one.
 */
export function getBusyRanges(
  schedules: ResourceSchedule[],
  resourceId: string | undefined,
): TimeRange[] {
  const schedule = schedules.find(({ resource }) => resource.id === resourceId);
  return schedule ? listUnavailableRanges(schedule) : [];
}

/** The booked and closed times, sorted by start. */
export function listUnavailableRanges({ busyRanges, closedRanges }: ResourceSchedule): TimeRange[] {
  return [...busyRanges, ...closedRanges].sort((a, b) => a.start.getTime() - b.start.getTime());
}

/** The schedules without one booking, since a booking that is being changed never blocks itself. */
export function excludeBooking(
  schedules: ResourceSchedule[],
  resourceId: string,
  bookedRange: TimeRange,
): ResourceSchedule[] {
  return schedules.map((schedule) => ({
    ...schedule,
    busyRanges: schedule.busyRanges.filter(
      (range) => schedule.resource.id !== resourceId || !isSameRange(range, bookedRange),
    ),
  }));
}
