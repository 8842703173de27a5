import type { AffectedBooking } from '@lintel/core/contract/closures';
import { coversResource } from '@lintel/core/rules/closures';
import { max } from 'date-fns/max';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Database } from '../../../context';
import { selectShownName } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { getOverlapBounds, matchOverlappingBookings } from '../../bookings/queries/overlap';
import { bookings } from '../../bookings/tables';
import { resources } from '../../resources/tables';
import type { ClosureRow } from '../tables';

export type ClosureTarget = Omit<ClosureRow, 'id' | 'reason' | 'note' | 'notificationId'>;

/** Includes deactivated resources, whose bookings stay. */
export async function listCoveredResourceIds(
  db: Database,
  target: ClosureTarget,
): Promise<string[]> {
  const rows = await db
    .select({ id: resources.id, floor: resources.floor })
    .from(resources)
    .where(eq(resources.buildingId, target.buildingId));
  return rows.filter((resource) => coversResource(target, resource)).map(({ id }) => id);
}

/** The confirmed bookings that overlap `target` after `now`, earliest first. */
export async function listAffectedBookings(
  db: Database,
  target: ClosureTarget,
  now: Date,
): Promise<AffectedBooking[]> {
  const start = max([target.start, now]);
  if (start >= target.end) return [];
  return db
    .select({
      id: bookings.id,
      userId: bookings.userId,
      start: bookings.start,
      end: bookings.end,
      ownerName: selectShownName(),
      resourceName: resources.name,
    })
    .from(bookings)
    .innerJoin(resources, eq(resources.id, bookings.resourceId))
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(
      and(
        inArray(bookings.resourceId, await listCoveredResourceIds(db, target)),
        matchOverlappingBookings(getOverlapBounds({ start, end: target.end })),
        target.heldForUserId ? ne(bookings.userId, target.heldForUserId) : undefined,
      ),
    )
    .orderBy(bookings.start, resources.name);
}
