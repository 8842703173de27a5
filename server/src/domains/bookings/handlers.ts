import type { availabilityCommands } from '@lintel/core/contract/availability';
import type { seriesEndpoints } from '@lintel/core/contract/booking-series';
import type { bookingEndpoints } from '@lintel/core/contract/bookings';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { parkingEndpoints } from '@lintel/core/contract/parking';
import type { ServerContext } from '../../context';
import type { SocketContext } from '../../socket/types';
import { subscribeToAvailability } from './operations/booking-events';
import { runLockedTransaction } from './operations/building-transaction';
import { cancelOwnBooking } from './operations/cancel-booking';
import { changeBooking } from './operations/change-booking';
import { bookAnySpace, createBooking } from './operations/create-booking';
import { createSeries, previewSeries } from './operations/create-series';
import { joinWaitlist, leaveWaitlist } from './operations/waitlist';
import { getAvailability, getParkingAvailability } from './queries/availability';
import {
  findCancellation,
  getOwnBooking,
  listPastBookings,
  listUpcomingBookings,
} from './queries/bookings';
import { listOwnParkingDays } from './queries/parking-dates';
import { findUsualParking } from './queries/usual-parking';
import { listOwnWaitlistEntries } from './queries/waitlist';

export const bookingHandlers: Handlers<ServerContext, typeof bookingEndpoints> = {
  getAvailability: ({ db }, caller, input) => getAvailability(db, caller, input),

  listMyBookings: ({ db, clock }, caller, input) =>
    listUpcomingBookings(db, caller, clock.now(), input),

  listMyPastBookings: ({ db, clock }, caller, input) =>
    listPastBookings(db, caller, clock.now(), input),

  getBooking: async ({ db }, caller, { bookingId }) => ({
    ...(await getOwnBooking(db, caller, bookingId)),
    cancellation: await findCancellation(db, bookingId),
  }),

  createBooking,

  changeBooking: (context, caller, { bookingId, ...changes }) =>
    runLockedTransaction(context, caller.buildingId, async (transaction) =>
      changeBooking(transaction, await getOwnBooking(transaction.db, caller, bookingId), changes),
    ),

  cancelBooking: (context, caller, input) =>
    runLockedTransaction(context, caller.buildingId, (transaction) =>
      cancelOwnBooking(transaction, caller, input),
    ),
};

export const seriesHandlers: Handlers<ServerContext, typeof seriesEndpoints> = {
  previewSeries,
  createSeries,
};

export const parkingHandlers: Handlers<ServerContext, typeof parkingEndpoints> = {
  getParkingAvailability: ({ db, clock }, caller, input) =>
    getParkingAvailability(db, caller, clock.now(), input),

  getUsualParking: async ({ db }, caller) => ({ usual: await findUsualParking(db, caller) }),

  listMyParkingDays: async ({ db, clock }, caller) => ({
    items: await listOwnParkingDays(db, caller, clock.now()),
    nextCursor: null,
  }),

  bookAnySpace,

  listMyWaitlistEntries: async ({ db, clock }, caller) => ({
    items: await listOwnWaitlistEntries(db, caller, clock.now()),
    nextCursor: null,
  }),

  joinWaitlist: (context, caller, input) =>
    runLockedTransaction(context, caller.buildingId, async (transaction) => ({
      entry: await joinWaitlist(transaction, caller, input),
    })),

  leaveWaitlist: (context, caller, { entryId }) =>
    runLockedTransaction(context, caller.buildingId, (transaction) =>
      leaveWaitlist(transaction, caller, entryId),
    ),
};

export const availabilityCommandHandlers: Handlers<SocketContext, typeof availabilityCommands> = {
  'availability:subscribe': ({ socket }, { buildingId }, { types }) =>
    subscribeToAvailability(socket, buildingId, types),
};
