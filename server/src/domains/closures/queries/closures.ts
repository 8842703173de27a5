import type { ParsedInput } from '@lintel/core/contract/api';
import type { ClosureRecord } from '@lintel/core/contract/closures';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { Resource } from '@lintel/core/contract/resources';
import type { Page } from '@lintel/core/contract/schemas';
import type { ClosureRule } from '@lintel/core/rules/closures';
import {
  and,
  eq,
  getTableColumns,
  gt,
  isNull,
  lt,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Database } from '../../../context';
import { selectUnixRange } from '../../../db/columns';
import { requireFirstRow } from '../../../db/errors';
import { selectJsonObject } from '../../../db/json-object';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
} from '../../../db/pagination';
import {
  definePreparedQuery,
  hideFromPlanner,
  type Placeholders,
} from '../../../db/prepared-query';
import { selectShownName } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import type { MembershipKey } from '../../members/queries';
import { resourceColumns, resources } from '../../resources/tables';
import { closures, type ClosureRow } from '../tables';

interface JoinedClosureRow extends ClosureRow {
  resource: Resource | null;
  heldForName: string;
}

const joinedColumns = {
  ...getTableColumns(closures),
  resource: resourceColumns,
  heldForName: selectShownName(),
};
const resourceJoin = eq(resources.id, closures.resourceId);
const heldForJoin = eq(users.id, closures.heldForUserId);
const sortColumns = [closures.start, closures.id];

export interface ClosureWindow {
  buildingId: string;
  windowStart: Date;
  windowEnd: Date;
}

/** A subquery for a prepared statement, which thereby reads closures in its own round trip. */
export function selectClosureRules(
  db: Database,
  values: Placeholders<ClosureWindow>,
  condition?: SQLWrapper,
): SQL<ClosureRule[]> {
  const { resourceId, floor, reason, note, heldForUserId } = closures;
  const range = selectUnixRange(closures);
  const rule = selectJsonObject({ resourceId, floor, range, reason, note, heldForUserId });
  const rules = db
    .select({ items: sql`json_agg(${rule} order by ${closures.start})` })
    .from(closures)
    .where(
      and(
        eq(closures.buildingId, values.buildingId),
        gt(closures.end, hideFromPlanner(values.windowStart, 'timestamptz')),
        // With one bound the planner expects a third of all closures, and skips the index.
        lt(closures.end, sql`'infinity'`),
        lt(closures.start, hideFromPlanner(values.windowEnd, 'timestamptz')),
        condition,
      ),
    );
  return sql`coalesce(${rules}, '[]')`;
}

function serializeClosure(row: JoinedClosureRow, viewer: MemberCaller): ClosureRecord {
  const { id, buildingId, resourceId, floor, start, end, reason, note, resource } = row;
  const { heldForUserId, heldForName: displayName } = row;
  const canSeeMember = viewer.role === 'manager' || viewer.userId === heldForUserId;
  const heldFor = heldForUserId && canSeeMember ? { id: heldForUserId, displayName } : null;
  return { id, buildingId, resourceId, floor, start, end, reason, note, resource, heldFor };
}

async function loadClosures(
  db: Database,
  viewer: MemberCaller,
  condition: SQL | undefined,
  rowLimit: number,
): Promise<ClosureRecord[]> {
  const rows = await db
    .select(joinedColumns)
    .from(closures)
    .leftJoin(resources, resourceJoin)
    .leftJoin(users, heldForJoin)
    .where(and(eq(closures.buildingId, viewer.buildingId), condition))
    .orderBy(...sortColumns)
    .limit(rowLimit);
  return rows.map((row) => serializeClosure(row, viewer));
}

const memberClosuresQuery = definePreparedQuery(
  'list_member_closures',
  (db, values: Placeholders<MembershipKey & { now: Date }>) =>
    db
      .select(joinedColumns)
      .from(closures)
      .leftJoin(resources, resourceJoin)
      .leftJoin(users, heldForJoin)
      .where(
        and(
          eq(closures.buildingId, values.buildingId),
          gt(closures.end, hideFromPlanner(values.now, 'timestamptz')),
          or(isNull(closures.resourceId), eq(closures.heldForUserId, values.userId)),
        ),
      )
      .orderBy(...sortColumns),
);

/** The viewer's holds, and the closures of a floor or the building, that have not ended. */
export async function listMemberClosures(
  db: Database,
  viewer: MemberCaller,
  now: Date,
): Promise<ClosureRecord[]> {
  const { buildingId, userId } = viewer;
  const rows = await memberClosuresQuery(db, { buildingId, userId, now });
  return rows.map((row) => serializeClosure(row, viewer));
}

export async function listClosures(
  db: Database,
  viewer: MemberCaller,
  now: Date,
  { start = now, end, cursor, limit }: ParsedInput<'listClosures'>,
): Promise<Page<ClosureRecord>> {
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const condition = and(
    gt(closures.end, start),
    end && lt(closures.start, end),
    matchNextRows(sortColumns, 'ascending', page),
  );
  const rows = await loadClosures(db, viewer, condition, page.rowLimit);
  return createPage(rows, limit, (row) => [row.start, row.id]);
}

export async function getClosure(
  db: Database,
  viewer: MemberCaller,
  closureId: string,
): Promise<ClosureRecord> {
  return requireFirstRow(await loadClosures(db, viewer, eq(closures.id, closureId), 1));
}

export async function getClosureRow(
  db: Database,
  buildingId: string,
  closureId: string,
): Promise<ClosureRow> {
  const [row] = await db
    .select()
    .from(closures)
    .where(and(eq(closures.buildingId, buildingId), eq(closures.id, closureId)));
  if (!row) throw new ApiError('not_found', `Building ${buildingId} has no closure ${closureId}`);
  return row;
}

export function listOverlappingClosures(
  db: Database,
  { buildingId, start, end }: Pick<ClosureRow, 'buildingId' | 'start' | 'end'>,
): Promise<ClosureRow[]> {
  return db
    .select()
    .from(closures)
    .where(
      and(eq(closures.buildingId, buildingId), gt(closures.end, start), lt(closures.start, end)),
    );
}
