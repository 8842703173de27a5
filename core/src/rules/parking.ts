import { getLocalDate } from './building-time';
import { hasOverlap, type TimeRange } from './time-ranges';

/**
 * Returns the booking among one user's confirmed parking bookings that forbids booking `range`:
 * it starts on the same local date, or it overlaps in time.
 */
export function findParkingConflict<HeldBooking extends TimeRange>(
  heldBookings: HeldBooking[],
  range: TimeRange,
  timeZone: string,
): HeldBooking | undefined {
  const startDate = getLocalDate(range.start, timeZone);
  return heldBookings.find(
    (held) => getLocalDate(held.start, timeZone) === startDate || hasOverlap(held, range),
  );
}
