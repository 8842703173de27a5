import type { helpNotificationKinds } from '@lintel/core/notifications/kinds/help';
import type { FactsOf } from '@lintel/core/notifications/registry';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../../context';
import { targetManagers, targetUsers } from '../../../socket/audience';
import type { MembershipKey } from '../../members/queries';
import { deleteNotifications } from '../../notifications/operations/inbox';
import { sendNotification } from '../../notifications/operations/send-notification';
import { sendNotificationBatch } from '../../notifications/operations/send-notification-batch';
import { notifications } from '../../notifications/tables';
import { listAssignees } from '../queries/assignees';
import { listUnresolvedHelpRequests } from '../queries/requests';
import { helpRequests, type HelpRequestRow } from '../tables';

export type RequestReference = Pick<HelpRequestRow, 'id' | 'buildingId' | 'userId' | 'createdAt'>;

interface HelpNotification {
  kind: keyof typeof helpNotificationKinds;
  to: 'managers' | string[];
  actorId?: string;
}

export function publishHelpChange(
  { publishEvent }: Transaction,
  { buildingId, userId }: RequestReference,
): void {
  publishEvent(targetManagers(buildingId), 'help-requests:changed', { buildingId });
  if (!userId) return;
  const requester = { ...targetUsers([userId]), membership: { buildingId } };
  publishEvent(requester, 'help-requests:changed', { buildingId });
}

function getHelpFacts({ id, createdAt }: RequestReference): FactsOf<HelpNotification['kind']> {
  return { requestId: id, start: createdAt.toISOString() };
}

export function sendHelpNotification(
  transaction: Transaction,
  request: RequestReference,
  notification: HelpNotification,
): Promise<void> {
  const { buildingId } = request;
  return sendNotification(transaction, {
    ...notification,
    buildingId,
    facts: getHelpFacts(request),
  });
}

/** Tells every manager of each unresolved request of a member who has asked for deletion. */
export async function notifyOfDeletedRequester(
  transaction: Transaction,
  requester: MembershipKey,
): Promise<void> {
  const { buildingId } = requester;
  const requests = await listUnresolvedHelpRequests(transaction.db, requester);
  const managers = await listAssignees(transaction.db, buildingId);
  const items = managers.flatMap(({ userId }) =>
    requests.map((request) => ({ userId, facts: getHelpFacts(request) })),
  );
  await sendNotificationBatch(transaction, { kind: 'help_requester_deleted', buildingId, items });
}

/** Once the requester is shown again, these would tell managers who had asked for deletion. */
export async function retractDeletedRequesterNotifications(
  transaction: Transaction,
  { buildingId, userId }: MembershipKey,
): Promise<void> {
  const { db } = transaction;
  const managerIds = (await listAssignees(db, buildingId)).map((manager) => manager.userId);
  const requestIds = db
    .select({ id: sql`${helpRequests.id}::text` })
    .from(helpRequests)
    .where(eq(helpRequests.userId, userId));
  await deleteNotifications(transaction, [
    inArray(notifications.userId, managerIds),
    eq(notifications.kind, 'help_requester_deleted'),
    inArray(sql`${notifications.facts} ->> 'requestId'`, requestIds),
  ]);
}
