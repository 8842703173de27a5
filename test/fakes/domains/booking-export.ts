import type { bookingExportEndpoints } from '@lintel/core/contract/booking-export';
import { BOOKING_CSV_HEADER, formatBookingRows } from '@lintel/core/csv/booking-csv';
import { CSV_CONTENT_TYPE } from '@lintel/core/csv/write-csv';
import { getDayRange } from '@lintel/core/rules/building-time';
import type { FakeHandlers } from '../context';
import { getUser } from './accounts';
import { getBookings } from './bookings';
import { getResources } from './resources';

export const fakeBookingExportHandlers: FakeHandlers<typeof bookingExportEndpoints> = {
  exportBookings: (context, { buildingId, timezone }, { firstDate, lastDate, type }) => {
    const { start } = getDayRange(firstDate, timezone);
    const { end } = getDayRange(lastDate, timezone);
    const rows = [...getBookings(context).values()]
      .filter((booking) => booking.buildingId === buildingId && booking.status === 'confirmed')
      .filter((booking) => booking.start >= start && booking.start < end)
      .sort((a, b) => a.start.getTime() - b.start.getTime())
      .map((booking) => {
        const resource = getResources(context).get(booking.resourceId)!;
        const { displayName: ownerName, plate } = getUser(context, booking.userId!);
        return { ...resource, ...booking, resourceName: resource.name, ownerName, plate };
      })
      .filter((row) => !type || row.type === type);
    const body = BOOKING_CSV_HEADER + formatBookingRows(rows, timezone);
    return { contentType: CSV_CONTENT_TYPE, body };
  },
};
