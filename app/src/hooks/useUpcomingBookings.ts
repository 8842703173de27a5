import type { Booking } from '@lintel/core/contract/bookings';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { max } from 'date-fns/max';
import { useMyBookings } from '../services/bookings';
import type { PagedQuery } from '../services/client/pagination';
import { useBuilding } from '../stores/building';
import { useNow } from './useNow';

interface UpcomingBookings {
  query: PagedQuery<Booking>;
  today: LocalDate;
  /** `date` is the day under which the booking is listed: today for one that began yesterday. */
  entries: { booking: Booking; date: LocalDate }[];
}

/** The user's bookings that have not ended. Follows the clock, so it is right offline too. */
export function useUpcomingBookings(): UpcomingBookings {
  const { id: buildingId, timezone } = useBuilding();
  const now = useNow();
  const query = useMyBookings(buildingId);
  const entries = (query.data ?? [])
    .filter((booking) => new Date(booking.end) > now)
    .map((booking) => ({ booking, date: getLocalDate(max([booking.start, now]), timezone) }));
  return { query, today: getLocalDate(now, timezone), entries };
}
