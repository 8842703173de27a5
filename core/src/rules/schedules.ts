import type { Resource } from '../contract/resources';
import { hasOverlap, parseUnixRange, type TimeRange, type UnixRange } from './time-ranges';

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
