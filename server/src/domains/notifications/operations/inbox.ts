import { notificationCategories } from '@lintel/core/notifications/categories';
import {
  KIND_NAMES,
  notificationKinds,
  type FactsOf,
  type NotificationKindName,
} from '@lintel/core/notifications/registry';
import { addElapsedDays } from '@lintel/core/rules/time-ranges';
import { and, eq, inArray, isNull, lt, ne, type SQL } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { targetUsers } from '../../../socket/audience';
import type { MembershipKey } from '../../members/queries';
import { notifications } from '../tables';

const RETENTION_DAYS = 60;

export const MANAGER_KINDS = KIND_NAMES.filter((name) => {
  const { category, isForManagers } = notificationKinds[name];
  return isForManagers || notificationCategories[category].group === 'managing';
});

function publishInboxChange(
  { publishEvent }: ServerContext | Transaction,
  changedRows: { userId: string }[],
): void {
  if (changedRows.length === 0) return;
  const userIds = new Set(changedRows.map((row) => row.userId));
  publishEvent(targetUsers([...userIds]), 'notifications:changed', {});
}

/** Without `notificationId`, marks all of the user's notifications. */
export async function markNotificationsRead(
  context: ServerContext | Transaction,
  userId: string,
  notificationId?: string,
): Promise<void> {
  const rows = await context.db
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        notificationId ? eq(notifications.id, notificationId) : undefined,
        isNull(notifications.readAt),
      ),
    )
    .returning({ userId: notifications.userId });
  publishInboxChange(context, rows);
}

/** Corrects the notification `id` in every inbox, without alerting anyone or marking it unread. */
export async function updateNotificationFacts<Name extends NotificationKindName>(
  transaction: Transaction,
  id: string,
  kind: Name,
  facts: FactsOf<Name>,
): Promise<void> {
  const rows = await transaction.db
    .update(notifications)
    .set({ facts })
    .where(
      and(eq(notifications.id, id), eq(notifications.kind, kind), ne(notifications.facts, facts)),
    )
    .returning({ userId: notifications.userId });
  publishInboxChange(transaction, rows);
}

export async function deleteNotifications(
  transaction: Transaction,
  conditions: SQL[],
): Promise<void> {
  const rows = await transaction.db
    .delete(notifications)
    .where(and(...conditions))
    .returning({ userId: notifications.userId });
  publishInboxChange(transaction, rows);
}

/** Deletes from every inbox the notification that was sent with this `id`. */
export function retractNotification(transaction: Transaction, id: string): Promise<void> {
  return retractNotifications(transaction, [id]);
}

export function retractNotifications(transaction: Transaction, ids: string[]): Promise<void> {
  return deleteNotifications(transaction, [inArray(notifications.id, ids)]);
}

/** Without `kinds`, deletes all that the member has from the building. */
export function deleteMemberNotifications(
  transaction: Transaction,
  { buildingId, userId }: MembershipKey,
  kinds = KIND_NAMES,
): Promise<void> {
  return deleteNotifications(transaction, [
    eq(notifications.buildingId, buildingId),
    eq(notifications.userId, userId),
    inArray(notifications.kind, kinds),
  ]);
}

export async function deleteExpiredNotifications({ db, clock }: ServerContext): Promise<void> {
  const cutoff = addElapsedDays(clock.now(), -RETENTION_DAYS);
  await db.delete(notifications).where(lt(notifications.createdAt, cutoff));
}
