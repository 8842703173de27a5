import type { AvailabilityChange } from '@lintel/core/contract/availability';
import type { ResourceBusyTimes } from '@lintel/core/contract/bookings';
import {
  hasOverlap,
  isSameRange,
  parseUnixRange,
  type UnixRange,
} from '@lintel/core/rules/time-ranges';

export function overlapsRange({ range }: AvailabilityChange, otherRange: UnixRange): boolean {
  return hasOverlap(parseUnixRange(range), parseUnixRange(otherRange));
}

/** False if `change` cannot follow `items`, which means that an event was lost or reordered. */
export function isConsistentChange(
  items: ResourceBusyTimes[],
  change: AvailabilityChange,
): boolean {
  const item = items.find(({ id }) => id === change.resourceId);
  // A deactivated resource is not listed, and its bookings can still change.
  if (!item) return true;
  return change.isBusy
    ? !item.busy.some((range) => overlapsRange(change, range))
    : item.busy.some((range) => isSameRange(parseUnixRange(range), parseUnixRange(change.range)));
}

/** Idempotent, so `items` may already contain the change. */
export function applyChange(
  items: ResourceBusyTimes[],
  change: AvailabilityChange,
): ResourceBusyTimes[] {
  return items.map((item) => {
    if (item.id !== change.resourceId) return item;
    const busy = item.busy.filter((range) => !overlapsRange(change, range));
    if (change.isBusy) busy.push(change.range);
    return { ...item, busy: busy.sort(([aStart], [bStart]) => aStart - bStart) };
  });
}
