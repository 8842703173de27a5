import { addMinutes } from 'date-fns/addMinutes';
import type { Resource } from '../contract/resources';
import { getEarliestStart } from './booking-rules';
import { getLocalDate } from './building-time';
import { getPrimaryFeature, isAssignable } from './parking';
import { listFreeResources, type ResourceSchedule } from './schedules';
import { listStartTimes, moveSlotToStart } from './slots';
import type { TimeRange } from './time-ranges';

export interface Proposal {
  resource: Resource;
  slot: TimeRange;
}

/** What the user asked for: a resource, or the filters of a search. */
type Requirements = Pick<Resource, 'capacity' | 'equipment'> & { floor: string | null };

const ROOM_NOW_DURATIONS_MINUTES = [60, 45, 30];
/** With less than this left of the running quarter-hour, "now" means the next one. */
const ROOM_NOW_LEAD_MINUTES = 5;

function compareSimilarity(required: Requirements, a: Resource, b: Resource): number {
  const criteria: ((resource: Resource) => number)[] = [
    ({ capacity }) => Math.max(0, required.capacity - capacity),
    ({ equipment }) => required.equipment.filter((item) => !equipment.includes(item)).length,
    ({ capacity }) => capacity,
    ({ floor }) => Number(floor !== required.floor),
    ({ equipment }) => equipment.length,
  ];
  return criteria.map((getCost) => getCost(a) - getCost(b)).find(Boolean) ?? 0;
}

/** A space without a charger can replace one with it; other features must match. */
function canReplaceSpace(space: Resource, required: Requirements): boolean {
  const feature = getPrimaryFeature(required);
  return isAssignable(space, feature === 'evCharger' ? null : feature);
}

/** The resources that are free during `slot`, the most similar first. */
export function listSimilarResources(
  schedules: ResourceSchedule[],
  required: Requirements,
  slot: TimeRange,
): Resource[] {
  return listFreeResources(schedules, slot)
    .filter((resource) => resource.type !== 'parking' || canReplaceSpace(resource, required))
    .sort((a, b) => compareSimilarity(required, a, b));
}

/** The first of `slots` during which a resource is free, with the smallest such resource. */
function findFirstProposal(
  schedules: ResourceSchedule[],
  slots: TimeRange[],
): Proposal | undefined {
  for (const slot of slots) {
    const [resource] = listFreeResources(schedules, slot).sort((a, b) => a.capacity - b.capacity);
    if (resource) return { resource, slot };
  }
  return undefined;
}

/** The nearest earlier and the nearest later free slot of the same length, on the same date. */
export function listNearestSlots(
  schedules: ResourceSchedule[],
  slot: TimeRange,
  now: Date,
  timeZone: string,
): Proposal[] {
  const startTimes = listStartTimes(getLocalDate(slot.start, timeZone), now, timeZone);
  const slots = startTimes.map((start) => moveSlotToStart(slot, start));
  const earlierSlots = slots.filter(({ start }) => start < slot.start).reverse();
  const laterSlots = slots.filter(({ start }) => start > slot.start);
  return [earlierSlots, laterSlots].flatMap((side) => findFirstProposal(schedules, side) ?? []);
}

export function getImmediateSlot(now: Date, durationMinutes: number): TimeRange {
  const start = getEarliestStart(addMinutes(now, ROOM_NOW_LEAD_MINUTES));
  return { start, end: addMinutes(start, durationMinutes) };
}

/** The smallest room that is free from now, for an hour if possible and else for less. */
export function findRoomForNow(schedules: ResourceSchedule[], now: Date): Proposal | undefined {
  const slots = ROOM_NOW_DURATIONS_MINUTES.map((minutes) => getImmediateSlot(now, minutes));
  return findFirstProposal(schedules, slots);
}
