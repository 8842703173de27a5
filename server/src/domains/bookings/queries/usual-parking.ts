import type { UsualParking } from '@lintel/core/contract/parking';
import { getMinuteOfDay } from '@lintel/core/rules/building-time';
import { getDurationMinutes } from '@lintel/core/rules/time-ranges';
import { and, desc, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery, matchAnyId, type Placeholders } from '../../../db/prepared-query';
import { users } from '../../accounts/tables';
import { shownUserJoin, type MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, isConfirmed } from '../tables';
import type { BookingOwner } from './bookings';

const SAMPLE_SIZE = 10;

function matchOwnParking(buildingId: SQLWrapper, userId: SQLWrapper): SQL | undefined {
  return and(
    eq(bookings.userId, userId),
    eq(bookings.buildingId, buildingId),
    isConfirmed,
    isNotNull(bookings.parkingDate),
  );
}

const latestParkingQuery = definePreparedQuery(
  'list_latest_parking',
  (db, values: Placeholders<MembershipKey>) =>
    db
      .select({ start: bookings.start, end: bookings.end, resource: resourceColumns })
      .from(bookings)
      .innerJoin(resources, eq(resources.id, bookings.resourceId))
      .where(matchOwnParking(values.buildingId, values.userId))
      .orderBy(desc(bookings.parkingDate))
      .limit(SAMPLE_SIZE),
);

const recentSpacesQuery = definePreparedQuery(
  'list_recent_spaces',
  (db, { buildingId, userIds }: Placeholders<{ buildingId: string; userIds: string[] }>) => {
    const spaceIds = db
      .select({ id: bookings.resourceId })
      .from(bookings)
      .where(matchOwnParking(buildingId, memberships.userId))
      .orderBy(desc(bookings.parkingDate))
      .limit(SAMPLE_SIZE);
    return db
      .select({ userId: memberships.userId, spaceIds: sql<string[]>`array${spaceIds}` })
      .from(memberships)
      .innerJoin(users, shownUserJoin)
      .where(
        and(
          eq(memberships.buildingId, buildingId),
          matchAnyId(memberships.userId, userIds),
          eq(memberships.status, 'active'),
        ),
      );
  },
);

/** Maps each active member among `userIds` to the spaces of their last bookings, latest first. */
export async function findRecentSpaceIds(
  db: Database,
  buildingId: string,
  userIds: string[],
): Promise<Map<string, string[]>> {
  const rows = await recentSpacesQuery(db, { buildingId, userIds });
  return new Map(rows.map(({ userId, spaceIds }) => [userId, spaceIds]));
}

/** The first of the items whose key occurs most often. */
export function findMostFrequent<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Item | undefined {
  const keys = items.map(getKey);
  const counts = keys.map((key) => keys.filter((otherKey) => otherKey === key).length);
  return items[counts.indexOf(Math.max(...counts))];
}

export async function findUsualParking(
  db: Database,
  { buildingId, userId, timezone }: BookingOwner,
): Promise<UsualParking | null> {
  const rows = await latestParkingQuery(db, { buildingId, userId });
  const activeSpaces = rows.map((row) => row.resource).filter(({ active }) => active);
  const times = rows.map((row) => ({
    startMinute: getMinuteOfDay(row.start, timezone),
    durationMinutes: getDurationMinutes(row),
  }));
  const resource = findMostFrequent(activeSpaces, ({ id }) => id);
  const time = findMostFrequent(times, (item) => `${item.startMinute}+${item.durationMinutes}`);
  return resource && time ? { resource, ...time } : null;
}
