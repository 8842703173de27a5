import type { RequestInput } from '@lintel/core/contract/api';
import type { Booking, BookingDetail } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import { MAX_PAGE_SIZE, type Page } from '@lintel/core/contract/schemas';
import {
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from './client/api';
import { sendIdempotently } from './client/idempotency';
import { usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries, queryClient } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

/** Without `resourceId`, it asks for any free parking space. */
export type BookingRequest = RequestInput<'bookAnySpace'> & { resourceId?: string };

/** The key of data that changes only with the user's own bookings. */
export function getOwnBookingsKey(buildingId: string, ...parts: unknown[]): QueryKey {
  return getBuildingKey(buildingId, 'bookings', 'own', ...parts);
}

export function reloadBookings({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'bookings'));
}

/** Also reloads after a rejection, which means that the data on screen is outdated. */
export async function reloadAfterWrite<Result>(
  buildingId: string,
  write: Promise<Result>,
): Promise<Result> {
  try {
    const result = await write;
    void reloadBookings({ buildingId });
    return result;
  } catch (error) {
    if (error instanceof ApiError) void reloadBookings({ buildingId });
    throw error;
  }
}

/** The booking window bounds the list, so one large page keeps all of it readable offline. */
export function useMyBookings(buildingId: string): PagedQuery<Booking> {
  return usePagedQuery({
    queryKey: getOwnBookingsKey(buildingId, 'upcoming'),
    fetchPage: (cursor) => callApi('listMyBookings', { buildingId, cursor, limit: MAX_PAGE_SIZE }),
  });
}

/** Gives `useMyBookings` a first page that another request has loaded. */
export function storeMyBookings(buildingId: string, page: Page<Booking>): void {
  const data: InfiniteData<Page<Booking>> = { pages: [page], pageParams: [null] };
  queryClient.setQueryData(getOwnBookingsKey(buildingId, 'upcoming'), data);
}

/** Until the list reloads, the user's new booking would look like someone else's. */
function addToMyBookings(booking: Booking): Booking {
  const queryKey = getOwnBookingsKey(booking.buildingId, 'upcoming');
  const page = queryClient.getQueryData<InfiniteData<Page<Booking>>>(queryKey)?.pages[0];
  if (page && booking.status === 'confirmed' && !page.items.some(({ id }) => id === booking.id)) {
    const items = [...page.items, booking].sort((a, b) => a.start.localeCompare(b.start));
    storeMyBookings(booking.buildingId, { ...page, items });
  }
  return booking;
}

export function useMyPastBookings(buildingId: string, enabled: boolean): PagedQuery<Booking> {
  return usePagedQuery({
    queryKey: getOwnBookingsKey(buildingId, 'past'),
    fetchPage: (cursor) => callApi('listMyPastBookings', { buildingId, cursor }),
    enabled,
  });
}

export function useBooking(buildingId: string, bookingId: string): UseQueryResult<BookingDetail> {
  return useQuery({
    queryKey: getOwnBookingsKey(buildingId, 'detail', bookingId),
    queryFn: async () => {
      const booking = await callApi('getBooking', { bookingId });
      // The screen's time zone and actions are those of the open building.
      if (booking.buildingId !== buildingId) {
        throw new ApiError('not_found', `Booking ${bookingId} is not in building ${buildingId}`);
      }
      return booking;
    },
  });
}

export async function createBooking(request: BookingRequest): Promise<Booking> {
  const write = sendIdempotently(request, ({ resourceId, ...input }) =>
    resourceId
      ? callApi('createBooking', { ...input, resourceId })
      : callApi('bookAnySpace', input),
  );
  const booking = await reloadAfterWrite(request.buildingId, write.then(addToMyBookings));
  // The id belonged to a booking that was made, despite a lost response, and then cancelled.
  return booking.status === 'cancelled' ? createBooking(request) : booking;
}

export function changeBooking(
  { id: bookingId, buildingId }: Booking,
  changes: Omit<RequestInput<'changeBooking'>, 'bookingId'>,
): Promise<Booking> {
  return reloadAfterWrite(buildingId, callApi('changeBooking', { bookingId, ...changes }));
}

export function cancelBooking(
  { id: bookingId, buildingId }: Booking,
  scope: RequestInput<'cancelBooking'>['scope'],
): Promise<Booking> {
  return reloadAfterWrite(buildingId, callApi('cancelBooking', { bookingId, scope }));
}

export const bookingEventHandlers: EventHandlers = {
  'bookings:changed': ({ buildingId }) => invalidateQueries(getOwnBookingsKey(buildingId)),
};
