import { hasOverlap, parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { useMyBookings } from '../services/bookings';
import { useBuilding } from '../stores/building';

/** The ids of the user's bookings that overlap `slot`, by resource id. */
export function useOwnBookingIds(slot: TimeRange): Map<string, string> {
  const { data: bookings = [] } = useMyBookings(useBuilding().id);
  return new Map(
    bookings
      .filter((booking) => hasOverlap(parseIsoRange(booking), slot))
      .map(({ resourceId, id }) => [resourceId, id]),
  );
}
