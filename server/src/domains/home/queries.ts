import { MAX_QUEUE_COUNT, type ManagerTasks } from '@lintel/core/contract/home';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../context';
import { requireFirstRow } from '../../db/errors';
import { definePreparedQuery, type Placeholders } from '../../db/prepared-query';
import { users } from '../accounts/tables';
import { buildings } from '../buildings/tables';
import { messageReports } from '../chat/tables';
import { documents } from '../documents/tables';
import { helpRequests } from '../help/tables';
import { shownUserJoin, type MembershipKey } from '../members/queries';
import { memberships } from '../members/tables';
import { resources } from '../resources/tables';
import { isOpenRequest } from '../services/queries/requests';
import { serviceRequests, services } from '../services/tables';
import { zones } from '../zones/tables';

type BuildingTable = PgTable & { buildingId: PgColumn };

function selectBuildingRows(table: BuildingTable, condition?: SQL): SQL {
  return sql`select from ${table} where ${and(eq(table.buildingId, sql.placeholder('buildingId')), condition)}`;
}

function selectCappedCount(table: BuildingTable, condition?: SQL): SQL<number> {
  const rows = sql`${selectBuildingRows(table, condition)} limit ${sql.raw(String(MAX_QUEUE_COUNT))}`;
  return sql`(select count(*) from (${rows}) as queue)`.mapWith(Number);
}

function selectHasRow(table: BuildingTable, condition?: SQL): SQL<boolean> {
  return sql`exists (${selectBuildingRows(table, condition)})`;
}

const isJoinRequest = sql`${memberships.status} = 'pending' and exists (select from ${users} where ${shownUserJoin})`;
const isOtherMember = sql`${memberships.status} <> 'removed' and ${ne(memberships.userId, sql.placeholder('userId'))}`;

const managerTasksQuery = definePreparedQuery(
  'get_manager_tasks',
  (db, values: Placeholders<MembershipKey>) =>
    db
      .select({
        queueCounts: {
          joinRequests: selectCappedCount(memberships, isJoinRequest),
          helpRequests: selectCappedCount(helpRequests, sql`${helpRequests.status} = 'open'`),
          serviceRequests: selectCappedCount(serviceRequests, isOpenRequest),
          messageReports: selectCappedCount(messageReports),
        },
        completedSteps: {
          resources: selectHasRow(resources),
          services: selectHasRow(services),
          zones: selectHasRow(zones),
          documents: selectHasRow(documents),
          members: selectHasRow(memberships, isOtherMember),
        },
      })
      .from(buildings)
      .where(eq(buildings.id, values.buildingId)),
);

export async function getManagerTasks(
  db: Database,
  { buildingId, userId }: MembershipKey,
): Promise<ManagerTasks> {
  return requireFirstRow(await managerTasksQuery(db, { buildingId, userId }));
}
