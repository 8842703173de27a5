import type { Booking, ResourceAvailability } from '@lintel/core/contract/bookings';
import type { Building } from '@lintel/core/contract/buildings';
import { ApiError } from '@lintel/core/contract/errors';
import type { Resource, ResourceType } from '@lintel/core/contract/resources';
import { getDayRange, type LocalDate } from '@lintel/core/rules/building-time';
import { parseUnixRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { compareNames } from '../utils/text';
import { callApi } from './client/api';
import { sendIdempotently } from './client/idempotency';
import { fetchAllPages, usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

/** A resource with the times at which it is taken on one day. */
export interface ResourceSchedule {
  resource: Resource;
  busyRanges: TimeRange[];
}

export function reloadBookings({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'bookings'));
}

function parseSchedules(items: ResourceAvailability[]): ResourceSchedule[] {
  return items
    .map((resource) => ({ resource, busyRanges: resource.busy.map(parseUnixRange) }))
    .sort((a, b) => compareNames(a.resource.name, b.resource.name));
}

/** Loads the whole day, so that changing the time or a filter needs no request. */
export function useDaySchedules(
  building: Building,
  type: ResourceType,
  date: LocalDate,
): UseQueryResult<ResourceSchedule[]> {
  const day = getDayRange(date, building.timezone);
  const filter = { type, start: day.start.toISOString(), end: day.end.toISOString() };
  return useQuery({
    queryKey: getBuildingKey(building.id, 'bookings', 'availability', filter),
    queryFn: () =>
      fetchAllPages((cursor) =>
        callApi('getAvailability', { buildingId: building.id, ...filter, cursor }),
      ),
    select: parseSchedules,
    staleTime: 0,
    meta: { maxStoredAgeMs: millisecondsInDay },
  });
}

export function useMyBookings(buildingId: string): PagedQuery<Booking> {
  return usePagedQuery({
    queryKey: getBuildingKey(buildingId, 'bookings', 'mine'),
    fetchPage: (cursor) => callApi('listMyBookings', { buildingId, cursor }),
  });
}

export async function createBooking(
  { id: resourceId, buildingId }: Resource,
  slot: TimeRange,
): Promise<Booking> {
  const fields = { resourceId, start: slot.start.toISOString(), end: slot.end.toISOString() };
  try {
    const booking = await sendIdempotently(fields, (input) => callApi('createBooking', input));
    // The id belonged to a booking that was made, despite a lost response, and then cancelled.
    if (booking.status === 'cancelled') return await createBooking(booking.resource, slot);
    void reloadBookings({ buildingId });
    return booking;
  } catch (error) {
    // A rejection means that the list on screen is outdated.
    if (error instanceof ApiError) void reloadBookings({ buildingId });
    throw error;
  }
}

export async function cancelBooking(bookingId: string): Promise<void> {
  await reloadBookings(await callApi('cancelBooking', { bookingId }));
}

export const bookingEventHandlers: EventHandlers = { 'bookings:changed': reloadBookings };
