import type { ResourceType } from '@lintel/core/contract/resources';
import { getMinuteOfDay } from '@lintel/core/rules/building-time';
import { DEFAULT_HOURS, type UsualHours } from '@lintel/core/rules/slots';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { createUserStore } from './user-stores';

const useBookingPreferencesStore = createUserStore('booking-preferences', {
  parkingEndMinute: DEFAULT_HOURS.parking.endMinute,
});

export function useUsualHours(type: ResourceType): UsualHours {
  const parkingEndMinute = useBookingPreferencesStore((state) => state.parkingEndMinute);
  return type === 'parking'
    ? { ...DEFAULT_HOURS.parking, endMinute: parkingEndMinute }
    : DEFAULT_HOURS[type];
}

export function saveUsualParkingEnd({ end }: TimeRange, timeZone: string): void {
  useBookingPreferencesStore.setState({ parkingEndMinute: getMinuteOfDay(end, timeZone) });
}
