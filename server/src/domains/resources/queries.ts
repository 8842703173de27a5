import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Role } from '@lintel/core/contract/members';
import type { Resource } from '@lintel/core/contract/resources';
import type { Page } from '@lintel/core/contract/schemas';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../context';
import { createPage, getPageValues, matchNextRows, textCursorSchema } from '../../db/pagination';
import { definePreparedQuery, type Placeholders } from '../../db/prepared-query';
import { resourceColumns, resources } from './tables';

const resourceQuery = definePreparedQuery(
  'get_resource',
  (db, values: Placeholders<{ buildingId: string; resourceId: string }>) =>
    db
      .select(resourceColumns)
      .from(resources)
      .where(and(eq(resources.buildingId, values.buildingId), eq(resources.id, values.resourceId))),
);

export async function getResource(
  db: Database,
  buildingId: string,
  resourceId: string,
): Promise<Resource> {
  const [row] = await resourceQuery(db, { buildingId, resourceId });
  if (!row) throw new ApiError('not_found', `Building ${buildingId} has no resource ${resourceId}`);
  return row;
}

export function listAllResources(db: Database, buildingId: string): Promise<Resource[]> {
  return db.select(resourceColumns).from(resources).where(eq(resources.buildingId, buildingId));
}

export async function listResources(
  db: Database,
  viewerRole: Role,
  { buildingId, type, cursor, limit }: ParsedInput<'listResources'>,
): Promise<Page<Resource>> {
  const sortColumns = [resources.name, resources.id];
  const page = getPageValues({ cursor, limit }, textCursorSchema);
  const rows = await db
    .select(resourceColumns)
    .from(resources)
    .where(
      and(
        eq(resources.buildingId, buildingId),
        type && eq(resources.type, type),
        eq(resources.active, true).if(viewerRole !== 'manager'),
        matchNextRows(sortColumns, 'ascending', page),
      ),
    )
    .orderBy(...sortColumns)
    .limit(page.rowLimit);
  return createPage(rows, limit, ({ name, id }) => [name, id]);
}
