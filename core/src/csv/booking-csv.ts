import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Resource } from '../contract/resources';
import { getWallClock } from '../rules/building-time';
import type { TimeRange } from '../rules/time-ranges';
import { formatCsvHeader, formatCsvRows } from './write-csv';

export interface ExportedBooking extends TimeRange, Pick<Resource, 'type' | 'floor'> {
  resourceName: string;
  ownerName: string;
  plate: string | null;
  title: string | null;
}

export const BOOKING_CSV_HEADER = formatCsvHeader([
  'start',
  'end',
  'minutes',
  'type',
  'resource',
  'floor',
  'person',
  'plate',
  'title',
]);

function formatWallClock(instant: Date, timeZone: string): string {
  const isoText = getWallClock(instant, timeZone).toISOString();
  return isoText.slice(0, 'YYYY-MM-DDTHH:mm'.length).replace('T', ' ');
}

export function formatBookingRows(bookings: ExportedBooking[], timeZone: string): string {
  // Bookings share few distinct instants, and each conversion calls Intl, which is slow.
  const textByEpochMs = new Map<number, string>();
  function formatInstant(instant: Date): string {
    const text = textByEpochMs.get(instant.getTime()) ?? formatWallClock(instant, timeZone);
    textByEpochMs.set(instant.getTime(), text);
    return text;
  }

  return formatCsvRows(
    bookings.map(({ start, end, type, resourceName, floor, ownerName, plate, title }) => [
      formatInstant(start),
      formatInstant(end),
      String(differenceInMinutes(end, start)),
      type,
      resourceName,
      floor,
      ownerName,
      type === 'parking' ? (plate ?? '') : '',
      title ?? '',
    ]),
  );
}
