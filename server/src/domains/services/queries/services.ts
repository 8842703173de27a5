import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { Page } from '@lintel/core/contract/schemas';
import type { ListedService, Service } from '@lintel/core/contract/services';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { createPage, getPageValues, matchNextRows, textCursorSchema } from '../../../db/pagination';
import { serviceRequests, services } from '../tables';
import { isOpenRequest } from './requests';

export function matchService(buildingId: string, serviceId: string): SQL | undefined {
  return and(eq(services.buildingId, buildingId), eq(services.id, serviceId));
}

export async function getService(
  db: Database,
  buildingId: string,
  serviceId: string,
): Promise<Service> {
  const [row] = await db.select().from(services).where(matchService(buildingId, serviceId));
  if (!row) throw new ApiError('not_found', `Building ${buildingId} has no service ${serviceId}`);
  return row;
}

export async function listServices(
  db: Database,
  { userId, role }: MemberCaller,
  { buildingId, include, cursor, limit }: ParsedInput<'listServices'>,
): Promise<Page<ListedService>> {
  const sortColumns = [services.name, services.id];
  const isOwnOpenRequest = and(
    eq(serviceRequests.userId, userId),
    eq(serviceRequests.serviceId, services.id),
    isOpenRequest,
  );
  const page = getPageValues({ cursor, limit }, textCursorSchema);
  const rows = await db
    .select({
      ...getTableColumns(services),
      ownOpenRequestCount: db.$count(serviceRequests, isOwnOpenRequest),
    })
    .from(services)
    .where(
      and(
        eq(services.buildingId, buildingId),
        eq(services.active, true).if(role !== 'manager' || include === 'active'),
        matchNextRows(sortColumns, 'ascending', page),
      ),
    )
    .orderBy(...sortColumns)
    .limit(page.rowLimit);
  return createPage(rows, limit, ({ name, id }) => [name, id]);
}
