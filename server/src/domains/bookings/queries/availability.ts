import type { ParsedInput } from '@lintel/core/contract/api';
import type { ResourceAvailability, ResourceBusyTimes } from '@lintel/core/contract/bookings';
import type { BuildingRules } from '@lintel/core/contract/buildings';
import { SerializedOutput } from '@lintel/core/contract/handlers';
import type { Page } from '@lintel/core/contract/schemas';
import { getAvailabilityWindow, getBookingWindow } from '@lintel/core/rules/booking-rules';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { listResourceClosures } from '@lintel/core/rules/closures';
import { isWithinOpeningHours } from '@lintel/core/rules/opening-hours';
import { parseClosures, parseSchedule, type ResourceSchedule } from '@lintel/core/rules/schedules';
import { hasOverlap, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { Database } from '../../../context';
import { createPage } from '../../../db/pagination';
import type { BookingOwner } from './bookings';
import { listBusyTimes, type BusyTimes } from './busy-times';

/** The resources, each with its closures as `userId` may see them. */
function parseItems({ itemsJson, closures }: BusyTimes, userId: string): ResourceAvailability[] {
  const items = JSON.parse(itemsJson) as ResourceAvailability[];
  for (const item of items) {
    const resourceClosures = listResourceClosures(closures, item, userId);
    if (resourceClosures.length > 0) item.closures = resourceClosures;
  }
  return items;
}

export async function getAvailability(
  db: Database,
  { userId, timezone }: BookingOwner,
  input: ParsedInput<'getAvailability'>,
): Promise<Page<ResourceAvailability> | SerializedOutput> {
  const busyTimes = await listBusyTimes(db, input, getAvailabilityWindow(input, timezone), input);
  const isOpen = isWithinOpeningHours(busyTimes.rules, input);

  // Parsing and serializing the items would double the request's cost in this process.
  const needsNoChanges =
    isOpen && busyTimes.closures.length === 0 && busyTimes.itemCount <= input.limit;
  if (needsNoChanges) {
    return new SerializedOutput(`{"items":${busyTimes.itemsJson},"nextCursor":null}`);
  }

  const items = parseItems(busyTimes, userId);
  for (const item of items) {
    const { closedRanges } = parseClosures(item.closures ?? []);
    if (!isOpen || closedRanges.some((range) => hasOverlap(range, input))) item.free = false;
  }
  return createPage(items, input.limit, ({ name, id }) => [name, id]);
}

export async function getParkingAvailability(
  db: Database,
  { userId, timezone }: BookingOwner,
  now: Date,
  input: ParsedInput<'getParkingAvailability'>,
): Promise<Page<ResourceBusyTimes>> {
  const window = getBookingWindow(getLocalDate(now, timezone), timezone);
  const busyTimes = await listBusyTimes(db, { ...input, type: 'parking' }, window);
  const items = parseItems(busyTimes, userId).map((item) => ({ ...item, free: undefined }));
  return createPage(items, input.limit, ({ name, id }) => [name, id]);
}

interface ParkingSnapshot {
  rules: BuildingRules;
  /** Every active space. All users share its `busyRanges`, so a range added there is seen by all. */
  listSchedules(userId: string): ResourceSchedule[];
}

export async function loadParkingSnapshot(
  db: Database,
  buildingId: string,
  window: TimeRange,
): Promise<ParkingSnapshot> {
  const filter = { buildingId, type: 'parking' } as const;
  const { itemsJson, closures, rules } = await listBusyTimes(db, filter, window);
  const schedules = (JSON.parse(itemsJson) as ResourceBusyTimes[]).map(parseSchedule);

  function applyClosures(userId?: string): ResourceSchedule[] {
    return schedules.map((schedule) => ({
      ...schedule,
      ...parseClosures(listResourceClosures(closures, schedule.resource, userId)),
    }));
  }

  const schedulesWithoutHolds = applyClosures();
  const heldForUserIds = new Set(closures.map(({ heldForUserId }) => heldForUserId));
  return {
    rules,
    listSchedules: (userId) =>
      heldForUserIds.has(userId) ? applyClosures(userId) : schedulesWithoutHolds,
  };
}
