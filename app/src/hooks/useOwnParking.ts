import type { Booking } from '@lintel/core/contract/bookings';
import type { WaitlistEntry } from '@lintel/core/contract/parking';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { useMemo } from 'react';
import { useMyBookings } from '../services/bookings';
import { useMyWaitlistEntries } from '../services/parking';
import { useBuilding } from '../stores/building';
import { useNow } from './useNow';

interface OwnParking {
  bookingByDate: Map<LocalDate, Booking>;
  waitlistEntryByDate: Map<LocalDate, WaitlistEntry>;
}

/** The parking bookings among `bookings` and the unexpired `entries`, in order of date. */
export function useParkingByDate(
  bookings: Booking[] | undefined,
  entries: WaitlistEntry[] | undefined,
): OwnParking {
  const { timezone } = useBuilding();
  const now = useNow();
  // The React Compiler does not memoize these maps, and new ones recount every date's free spaces.
  return useMemo(() => {
    const parkingBookings = bookings?.filter(({ resource }) => resource.type === 'parking') ?? [];
    const activeEntries = entries?.filter(({ expiresAt }) => new Date(expiresAt) > now) ?? [];
    return {
      bookingByDate: new Map(
        parkingBookings.map((booking) => [
          getLocalDate(new Date(booking.start), timezone),
          booking,
        ]),
      ),
      waitlistEntryByDate: new Map(activeEntries.map((entry) => [entry.date, entry])),
    };
  }, [bookings, entries, now, timezone]);
}

export function useOwnParking(): OwnParking {
  const { id: buildingId } = useBuilding();
  return useParkingByDate(useMyBookings(buildingId).data, useMyWaitlistEntries(buildingId).data);
}
