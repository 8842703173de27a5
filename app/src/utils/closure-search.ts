import type { Closure } from '@lintel/core/contract/closures';
import type { Resource } from '@lintel/core/contract/resources';
import type { LocalDate } from '@lintel/core/rules/building-time';
import { coversResource } from '@lintel/core/rules/closures';
import { getOpenRange, type BuildingHours } from '@lintel/core/rules/opening-hours';
import {
  containsRange,
  hasOverlap,
  parseIsoRange,
  type TimeRange,
} from '@lintel/core/rules/time-ranges';

/** The first of `closures` that keeps the user from `resource` during a part of `range`. */
export function findBlockingClosure(
  closures: Closure[],
  resource: Resource,
  range: TimeRange,
  userId: string | null,
): Closure | undefined {
  return closures.find(
    (closure) =>
      closure.heldFor?.id !== userId &&
      coversResource(closure, resource) &&
      hasOverlap(parseIsoRange(closure), range),
  );
}

/** Whether the opening hours or a closure shut the whole building for all of `date`. */
export function isClosedDate(
  building: BuildingHours,
  closures: Closure[],
  date: LocalDate,
): boolean {
  const openRange = getOpenRange(building, date);
  if (!openRange) return true;
  return closures
    .filter(({ resourceId, floor }) => resourceId === null && floor === null)
    .some((closure) => containsRange(parseIsoRange(closure), openRange));
}
