import type { BuildingRules } from '@lintel/core/contract/buildings';
import type { Resource } from '@lintel/core/contract/resources';
import { addLocalDays, formatUtcDate } from '@lintel/core/rules/building-time';
import type { ClosureRule } from '@lintel/core/rules/closures';
import type { ParkingDay } from '@lintel/core/rules/parking';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { daysInWeek } from 'date-fns/constants';
import { and, between, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { users } from '../../accounts/tables';
import { buildingRuleColumns } from '../../buildings/queries';
import { buildings } from '../../buildings/tables';
import { selectClosureRules, type ClosureWindow } from '../../closures/queries/closures';
import { closures } from '../../closures/tables';
import { visibleUserJoin, type MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';
import { resourceColumns, resources } from '../../resources/tables';
import { bookings, isConfirmed } from '../tables';

/** Everything that the rules of a reservation depend on. */
interface ReservationTarget {
  resource: Resource;
  rules: BuildingRules;
  /** Those during the reservation. It can include closures of other floors. */
  closures: ClosureRule[];
  /** The user's parking in and around that week. Empty unless a weekly limit applies. */
  parkingDays: ParkingDay[];
}

interface TargetValues extends ClosureWindow {
  userId: string;
  resourceId: string;
  firstDate: string;
  lastDate: string;
}

const reservationTargetQuery = definePreparedQuery(
  'find_reservation_target',
  (db, values: Placeholders<TargetValues>) => {
    const parkingDays = db
      .select({
        items: sql`json_agg(json_build_object('id', ${bookings.id}, 'parkingDate', ${bookings.parkingDate}))`,
      })
      .from(bookings)
      .where(
        and(
          isNotNull(buildings.maxParkingDaysPerWeek),
          eq(resources.type, 'parking'),
          eq(bookings.userId, memberships.userId),
          eq(bookings.buildingId, buildings.id),
          isConfirmed,
          between(bookings.parkingDate, values.firstDate, values.lastDate),
        ),
      );
    const canCoverResource = or(isNull(closures.resourceId), eq(closures.resourceId, resources.id));

    return db
      .select({
        resource: resourceColumns,
        rules: buildingRuleColumns,
        closures: selectClosureRules(db, values, canCoverResource),
        parkingDays: sql<ParkingDay[]>`coalesce(${parkingDays}, '[]')`,
      })
      .from(resources)
      .innerJoin(buildings, eq(buildings.id, resources.buildingId))
      .innerJoin(memberships, eq(memberships.buildingId, resources.buildingId))
      .innerJoin(users, visibleUserJoin)
      .where(
        and(
          eq(resources.id, values.resourceId),
          eq(resources.buildingId, values.buildingId),
          eq(memberships.userId, values.userId),
          eq(memberships.status, 'active'),
        ),
      );
  },
);

/** One round trip. Returns undefined unless the user is an active member of the building. */
export async function findReservationTarget(
  db: Database,
  {
    buildingId,
    userId,
    resourceId,
    start,
    end,
  }: MembershipKey & TimeRange & { resourceId: string },
): Promise<ReservationTarget | undefined> {
  // The local date is at most one day from this, so seven days each way cover its week.
  const utcDate = formatUtcDate(start);
  const [row] = await reservationTargetQuery(db, {
    buildingId,
    userId,
    resourceId,
    windowStart: start,
    windowEnd: end,
    firstDate: addLocalDays(utcDate, -daysInWeek),
    lastDate: addLocalDays(utcDate, daysInWeek),
  });
  return row;
}
