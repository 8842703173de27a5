import type { ResourceType } from '@lintel/core/contract/resources';
import { DEFAULT_HOURS, type UsualHours } from '@lintel/core/rules/slots';
import { minutesInDay } from 'date-fns/constants';
import { useUsualParking } from '../services/parking';
import { useBookingPreferences } from '../stores/booking-preferences';
import { useBuilding } from '../stores/building';

/** The hours last picked on this device or, for parking, those that the user books most often. */
export function useUsualHours(type: ResourceType): UsualHours {
  const { hours } = useBookingPreferences(type);
  const isParking = type === 'parking';
  const { data: usualParking } = useUsualParking(useBuilding().id, isParking);

  if (hours) return hours;
  if (!isParking || !usualParking) return DEFAULT_HOURS[type];
  const { startMinute, durationMinutes } = usualParking;
  return { startMinute, endMinute: (startMinute + durationMinutes) % minutesInDay };
}
