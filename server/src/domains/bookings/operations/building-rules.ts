import type { BuildingRules } from '@lintel/core/contract/buildings';
import { ApiError } from '@lintel/core/contract/errors';
import { getLocalDate } from '@lintel/core/rules/building-time';
import type { ClosureReason } from '@lintel/core/rules/closures';
import { isWithinOpeningHours } from '@lintel/core/rules/opening-hours';
import { exceedsWeeklyLimit, type ParkingDay } from '@lintel/core/rules/parking';
import type { TimeRange } from '@lintel/core/rules/time-ranges';

export function createClosedError(closureReason: ClosureReason): ApiError {
  return new ApiError('resource_closed', `A closure (${closureReason}) overlaps start to end`, {
    closureReason,
  });
}

export function checkOpeningHours(range: TimeRange, rules: BuildingRules): void {
  if (!isWithinOpeningHours(rules, range)) {
    throw new ApiError(
      'outside_opening_hours',
      "start to end is not within the building's openingHours",
    );
  }
}

/** `parkingDays` must include the user's confirmed parking in the week of `request`. */
export function checkWeeklyLimit(
  parkingDays: ParkingDay[],
  request: TimeRange & { id?: string },
  { timezone, maxParkingDaysPerWeek }: BuildingRules,
): void {
  const parkingDate = getLocalDate(request.start, timezone);
  if (exceedsWeeklyLimit(parkingDays, { id: request.id, parkingDate }, maxParkingDaysPerWeek)) {
    throw new ApiError(
      'weekly_parking_limit',
      `The week of ${parkingDate} would exceed maxParkingDaysPerWeek (${maxParkingDaysPerWeek})`,
    );
  }
}
