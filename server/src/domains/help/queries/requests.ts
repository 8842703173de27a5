import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import {
  MAX_CLOSED_COUNT,
  type HelpCategory,
  type HelpRequestRecord,
} from '@lintel/core/contract/help';
import { MAX_PAGE_SIZE, type Page } from '@lintel/core/contract/schemas';
import type { HelpStatus } from '@lintel/core/rules/help-status';
import { and, count, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../context';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
  type PageValues,
} from '../../../db/pagination';
import {
  definePreparedQuery,
  matchAnyId,
  type Bindable,
  type Placeholders,
} from '../../../db/prepared-query';
import { selectIfUserShown, selectShownName, selectShownPhotoUrl } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { selectMediaUrls } from '../../media/queries';
import type { MembershipKey } from '../../members/queries';
import { helpPhotoAttachment } from '../attachments';
import { helpRequests, helpStatusChanges } from '../tables';
import { assigneeJoin, assignees } from './assignees';

type StatusChanges = HelpRequestRecord['statusChanges'];

const SORT_COLUMNS = [helpRequests.createdAt, helpRequests.id];

interface RequestFilter {
  buildingId: string;
  requestId?: string;
  requesterId?: string;
  assigneeId?: string;
  isUnassigned?: true;
  category?: HelpCategory;
  status?: HelpStatus;
  isUnresolved?: true;
}

function matchRequests(filter: Bindable<RequestFilter>): SQL | undefined {
  const { buildingId, requestId, requesterId, assigneeId, category, status } = filter;
  return and(
    eq(helpRequests.buildingId, buildingId),
    requestId ? eq(helpRequests.id, requestId) : undefined,
    requesterId ? eq(helpRequests.userId, requesterId) : undefined,
    assigneeId ? eq(helpRequests.assigneeId, assigneeId) : undefined,
    filter.isUnassigned && sql`not exists (select from ${assignees} where ${assigneeJoin})`,
    category && eq(helpRequests.category, category),
    status && eq(helpRequests.status, status),
    filter.isUnresolved && sql`${helpRequests.status} in ('open', 'in_progress')`,
  );
}

function getVisibilityFilter({ buildingId, userId, role }: MemberCaller): RequestFilter {
  return { buildingId, requesterId: role === 'manager' ? undefined : userId };
}

function getQueueFilter(
  caller: MemberCaller,
  { category, assignee }: Partial<ParsedInput<'countHelpRequests'>>,
): RequestFilter {
  return {
    ...getVisibilityFilter(caller),
    category,
    assigneeId: assignee === 'me' ? caller.userId : undefined,
    isUnassigned: assignee === 'none' || undefined,
  };
}

export function matchVisibleRequests(caller: MemberCaller): SQL | undefined {
  return matchRequests(getVisibilityFilter(caller));
}

const statusChangesQuery = definePreparedQuery(
  'list_help_status_changes',
  (db, { requestIds }: Placeholders<{ requestIds: string[] }>) => {
    const { requestId, status, automatic, note, createdAt } = helpStatusChanges;
    const actorName = sql<string | null>`case when not ${automatic} then ${selectShownName()} end`;
    return db
      .select({ requestId, status, actorName, note, createdAt })
      .from(helpStatusChanges)
      .leftJoin(users, eq(users.id, helpStatusChanges.actorId))
      .where(matchAnyId(requestId, requestIds))
      .orderBy(helpStatusChanges.id);
  },
);

async function findStatusChanges(
  db: Database,
  requestIds: string[],
): Promise<Map<string, StatusChanges>> {
  const changesByRequestId = new Map<string, StatusChanges>(requestIds.map((id) => [id, []]));
  const rows = await statusChangesQuery(db, { requestIds });
  for (const { requestId, status, actorName, note, createdAt } of rows) {
    changesByRequestId.get(requestId)?.push({ status, actorName, note, createdAt });
  }
  return changesByRequestId;
}

