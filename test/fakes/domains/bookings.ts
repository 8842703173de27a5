import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { availabilityCommands } from '@lintel/core/contract/availability';
import type { bookingEndpoints, BookingRecord } from '@lintel/core/contract/bookings';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { ResourceType } from '@lintel/core/contract/resources';
import {
  findTimeViolation,
  getAvailabilityWindow,
  hasStarted,
} from '@lintel/core/rules/booking-rules';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { listResourceClosures } from '@lintel/core/rules/closures';
import { isWithinOpeningHours } from '@lintel/core/rules/opening-hours';
import { exceedsWeeklyLimit, findParkingConflict } from '@lintel/core/rules/parking';
import { getWeekStart } from '@lintel/core/rules/recurrence';
import { isFree, parseSchedule } from '@lintel/core/rules/schedules';
import { formatUnixRange, hasOverlap, type TimeRange } from '@lintel/core/rules/time-ranges';
import {
  defineState,
  type FakeCommandHandlers,
  type FakeContext,
  type FakeHandlers,
  type ScopeResolvers,
} from '../context';
import { createPage } from '../pagination';
import { getBuildings } from './buildings';
import { listClosureRules } from './closure-rules';
import type { MembershipKey } from './memberships';
import { getResources, listResources } from './resources';

type StoredBooking = Omit<BookingRecord, 'resource'>;

export const getBookings = defineState(() => new Map<string, StoredBooking>());

function serializeBooking(context: FakeContext, booking: StoredBooking): BookingRecord {
  return { ...booking, resource: getResources(context).get(booking.resourceId)! };
}

/** Earliest first. */
export function listConfirmedBookings(context: FakeContext, buildingId: string) {
  return [...getBookings(context).values()]
    .filter((booking) => booking.buildingId === buildingId && booking.status === 'confirmed')
    .map((booking) => serializeBooking(context, booking))
    .sort((a, b) => a.start.getTime() - b.start.getTime());
}

function listOwnBookings(context: FakeContext, { buildingId, userId }: MembershipKey) {
  return listConfirmedBookings(context, buildingId).filter((booking) => booking.userId === userId);
}

function publishAvailability(context: FakeContext, booking: StoredBooking, isBusy: boolean) {
  const { id: resourceId, buildingId, type } = getResources(context).get(booking.resourceId)!;
  const change = { buildingId, type, resourceId, range: formatUnixRange(booking), isBusy };
  context.publishEvent({ buildingId }, 'availability:changed', change);
}

export function saveBooking(context: FakeContext, booking: StoredBooking) {
  const { id, userId, buildingId } = booking;
  const previous = getBookings(context).get(id);
  getBookings(context).set(id, booking);
  if (previous?.status === 'confirmed') publishAvailability(context, previous, false);
  if (booking.status === 'confirmed') publishAvailability(context, booking, true);
  context.publishEvent({ userIds: [userId!] }, 'bookings:changed', { buildingId });
  return serializeBooking(context, booking);
}

function getParkingDay({ id, start }: StoredBooking, { timezone }: MemberCaller) {
  return { id, parkingDate: getLocalDate(start, timezone) };
}

export function listParkingDays(context: FakeContext, caller: MemberCaller) {
  const weekStart = getWeekStart(getLocalDate(context.clock.now(), caller.timezone));
  return listOwnBookings(context, caller)
    .filter(({ resource }) => resource.type === 'parking')
    .map((booking) => getParkingDay(booking, caller))
    .filter(({ parkingDate }) => parkingDate >= weekStart);
}

function assertBuildingRules(context: FakeContext, caller: MemberCaller, booking: StoredBooking) {
  const resource = getResources(context).get(booking.resourceId)!;
  const building = getBuildings(context).get(caller.buildingId)!;
  if (!isWithinOpeningHours(building, booking)) {
    throw new ApiError('outside_opening_hours', 'start to end is not within openingHours');
  }

  const parkingDays = listParkingDays(context, caller);
  const maxDays = building.maxParkingDaysPerWeek;
  if (
    resource.type === 'parking' &&
    exceedsWeeklyLimit(parkingDays, getParkingDay(booking, caller), maxDays)
  ) {
    throw new ApiError('weekly_parking_limit', `The week would exceed ${maxDays} parking days`);
  }

  const closureRules = listClosureRules(context, building.id, booking);
  const closureReason = listResourceClosures(closureRules, resource, caller.userId).find(
    ({ isHeldForCaller }) => !isHeldForCaller,
  )?.reason;
  if (closureReason) {
    throw new ApiError('resource_closed', 'A closure overlaps start to end', { closureReason });
  }
}

