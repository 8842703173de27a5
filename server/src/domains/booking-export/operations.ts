import type { ParsedInput } from '@lintel/core/contract/api';
import { BOOKING_CSV_HEADER, formatBookingRows } from '@lintel/core/csv/booking-csv';
import { getDayRange } from '@lintel/core/rules/building-time';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import type { Database } from '../../context';
import { findFirstStart, listExportedBookings } from './queries';

const BATCH_HOURS = 24;

/**
 * Yields the CSV in batches of `BATCH_HOURS`, each from the next booking on. Memory use is that of
 * the busiest day, and a slow download holds no database connection.
 */
export async function* streamBookingCsv(
  db: Database,
  timezone: string,
  { firstDate, lastDate, ...filter }: ParsedInput<'exportBookings'>,
): AsyncGenerator<string> {
  const { start } = getDayRange(firstDate, timezone);
  const { end } = getDayRange(lastDate, timezone);
  let nextStart = await findFirstStart(db, filter, { start, end });

  yield BOOKING_CSV_HEADER;
  while (nextStart) {
    const batch = { start: nextStart, end: min([addHours(nextStart, BATCH_HOURS), end]) };
    yield formatBookingRows(await listExportedBookings(db, filter, batch), timezone);
    nextStart = await findFirstStart(db, filter, { start: batch.end, end });
  }
}
