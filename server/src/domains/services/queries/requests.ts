import type { ParsedInput } from '@lintel/core/contract/api';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import type { ServiceRequestRecord } from '@lintel/core/contract/service-requests';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
} from '../../../db/pagination';
import { selectIfUserShown, selectShownName, selectShownPhotoUrl } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { serviceRequests, services } from '../tables';

export const isOpenRequest = sql`${serviceRequests.status} = 'open'`;

async function loadRequestPage(
  db: Database,
  condition: SQL | undefined,
  { cursor, limit, isOldestFirst }: PageInput & { isOldestFirst?: boolean },
): Promise<Page<ServiceRequestRecord>> {
  const sortColumns = [serviceRequests.createdAt, serviceRequests.id];
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const rows = await db
    .select({
      id: serviceRequests.id,
      buildingId: serviceRequests.buildingId,
      serviceId: serviceRequests.serviceId,
      serviceName: services.name,
      serviceKind: services.kind,
      userId: selectIfUserShown(users.id),
      userName: selectShownName(),
      userPhotoUrl: selectShownPhotoUrl(),
      text: serviceRequests.text,
      status: serviceRequests.status,
      declined: serviceRequests.declined,
      reply: serviceRequests.reply,
      createdAt: serviceRequests.createdAt,
    })
    .from(serviceRequests)
    .innerJoin(services, eq(services.id, serviceRequests.serviceId))
    .leftJoin(users, eq(users.id, serviceRequests.userId))
    .where(
      and(condition, matchNextRows(sortColumns, isOldestFirst ? 'ascending' : 'descending', page)),
    )
    .orderBy(...sortColumns.map(isOldestFirst ? asc : desc))
    .limit(page.rowLimit);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** The caller has already checked that the request exists and may be seen. */
export async function getServiceRequest(db: Database, id: string): Promise<ServiceRequestRecord> {
  const { items } = await loadRequestPage(db, eq(serviceRequests.id, id), { limit: 1 });
  return requireFirstRow(items);
}

export function listOwnServiceRequests(
  db: Database,
  { buildingId, userId }: MemberCaller,
  page: PageInput,
): Promise<Page<ServiceRequestRecord>> {
  const condition = and(
    eq(serviceRequests.userId, userId),
    eq(serviceRequests.buildingId, buildingId),
  );
  return loadRequestPage(db, condition, page);
}

export function listServiceRequests(
  db: Database,
  { buildingId, status, ...page }: ParsedInput<'listServiceRequests'>,
): Promise<Page<ServiceRequestRecord>> {
  const condition = and(
    eq(serviceRequests.buildingId, buildingId),
    eq(serviceRequests.status, status),
  );
  return loadRequestPage(db, condition, { ...page, isOldestFirst: status === 'open' });
}

export function countOpenServiceRequests(db: Database, buildingId: string): Promise<number> {
  return db.$count(serviceRequests, and(eq(serviceRequests.buildingId, buildingId), isOpenRequest));
}