// PostgreSQL plans this at every call once the table is large, so it leaves out the joins.
const requestIdsQuery = definePreparedQuery(
  'list_help_request_ids',
  (db, filter: Placeholders<RequestFilter & PageValues>) =>
    db
      .select({ id: helpRequests.id })
      .from(helpRequests)
      .where(and(matchRequests(filter), matchNextRows(SORT_COLUMNS, 'descending', filter)))
      .orderBy(...SORT_COLUMNS.map(desc))
      .limit(filter.rowLimit),
);

const requestsQuery = definePreparedQuery(
  'list_help_requests',
  (db, { requestIds }: Placeholders<{ requestIds: string[] }>) =>
    db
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
      .where(matchAnyId(helpRequests.id, requestIds))
      .orderBy(...SORT_COLUMNS.map(desc)),
);

/** Newest first. */
async function loadRequests(
  db: Database,
  filter: RequestFilter & PageValues,
): Promise<HelpRequestRecord[]> {
  const requestIds = (await requestIdsQuery(db, filter)).map(({ id }) => id);
  if (requestIds.length === 0) return [];
  const rows = await requestsQuery(db, { requestIds });
  const changesByRequestId = await findStatusChanges(db, requestIds);
  return rows.map((row) => ({ statusChanges: changesByRequestId.get(row.id) ?? [], ...row }));
}

export async function getHelpRequest(
  db: Database,
  caller: MemberCaller,
  requestId: string,
): Promise<HelpRequestRecord> {
  const [request] = await loadRequests(db, {
    ...getVisibilityFilter(caller),
    requestId,
    rowLimit: 1,
  });
  if (!request) throw new ApiError('not_found', `The caller can see no help request ${requestId}`);
  return request;
}

export async function listHelpRequests(
  db: Database,
  caller: MemberCaller,
  input: ParsedInput<'listHelpRequests'>,
): Promise<Page<HelpRequestRecord>> {
  const requests = await loadRequests(db, {
    ...getQueueFilter(caller, input),
    ...(input.requester && { requesterId: caller.userId }),
    ...getPageValues(input, instantCursorSchema),
    status: input.status,
  });
  return createPage(requests, input.limit, ({ createdAt, id }) => [createdAt, id]);
}

/** The member's own requests that are open or in progress, newest first. */
export function listUnresolvedHelpRequests(
  db: Database,
  { buildingId, userId }: MembershipKey,
  rowLimit = MAX_PAGE_SIZE,
): Promise<HelpRequestRecord[]> {
  return loadRequests(db, { buildingId, requesterId: userId, isUnresolved: true, rowLimit });
}

const requestCountsQuery = definePreparedQuery(
  'count_help_requests',
  (db, filter: Placeholders<RequestFilter>) => {
    const closedRequests = db
      .select({ status: helpRequests.status })
      .from(helpRequests)
      .where(and(matchRequests(filter), sql`${helpRequests.status} = 'closed'`))
      .limit(MAX_CLOSED_COUNT)
      .as('closed_requests');
    return db
      .select({ status: helpRequests.status, requestCount: count() })
      .from(helpRequests)
      .where(
        and(
          matchRequests(filter),
          sql`${helpRequests.status} in ('open', 'in_progress', 'resolved')`,
        ),
      )
      .groupBy(helpRequests.status)
      .unionAll(
        db
          .select({ status: closedRequests.status, requestCount: count() })
          .from(closedRequests)
          .groupBy(closedRequests.status),
      );
  },
);

export async function countHelpRequests(
  db: Database,
  caller: MemberCaller,
  filter: Partial<ParsedInput<'countHelpRequests'>> = {},
): Promise<HandlerResult<'countHelpRequests'>> {
  const rows = await requestCountsQuery(db, getQueueFilter(caller, filter));
  const getCount = (status: HelpStatus): number =>
    rows.find((row) => row.status === status)?.requestCount ?? 0;
  return {
    open: getCount('open'),
    in_progress: getCount('in_progress'),
    resolved: getCount('resolved'),
    closed: getCount('closed'),
  };
}
