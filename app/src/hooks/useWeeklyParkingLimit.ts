import type { LocalDate } from '@lintel/core/rules/building-time';
import { exceedsWeeklyLimit } from '@lintel/core/rules/parking';
import { useMyParkingDays } from '../services/parking';
import { useBuilding } from '../stores/building';

/** Returns a function that tells whether parking on a date would exceed the user's weekly limit. */
export function useWeeklyParkingLimit(): (date: LocalDate) => boolean {
  const building = useBuilding();
  const { data: parkingDays } = useMyParkingDays(building);
  return (parkingDate) =>
    exceedsWeeklyLimit(parkingDays ?? [], { parkingDate }, building.maxParkingDaysPerWeek);
}
