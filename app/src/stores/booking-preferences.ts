import type { ResourceType } from '@lintel/core/contract/resources';
import type { UsualHours } from '@lintel/core/rules/slots';
import { NO_FILTERS, type ResourceFilters } from '../utils/resource-filters';
import { createUserStore } from './user-stores';

/** The last choices on Book, for one resource type. */
interface BookingPreferences {
  /** Absent until a time has been picked on this device. */
  hours?: UsualHours;
  filters: ResourceFilters;
}

const usePreferencesStore = createUserStore<Record<ResourceType, BookingPreferences>>(
  'booking-preferences',
  {
    room: { filters: NO_FILTERS },
    office: { filters: NO_FILTERS },
    parking: { filters: NO_FILTERS },
  },
);

export function useBookingPreferences(type: ResourceType): BookingPreferences {
  return usePreferencesStore((state) => state[type]);
}

export function saveBookingPreferences(
  type: ResourceType,
  changes: Partial<BookingPreferences>,
): void {
  usePreferencesStore.setState((state) => ({ [type]: { ...state[type], ...changes } }));
}
