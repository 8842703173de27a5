import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { HelpRequestRecord } from '@lintel/core/contract/help';
import { MAX_PAGE_SIZE, type Page } from '@lintel/core/contract/schemas';
import type { HelpStatus } from '@lintel/core/rules/help-status';
import { and, count, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import { createPage, decodeCursor, instantCursorSchema } from '../../../db/pagination';
import { selectIfUserShown, selectShownName, selectShownPhotoUrl } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { selectMediaUrls } from '../../media/queries';
import type { MembershipKey } from '../../members/queries';
import { helpPhotoAttachment } from '../attachments';
import { helpRequests, helpStatusChanges } from '../tables';
import { assigneeJoin, assignees } from './assignees';

type StatusChanges = HelpRequestRecord['statusChanges'];

async function findStatusChanges(
  db: Database,
  requestIds: string[],
): Promise<Map<string, StatusChanges>> {
  const changesByRequestId = new Map<string, StatusChanges>(requestIds.map((id) => [id, []]));
  if (requestIds.length === 0) return changesByRequestId;
  const { requestId, status, automatic, note, createdAt } = helpStatusChanges;
  const actorName = sql<string | null>`case when not ${automatic} then ${selectShownName()} end`;
  const rows = await db
    .select({ requestId, change: { status, actorName, note, createdAt } })
    .from(helpStatusChanges)
    .leftJoin(users, eq(users.id, helpStatusChanges.actorId))
    .where(inArray(requestId, requestIds))
    .orderBy(helpStatusChanges.id);
  for (const row of rows) changesByRequestId.get(row.requestId)?.push(row.change);
  return changesByRequestId;
}

/** Newest first. */
async function selectRequests(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<HelpRequestRecord[]> {
  const rows = await db
    .select({
      ...getTableColumns(helpRequests),
      userId: selectIfUserShown(users.id),
      requesterName: selectShownName(),
      requesterPhotoUrl: selectShownPhotoUrl(),
      assigneeId: assignees.userId,
      assigneeName: assignees.displayName,
      photoUrls: selectMediaUrls(helpPhotoAttachment),
    })
    .from(helpRequests)
    .leftJoin(users, eq(users.id, helpRequests.userId))
    .leftJoin(assignees, assigneeJoin)
    .where(condition)
    .orderBy(desc(helpRequests.createdAt), desc(helpRequests.id))
    .limit(limit);
  const requestIds = rows.map((row) => row.id);
  const changesByRequestId = await findStatusChanges(db, requestIds);
  return rows.map((row) => ({ ...row, statusChanges: changesByRequestId.get(row.id) ?? [] }));
}

export function matchVisibleRequests({ buildingId, userId, role }: MemberCaller): SQL | undefined {
  return and(
    eq(helpRequests.buildingId, buildingId),
    eq(helpRequests.userId, userId).if(role !== 'manager'),
  );
}

function matchQueueFilter(
  caller: MemberCaller,
  { category, assignee }: Partial<ParsedInput<'countHelpRequests'>>,
): SQL | undefined {
  return and(
    matchVisibleRequests(caller),
    category && eq(helpRequests.category, category),
    eq(helpRequests.assigneeId, caller.userId).if(assignee === 'me'),
    isNull(assignees.userId).if(assignee === 'none'),
  );
}

export async function getHelpRequest(
  db: Database,
  caller: MemberCaller,
  requestId: string,
): Promise<HelpRequestRecord> {
  const condition = and(matchVisibleRequests(caller), eq(helpRequests.id, requestId));
  const [request] = await selectRequests(db, condition, 1);
  if (!request) throw new ApiError('not_found', `The caller can see no help request ${requestId}`);
  return request;
}

export async function listHelpRequests(
  db: Database,
  caller: MemberCaller,
  { status, requester, cursor, limit, ...filter }: ParsedInput<'listHelpRequests'>,
): Promise<Page<HelpRequestRecord>> {
  const lastKey = decodeCursor(cursor, instantCursorSchema);
  const condition = and(
    matchQueueFilter(caller, filter),
    status && eq(helpRequests.status, status),
    requester && eq(helpRequests.userId, caller.userId),
    lastKey && sql`(${helpRequests.createdAt}, ${helpRequests.id}) < ${lastKey}`,
  );
  const requests = await selectRequests(db, condition, limit + 1);
  return createPage(requests, limit, ({ createdAt, id }) => [createdAt, id]);
}

/** The member's own requests that are open or in progress, newest first. */
export function listUnresolvedHelpRequests(
  db: Database,
  { buildingId, userId }: MembershipKey,
  limit = MAX_PAGE_SIZE,
): Promise<HelpRequestRecord[]> {
  const condition = and(
    eq(helpRequests.buildingId, buildingId),
    eq(helpRequests.userId, userId),
    inArray(helpRequests.status, ['open', 'in_progress']),
  );
  return selectRequests(db, condition, limit);
}

/** Closed requests are not counted, because their number grows without bound. */
export async function countHelpRequests(
  db: Database,
  caller: MemberCaller,
  filter: Partial<ParsedInput<'countHelpRequests'>> = {},
): Promise<HandlerResult<'countHelpRequests'>> {
  const rows = await db
    .select({ status: helpRequests.status, requestCount: count() })
    .from(helpRequests)
    .leftJoin(assignees, assigneeJoin)
    .where(
      and(
        matchQueueFilter(caller, filter),
        inArray(helpRequests.status, ['open', 'in_progress', 'resolved']),
      ),
    )
    .groupBy(helpRequests.status);
  const getCount = (status: HelpStatus): number =>
    rows.find((row) => row.status === status)?.requestCount ?? 0;
  return {
    open: getCount('open'),
    in_progress: getCount('in_progress'),
    resolved: getCount('resolved'),
  };
}
