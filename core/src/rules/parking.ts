import type { Resource } from '../contract/resources';
import { getLocalDate, type LocalDate } from './building-time';
import { getWeekStart } from './recurrence';
import { isFree, isHeld, listFreeResources, type ResourceSchedule } from './schedules';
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

export interface ParkingDay {
  /** The id of the booking; undefined for a request that has none yet. */
  id?: string;
  parkingDate: LocalDate;
}

/**
 * Whether `request` adds a day to a week, Monday to Sunday, that already has `maxDays`. Moving a
 * booking within its week adds none, so it stays possible after the limit was lowered.
 */
export function exceedsWeeklyLimit(
  parkingDays: ParkingDay[],
  request: ParkingDay,
  maxDays: number | null,
): boolean {
  if (maxDays === null) return false;
  const weekStart = getWeekStart(request.parkingDate);
  const sameWeek = parkingDays.filter(({ parkingDate }) => getWeekStart(parkingDate) === weekStart);
  const addsDay = sameWeek.every(
    ({ id, parkingDate }) => id !== request.id && parkingDate !== request.parkingDate,
  );
  return addsDay && sameWeek.length >= maxDays;
}

export const PARKING_FEATURES = ['evCharger', 'accessible', 'motorbike'] as const;
export type ParkingFeature = (typeof PARKING_FEATURES)[number];

// Equipment is free text, so each feature has several spellings.
const EQUIPMENT_PATTERNS: Record<ParkingFeature, RegExp> = {
  evCharger: /\b(ev|charger|charging|charge point|electric)\b/i,
  accessible: /\b(accessible|accessibility|disabled|disability|wheelchair)\b/i,
  motorbike: /\b(motor[ -]?bike|motor[ -]?cycle|moped|scooter)s?\b/i,
};

type Equipped = Pick<Resource, 'equipment'>;

export function hasParkingFeature({ equipment }: Equipped, feature: ParkingFeature): boolean {
  return equipment.some((item) => EQUIPMENT_PATTERNS[feature].test(item));
}

/** The feature to ask for in order to be assigned a space like `space`. */
export function getPrimaryFeature(space: Equipped): ParkingFeature | null {
  const featuresByPriority = ['accessible', 'motorbike', 'evCharger'] as const;
  return featuresByPriority.find((feature) => hasParkingFeature(space, feature)) ?? null;
}

/** Accessible and motorbike spaces are assigned only to a user who asks for that feature. */
export function isAssignable(space: Resource, requestedFeature: ParkingFeature | null): boolean {
  const feature = getPrimaryFeature(space);
  return feature === requestedFeature || (feature === 'evCharger' && requestedFeature === null);
}

export interface SpaceRequest extends TimeRange {
  feature: ParkingFeature | null;
}

/**
 * The space that "any free space" assigns: one that is held for the user first, then one without a
 * charger, and among those the usual one.
 */
export function pickParkingSpace(
  schedules: ResourceSchedule[],
  request: SpaceRequest,
  usualResourceId?: string,
): Resource | undefined {
  const held = schedules.find((schedule) => isHeld(schedule, request) && isFree(schedule, request));
  if (held) return held.resource;

  const freeSpaces = listAssignableSpaces(schedules, request);
  const spacesWithoutCharger = freeSpaces.filter((space) => !hasParkingFeature(space, 'evCharger'));
  const candidates = spacesWithoutCharger.length > 0 ? spacesWithoutCharger : freeSpaces;
  return candidates.find(({ id }) => id === usualResourceId) ?? candidates[0];
}

/** The spaces that are free for `request` and may be assigned to it. */
function listAssignableSpaces(schedules: ResourceSchedule[], request: SpaceRequest): Resource[] {
  return listFreeResources(schedules, request).filter((space) =>
    isAssignable(space, request.feature),
  );
}
