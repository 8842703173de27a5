import type { Resource } from '../contract/resources';
import {
  hasOverlap,
  isSameRange,
  parseUnixRange,
  type TimeRange,
  type UnixRange,
} from './time-ranges';

/** A resource with the times at which it is taken, sorted by start. */
export interface ResourceSchedule {
  resource: Resource;
  busyRanges: TimeRange[];
}

export function parseSchedule({
  busy,
  ...resource
}: Resource & { busy: UnixRange[] }): ResourceSchedule {
  return { resource, busyRanges: busy.map(parseUnixRange) };
}

export function isFree({ busyRanges }: ResourceSchedule, range: TimeRange): boolean {
  return !busyRanges.some((busyRange) => hasOverlap(busyRange, range));
}

export function listFreeResources(schedules: ResourceSchedule[], range: TimeRange): Resource[] {
  return schedules.filter((schedule) => isFree(schedule, range)).map(({ resource }) => resource);
}

/** Empty for a resource that is not among `schedules`, such as a deactivated one. */
export function getBusyRanges(
  schedules: ResourceSchedule[],
  resourceId: string | undefined,
): TimeRange[] {
  return schedules.find(({ resource }) => resource.id === resourceId)?.busyRanges ?? [];
}

/** The schedules without one booking, since a booking that is being changed never blocks itself. */
export function excludeBooking(
  schedules: ResourceSchedule[],
  resourceId: string,
  bookedRange: TimeRange,
): ResourceSchedule[] {
  return schedules.map(({ resource, busyRanges }) => ({
    resource,
    busyRanges: busyRanges.filter(
      (range) => resource.id !== resourceId || !isSameRange(range, bookedRange),
    ),
  }));
}
