import type { bookingEndpoints } from '@lintel/core/contract/bookings';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { runBuildingTransaction } from './operations/building-transaction';
import { cancelBooking } from './operations/cancel-booking';
import { createBooking } from './operations/create-booking';
import { getAvailability } from './queries/availability';
import { listUpcomingBookings } from './queries/bookings';

export const bookingHandlers: Handlers<ServerContext, typeof bookingEndpoints> = {
  getAvailability: ({ db }, { timezone }, input) => getAvailability(db, timezone, input),

  listMyBookings: ({ db, clock }, caller, input) =>
    listUpcomingBookings(db, caller, clock.now(), input),

  createBooking,

  cancelBooking: (context, caller, { bookingId }) =>
    runBuildingTransaction(context, caller.buildingId, (transaction) =>
      cancelBooking(transaction, caller, bookingId),
    ),
};
