import type { boardEndpoints } from '@lintel/core/contract/board';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { getDayRange } from '@lintel/core/rules/building-time';
import { summarizeOccupancy } from '@lintel/core/rules/occupancy';
import { formatUnixRange, hasOverlap } from '@lintel/core/rules/time-ranges';
import type { FakeContext, FakeHandlers } from '../context';
import { createPage } from '../pagination';
import { getUser } from './accounts';
import { createBooking, fakeBookingHandlers, listConfirmedBookings } from './bookings';
import { listResources } from './resources';
import { getUsageRecords } from './usage';

function listDayResources(
  context: FakeContext,
  { buildingId, timezone }: MemberCaller,
  date: string,
) {
  const day = getDayRange(date, timezone);
  const dayBookings = listConfirmedBookings(context, buildingId).filter((booking) =>
    hasOverlap(booking, day),
  );
  return listResources(context, buildingId).map((resource) => ({
    ...resource,
    bookings: dayBookings
      .filter(({ resourceId }) => resourceId === resource.id)
      .map((booking) => {
        const { id, userId, title } = booking;
        const owner = getUser(context, userId!);
        const plate = resource.type === 'parking' ? owner.plate : null;
        return {
          id,
          range: formatUnixRange(booking),
          userId,
          ownerName: owner.displayName,
          title,
          plate,
        };
      }),
  }));
}

/** The fake changes a member's booking as its owner would, and sends no notification. */
function getOwner(context: FakeContext, manager: MemberCaller, bookingId: string): MemberCaller {
  const booking = listConfirmedBookings(context, manager.buildingId).find(
    ({ id }) => id === bookingId,
  );
  if (!booking) throw new ApiError('booking_cancelled', `Booking ${bookingId} is cancelled`);
  return { ...manager, userId: booking.userId! };
}

export const fakeBoardHandlers: FakeHandlers<typeof boardEndpoints> = {
  getBoard: (context, caller, input) => {
    const resources = listDayResources(context, caller, input.date).filter(
      ({ type, active, bookings }) => type === input.type && (active || bookings.length > 0),
    );
    return createPage(resources, input);
  },

  getDaySummary: (context, { buildingId }, { date }) => {
    const records = getUsageRecords(context, buildingId, { from: date, to: date });
    // The fake has no waitlist.
    return { ...summarizeOccupancy(records), waitingCount: 0, nextDayWaitingCount: 0 };
  },

  createMemberBooking: (context, caller, { userId, ...input }) =>
    createBooking(context, { ...caller, userId }, input),

  moveMemberBooking: (context, caller, { bookingId, resourceId, start, end }) =>
    fakeBookingHandlers.changeBooking!(context, getOwner(context, caller, bookingId), {
      bookingId,
      resourceId,
      start,
      end,
    }),

  cancelMemberBooking: async (context, caller, { bookingId }) => {
    const owner = getOwner(context, caller, bookingId);
    await fakeBookingHandlers.cancelBooking!(context, owner, { bookingId, scope: 'single' });
    return {};
  },
};
