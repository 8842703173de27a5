import type { ParsedInput } from '@lintel/core/contract/api';
import type { ResourceAvailability } from '@lintel/core/contract/bookings';
import { SerializedOutput } from '@lintel/core/contract/handlers';
import { getAvailabilityWindow, getBookingWindow } from '@lintel/core/rules/booking-rules';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { listResourceClosures } from '@lintel/core/rules/closures';
import { isWithinOpeningHours } from '@lintel/core/rules/opening-hours';
import { parseClosures } from '@lintel/core/rules/schedules';
import { hasOverlap, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { Database } from '../../../context';
import { createPage, getPageValues, textCursorSchema } from '../../../db/pagination';
import type { BookingOwner } from './bookings';
import { listBusyTimes, type BusyTimes, type SerializedItem } from './busy-times';

function parseItem({ json }: SerializedItem): ResourceAvailability {
  return JSON.parse(json) as ResourceAvailability;
}

/** Adds each resource's closures as `userId` may see them. A closed resource is not free for `slot`. */
function serializePage(
  { items, closures, rules }: BusyTimes,
  userId: string,
  limit: number,
  slot?: TimeRange,
): SerializedOutput {
  const isOpen = !slot || isWithinOpeningHours(rules, slot);

  function serializeItem(item: SerializedItem): string {
    const itemClosures = listResourceClosures(closures, item, userId);
    // Parsing and serializing every item would double the request's cost in this process.
    if (isOpen && itemClosures.length === 0) return item.json;

    const availability = parseItem(item);
    if (itemClosures.length > 0) availability.closures = itemClosures;
    const { closedRanges } = parseClosures(itemClosures);
    const isClosed = slot && closedRanges.some((range) => hasOverlap(range, slot));
    if (!isOpen || isClosed) availability.free = false;
    return JSON.stringify(availability);
  }

  const page = createPage(items, limit, (item) => [parseItem(item).name, item.id]);
  const itemsJson = page.items.map(serializeItem).join(',');
  return new SerializedOutput(
    `{"items":[${itemsJson}],"nextCursor":${JSON.stringify(page.nextCursor)}}`,
  );
}

export async function getAvailability(
  db: Database,
  { buildingId, userId, timezone }: BookingOwner,
  input: ParsedInput<'getAvailability'>,
): Promise<SerializedOutput> {
  const { type, minCapacity, limit } = input;
  const filter = { buildingId, type, minCapacity, ...getPageValues(input, textCursorSchema) };
  const busyTimes = await listBusyTimes(db, filter, getAvailabilityWindow(input, timezone), input);
  return serializePage(busyTimes, userId, limit, input);
}

export async function getParkingAvailability(
  db: Database,
  { buildingId, userId, timezone }: BookingOwner,
  now: Date,
  input: ParsedInput<'getParkingAvailability'>,
): Promise<SerializedOutput> {
  const page = getPageValues(input, textCursorSchema);
  const window = getBookingWindow(getLocalDate(now, timezone), timezone);
  const busyTimes = await listBusyTimes(db, { buildingId, type: 'parking', ...page }, window);
  return serializePage(busyTimes, userId, input.limit);
}
