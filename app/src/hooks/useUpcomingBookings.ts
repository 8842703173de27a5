import type { Booking } from '@lintel/core/contract/bookings';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { max } from 'date-fns/max';
import { useBuilding } from '../stores/building';
import { useNow } from './useNow';

interface UpcomingBookings {
  today: LocalDate;
  /** `date` is the day under which the booking is listed: today for one that began yesterday. */
  entries: { booking: Booking; date: LocalDate }[];
}

/** Those of `bookings` that have not ended. Follows the clock, so it is right offline too. */
export function useUpcomingBookings(bookings: Booking[] = []): UpcomingBookings {
  const { timezone } = useBuilding();
  const now = useNow();
  const entries = bookings
    .filter((booking) => new Date(booking.end) > now)
    .map((booking) => ({ booking, date: getLocalDate(max([booking.start, now]), timezone) }));
  return { today: getLocalDate(now, timezone), entries };
}
