import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { HelpRequestRecord } from '@lintel/core/contract/help';
import {
  listAllowedStatuses,
  REOPEN_WINDOW_DAYS,
  type HelpStatus,
} from '@lintel/core/rules/help-status';
import { addElapsedDays } from '@lintel/core/rules/time-ranges';
import { and, eq, lte } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { runTransaction } from '../../../db/transaction';
import { listAssignees } from '../queries/assignees';
import { getHelpRequest, matchVisibleRequests } from '../queries/requests';
import { helpRequests, helpStatusChanges } from '../tables';
import { publishHelpChange, sendHelpNotification, type RequestReference } from './help-events';

/** Requires the request's row lock. `actorId` is absent for a change by the server. */
async function changeStatus(
  transaction: Transaction,
  request: RequestReference,
  { status, actorId, note }: { status: HelpStatus; actorId?: string; note?: string },
): Promise<void> {
  const { db, clock } = transaction;
  const now = clock.now();
  await db
    .update(helpRequests)
    .set({ status, updatedAt: now, resolvedAt: status === 'resolved' ? now : undefined })
    .where(eq(helpRequests.id, request.id));
  await db.insert(helpStatusChanges).values({
    requestId: request.id,
    status,
    actorId,
    automatic: actorId === undefined,
    note: note || null,
    createdAt: now,
  });

  publishHelpChange(transaction, request);
  if (status === 'open') {
    await sendHelpNotification(transaction, request, {
      kind: 'help_reopened',
      to: 'managers',
      actorId,
    });
  } else if (request.userId) {
    await sendHelpNotification(transaction, request, {
      kind: `help_${status}`,
      to: [request.userId],
      actorId,
    });
  }
}

async function changeAssignee(
  transaction: Transaction,
  request: RequestReference,
  assigneeId: string | null,
): Promise<void> {
  const { db, clock } = transaction;
  const assignees = await listAssignees(db, request.buildingId);
  if (assigneeId !== null && !assignees.some(({ userId }) => userId === assigneeId)) {
    throw new ApiError('invalid_assignee', `User ${assigneeId} is not an active manager`);
  }
  await db
    .update(helpRequests)
    .set({ assigneeId, updatedAt: clock.now() })
    .where(eq(helpRequests.id, request.id));
  publishHelpChange(transaction, request);
}

export async function updateHelpRequest(
  transaction: Transaction,
  caller: MemberCaller,
  { requestId, status, note, assigneeId }: ParsedInput<'updateHelpRequest'>,
): Promise<HelpRequestRecord> {
  const { db, clock } = transaction;
  const actor = { userId: caller.userId, isManager: caller.role === 'manager' };
  // With the row lock, each of several simultaneous changes sees the result of the previous one.
  await db
    .select({ id: helpRequests.id })
    .from(helpRequests)
    .where(and(matchVisibleRequests(caller), eq(helpRequests.id, requestId)))
    .for('no key update');
  const request = await getHelpRequest(db, caller, requestId);

  const needsManager = assigneeId !== undefined || (status !== undefined && status !== 'open');
  if (needsManager && !actor.isManager) {
    throw new ApiError('manager_only', 'An employee may only set status to open');
  }

  if (status) {
    if (!listAllowedStatuses(request, actor, clock.now()).includes(status)) {
      throw new ApiError(
        'invalid_transition',
        `The caller cannot change the status from ${request.status} to ${status}`,
      );
    }
    await changeStatus(transaction, request, { status, note, actorId: actor.userId });
  }
  if (assigneeId !== undefined) await changeAssignee(transaction, request, assigneeId);
  return getHelpRequest(db, caller, requestId);
}

/** Closes the resolved requests that can no longer be reopened. */
export async function closeExpiredRequests(context: ServerContext): Promise<void> {
  const cutoff = addElapsedDays(context.clock.now(), -REOPEN_WINDOW_DAYS);
  const isExpired = and(eq(helpRequests.status, 'resolved'), lte(helpRequests.resolvedAt, cutoff));
  const expiredRows = await context.db
    .select({ id: helpRequests.id })
    .from(helpRequests)
    .where(isExpired);

  for (const { id } of expiredRows) {
    await runTransaction(context, async (transaction) => {
      // Checked again under the lock: a manager or another process can have closed it.
      const [request] = await transaction.db
        .select()
        .from(helpRequests)
        .where(and(eq(helpRequests.id, id), isExpired))
        .for('no key update');
      if (request) await changeStatus(transaction, request, { status: 'closed' });
    });
  }
}
