import type { BoardResource } from '@lintel/core/contract/board';
import type { Closure } from '@lintel/core/contract/closures';
import type { Resource } from '@lintel/core/contract/resources';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import { parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { listMemberBookings, type MemberBooking } from './board-rows';
import { formatClosureReason, isHoldReason } from './closure-text';
import { compareNames } from './text';

/** A car that may be in a space. Exactly one of `booking` and `hold` is set. */
export interface ParkingEntry extends TimeRange {
  id: string;
  resource: Resource;
  driver: string;
  plate: string | null;
  booking?: MemberBooking;
  hold?: Closure;
}

/** The bookings, and the spaces that are held for a member or a visitor, by space and time. */
export function listParkingEntries(spaces: BoardResource[], closures: Closure[]): ParkingEntry[] {
  const entries: ParkingEntry[] = spaces
    .flatMap(listMemberBookings)
    .map((booking) => ({ ...booking, driver: booking.ownerName, booking }));
  for (const hold of closures) {
    const { id, resource, reason } = hold;
    if (resource?.type === 'parking' && isHoldReason(reason)) {
      entries.push({
        ...parseIsoRange(hold),
        id,
        resource,
        driver: formatClosureReason(hold),
        plate: null,
        hold,
      });
    }
  }
  return entries.sort(
    (a, b) =>
      compareNames(a.resource.name, b.resource.name) || a.start.getTime() - b.start.getTime(),
  );
}

/** Also drops spaces, dots and dashes, which people put anywhere in a plate. */
function normalizePlateText(text: string): string {
  return normalizeSearchText(text).replace(/[\s.·_\u2010-\u2015-]/g, '');
}

export function matchesParkingSearch(
  { plate, driver, resource }: ParkingEntry,
  search: string,
): boolean {
  const searchText = normalizePlateText(search);
  return [plate ?? '', driver, resource.name].some((text) =>
    normalizePlateText(text).includes(searchText),
  );
}