function assertBookable(context: FakeContext, caller: MemberCaller, booking: StoredBooking) {
  const resource = getResources(context).get(booking.resourceId)!;
  if (!resource.active) {
    throw new ApiError('resource_inactive', `Resource ${resource.id} is deactivated`);
  }

  const violation = findTimeViolation(booking, context.clock.now(), caller.timezone);
  if (violation) throw new ApiError(violation, `start and end violate the rule ${violation}`);

  const heldParking = listOwnBookings(context, caller).filter(
    (held) => held.resource.type === 'parking' && held.id !== booking.id,
  );
  const conflict = findParkingConflict(heldParking, booking, caller.timezone);
  if (resource.type === 'parking' && conflict) {
    throw new ApiError('parking_limit', 'You already have a parking space that day', {
      bookingId: conflict.id,
    });
  }

  assertBuildingRules(context, caller, booking);

  const isTaken = listConfirmedBookings(context, caller.buildingId).some(
    (other) =>
      other.id !== booking.id && other.resourceId === resource.id && hasOverlap(other, booking),
  );
  if (isTaken) throw new ApiError('overlap', 'Just taken, pick another slot');
}

export function cancelFutureBookings(context: FakeContext, owner: MembershipKey) {
  for (const booking of listOwnBookings(context, owner)) {
    if (!hasStarted(booking, context.clock.now())) {
      saveBooking(context, { ...booking, status: 'cancelled' });
    }
  }
}

export function listBusyTimes(
  context: FakeContext,
  { buildingId, userId }: MembershipKey,
  type: ResourceType,
  window: TimeRange,
) {
  const closureRules = listClosureRules(context, buildingId, window);
  return listResources(context, buildingId)
    .filter((resource) => resource.active && resource.type === type)
    .map((resource) => ({
      ...resource,
      busy: listConfirmedBookings(context, buildingId)
        .filter((booking) => booking.resourceId === resource.id && hasOverlap(booking, window))
        .map(formatUnixRange),
      closures: listResourceClosures(closureRules, resource, userId),
    }))
    .map(({ closures, ...item }) => (closures.length > 0 ? { ...item, closures } : item));
}

export function createBooking(
  context: FakeContext,
  caller: MemberCaller,
  { id = randomUUID(), resourceId, start, end, title }: ParsedInput<'createBooking'>,
) {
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
    series: null,
    createdAt: context.clock.now(),
  };
  assertBookable(context, caller, booking);
  return saveBooking(context, booking);
}

function getEditableBooking(context: FakeContext, { userId }: MemberCaller, bookingId: string) {
  const booking = getBookings(context).get(bookingId)!;
  if (booking.userId !== userId) {
    throw new ApiError('not_found', `The caller has no booking ${bookingId}`);
  }
  if (booking.status === 'confirmed' && hasStarted(booking, context.clock.now())) {
    throw new ApiError('booking_started', `Booking ${bookingId} has started`);
  }
  return booking;
}

export const fakeBookingHandlers: FakeHandlers<typeof bookingEndpoints> = {
  getAvailability: (context, caller, input) => {
    const isOpen = isWithinOpeningHours(getBuildings(context).get(caller.buildingId)!, input);
    const items = listBusyTimes(
      context,
      caller,
      input.type,
      getAvailabilityWindow(input, caller.timezone),
    )
      .filter(({ capacity }) => capacity >= input.minCapacity)
      .map((item) => ({ ...item, free: isOpen && isFree(parseSchedule(item), input) }));
    return createPage(items, input);
  },

  listMyBookings: (context, caller, page) =>
    createPage(
      listOwnBookings(context, caller).filter(({ end }) => end > context.clock.now()),
      page,
    ),

  createBooking,

  changeBooking: (context, caller, { bookingId, ...changes }) => {
    const booking = { ...getEditableBooking(context, caller, bookingId), ...changes };
    if (booking.status === 'cancelled') {
      throw new ApiError('booking_cancelled', `Booking ${bookingId} is cancelled`);
    }
    assertBookable(context, caller, booking);
    return saveBooking(context, { ...booking, title: booking.title || null });
  },

  cancelBooking: (context, caller, { bookingId }) =>
    saveBooking(context, {
      ...getEditableBooking(context, caller, bookingId),
      status: 'cancelled',
    }),
};

/** The fake publishes availability to every socket of the building, subscribed or not. */
export const fakeAvailabilityCommandHandlers: FakeCommandHandlers<typeof availabilityCommands> = {
  'availability:subscribe': () => ({}),
};

export const fakeBookingScopes: ScopeResolvers = {
  bookingId: (context, id) => getBookings(context).get(id)?.buildingId,
};
