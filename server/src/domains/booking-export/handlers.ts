import type { bookingExportEndpoints } from '@lintel/core/contract/booking-export';
import type { Handlers } from '@lintel/core/contract/handlers';
import { CSV_CONTENT_TYPE } from '@lintel/core/csv/write-csv';
import type { ServerContext } from '../../context';
import { streamBookingCsv } from './operations';

export const bookingExportHandlers: Handlers<ServerContext, typeof bookingExportEndpoints> = {
  exportBookings: ({ db }, { timezone }, input) => ({
    contentType: CSV_CONTENT_TYPE,
    filename: `bookings-${input.firstDate}-to-${input.lastDate}.csv`,
    body: streamBookingCsv(db, timezone, input),
  }),
};
