import { ApiError } from '@lintel/core/contract/errors';
import type { parkingEndpoints } from '@lintel/core/contract/parking';
import { getBookingWindow } from '@lintel/core/rules/booking-rules';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { pickParkingSpace } from '@lintel/core/rules/parking';
import { parseSchedule } from '@lintel/core/rules/schedules';
import type { FakeHandlers } from '../context';
import { createPage } from '../pagination';
import { createBooking, listBusyTimes, listParkingDays } from './bookings';

export const fakeParkingHandlers: FakeHandlers<typeof parkingEndpoints> = {
  getParkingAvailability: (context, caller, page) => {
    const { timezone } = caller;
    const window = getBookingWindow(getLocalDate(context.clock.now(), timezone), timezone);
    return createPage(listBusyTimes(context, caller, 'parking', window), page);
  },

  listMyParkingDays: (context, caller) => ({
    items: listParkingDays(context, caller),
    nextCursor: null,
  }),

  bookAnySpace: (context, caller, input) => {
    const schedules = listBusyTimes(context, caller, 'parking', input).map(parseSchedule);
    const space = pickParkingSpace(schedules, input);
    if (!space) throw new ApiError('parking_full', 'No suitable parking space is free');
    return createBooking(context, caller, { ...input, resourceId: space.id });
  },
};
