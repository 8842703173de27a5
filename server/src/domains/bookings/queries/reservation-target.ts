import type { BuildingRules } from '@lintel/core/contract/buildings';
import type { Resource } from '@lintel/core/contract/resources';
import type { ClosureRule } from '@lintel/core/rules/closures';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { Database } from '../../../context';
import { selectJsonObject } from '../../../db/json-object';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { users } from '../../accounts/tables';
import { buildingRuleColumns } from '../../buildings/queries';
import { buildings } from '../../buildings/tables';
import { selectClosureRules, type ClosureWindow } from '../../closures/queries/closures';
import { closures } from '../../closures/tables';
import { shownUserJoin, type MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';
import { resourceColumns, resources } from '../../resources/tables';

/** A resource, with the building's rules and closures that decide who can book it. */
export interface ReservationTarget {
  resource: Resource;
  rules: BuildingRules;
  /** At least those during the reservation. It can include closures of other resources. */
  closures: ClosureRule[];
}

interface TargetValues extends ClosureWindow {
  userId: string;
  resourceId: string;
}

const reservationTargetQuery = definePreparedQuery(
  'find_reservation_target',
  (db, values: Placeholders<TargetValues>) => {
    const canCoverResource = or(isNull(closures.resourceId), eq(closures.resourceId, resources.id));

    return db
      .select({
        resource: selectJsonObject(resourceColumns),
        rules: selectJsonObject(buildingRuleColumns),
        closures: selectClosureRules(db, values, canCoverResource),
      })
      .from(resources)
      .innerJoin(buildings, eq(buildings.id, resources.buildingId))
      .innerJoin(memberships, eq(memberships.buildingId, resources.buildingId))
      .innerJoin(users, shownUserJoin)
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
  const [row] = await reservationTargetQuery(db, {
    buildingId,
    userId,
    resourceId,
    windowStart: start,
    windowEnd: end,
  });
  return row;
}
