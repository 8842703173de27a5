import { randomUUID } from 'node:crypto';
import type { bookingEndpoints, BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import {
  findTimeViolation,
  getAvailabilityWindow,
  hasStarted,
} from '@lintel/core/rules/booking-rules';
import { findParkingConflict } from '@lintel/core/rules/parking';
import { hasOverlap } from '@lintel/core/rules/time-ranges';
import { getUnixTime } from 'date-fns/getUnixTime';
import { defineState, type FakeContext, type FakeHandlers, type ScopeResolvers } from '../context';
import { createPage } from '../pagination';
import type { MembershipKey } from './memberships';
import { getResources, listResources } from './resources';

type StoredBooking = Omit<BookingRecord, 'resource'>;

const getBookings = defineState(() => new Map<string, StoredBooking>());

function serializeBooking(context: FakeContext, booking: StoredBooking): BookingRecord {
  return { ...booking, resource: getResources(context).get(booking.resourceId)! };
}

/** Earliest first. */
function listConfirmedBookings(context: FakeContext, buildingId: string) {
  return [...getBookings(context).values()]
    .filter((booking) => booking.buildingId === buildingId && booking.status === 'confirmed')
    .map((booking) => serializeBooking(context, booking))
    .sort((a, b) => a.start.getTime() - b.start.getTime());
}

function listOwnBookings(context: FakeContext, { buildingId, userId }: MembershipKey) {
  return listConfirmedBookings(context, buildingId).filter((booking) => booking.userId === userId);
}

function saveBooking(context: FakeContext, booking: StoredBooking) {
  const { id, userId, buildingId } = booking;
  getBookings(context).set(id, booking);
  context.publishEvent({ userIds: [userId!] }, 'bookings:changed', { buildingId });
  return serializeBooking(context, booking);
}

function assertBookable(context: FakeContext, caller: MemberCaller, booking: StoredBooking) {
  const resource = getResources(context).get(booking.resourceId)!;
  if (!resource.active)
    throw new ApiError('resource_inactive', `Resource ${resource.id} is deactivated`);

  const violation = findTimeViolation(booking, context.clock.now(), caller.timezone);
  if (violation) throw new ApiError(violation, `start and end violate the rule ${violation}`);

  const heldParking = listOwnBookings(context, caller).filter(
    (held) => held.resource.type === 'parking',
  );
  const conflict = findParkingConflict(heldParking, booking, caller.timezone);
  if (resource.type === 'parking' && conflict) {
    throw new ApiError('parking_limit', 'You already have a parking space that day', {
      bookingId: conflict.id,
    });
  }

  const isTaken = listConfirmedBookings(context, caller.buildingId).some(
    (other) => other.resourceId === resource.id && hasOverlap(other, booking),
  );
  if (isTaken) throw new ApiError('overlap', 'Just taken, pick another slot');
}

export function cancelFutureBookings(context: FakeContext, owner: MembershipKey) {
  for (const booking of listOwnBookings(context, owner)) {
    if (!hasStarted(booking, context.clock.now()))
      saveBooking(context, { ...booking, status: 'cancelled' });
  }
}

export const fakeBookingHandlers: FakeHandlers<typeof bookingEndpoints> = {
  getAvailability: (context, { buildingId, timezone }, input) => {
    const window = getAvailabilityWindow(input, timezone);
    const items = listResources(context, buildingId)
      .filter(({ active, type }) => active && type === input.type)
      .filter(({ capacity }) => capacity >= input.minCapacity)
      .map((resource) => {
        const bookings = listConfirmedBookings(context, buildingId).filter(
          (booking) => booking.resourceId === resource.id && hasOverlap(booking, window),
        );
        return {
          ...resource,
          free: !bookings.some((booking) => hasOverlap(booking, input)),
          busy: bookings.map(({ start, end }): [number, number] => [
            getUnixTime(start),
            getUnixTime(end),
          ]),
        };
      });
    return createPage(items, input);
  },

  listMyBookings: (context, caller, page) =>
    createPage(
      listOwnBookings(context, caller).filter(({ end }) => end > context.clock.now()),
      page,
    ),

  createBooking: (context, caller, { id = randomUUID(), resourceId, start, end, title }) => {
    const { buildingId, userId } = caller;
    const earlierBooking = getBookings(context).get(id);
    if (earlierBooking?.userId === userId) return serializeBooking(context, earlierBooking);
    if (earlierBooking) throw new ApiError('id_conflict', `id ${id} belongs to another booking`);

    const booking: StoredBooking = {
      id,
      buildingId,
      userId,
      resourceId,
      start,
      end,
      title: title || null,
      status: 'confirmed',
      createdAt: context.clock.now(),
    };
    assertBookable(context, caller, booking);
    return saveBooking(context, booking);
  },

  cancelBooking: (context, { userId }, { bookingId }) => {
    const booking = getBookings(context).get(bookingId)!;
    if (booking.userId !== userId)
      throw new ApiError('not_found', `The caller has no booking ${bookingId}`);
    if (booking.status === 'confirmed' && hasStarted(booking, context.clock.now()))
      throw new ApiError('booking_started', `Booking ${bookingId} has started`);
    return saveBooking(context, { ...booking, status: 'cancelled' });
  },
};

export const fakeBookingScopes: ScopeResolvers = {
  bookingId: (context, id) => getBookings(context).get(id)?.buildingId,
};
