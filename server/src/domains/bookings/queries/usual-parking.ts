import type { UsualParking } from '@lintel/core/contract/parking';
import { getMinuteOfDay } from '@lintel/core/rules/building-time';
import { getDurationMinutes } from '@lintel/core/rules/time-ranges';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import type { MembershipKey } from '../../members/queries';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, isConfirmed } from '../tables';
import type { BookingOwner } from './bookings';

const SAMPLE_SIZE = 10;

const latestParkingQuery = definePreparedQuery(
  'list_latest_parking',
  (db, values: Placeholders<MembershipKey>) =>
    db
      .select({ start: bookings.start, end: bookings.end, resource: resourceColumns })
      .from(bookings)
      .innerJoin(resources, eq(resources.id, bookings.resourceId))
      .where(
        and(
          eq(bookings.userId, values.userId),
          eq(bookings.buildingId, values.buildingId),
          isConfirmed,
          isNotNull(bookings.parkingDate),
        ),
      )
      .orderBy(desc(bookings.parkingDate))
      .limit(SAMPLE_SIZE),
);

/** The first of the items whose key occurs most often. */
function findMostFrequent<Item>(items: Item[], getKey: (item: Item) => string): Item | undefined {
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
