import type { FactsOf, NotificationKindName } from '@lintel/core/notifications/registry';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../../context';
import { targetUsers } from '../../../socket/audience';
import { notifications } from '../tables';

/** Corrects the notification `id` in every inbox, without alerting anyone or marking it unread. */
export async function updateNotificationFacts<Name extends NotificationKindName>(
  { db, publishEvent }: Transaction,
  id: string,
  kind: Name,
  facts: FactsOf<Name>,
): Promise<void> {
  const rows = await db
    .update(notifications)
    .set({ facts })
    .where(
      and(eq(notifications.id, id), eq(notifications.kind, kind), ne(notifications.facts, facts)),
    )
    .returning({ userId: notifications.userId });
  const userIds = rows.map((row) => row.userId);
  if (userIds.length > 0) publishEvent(targetUsers(userIds), 'notifications:changed', {});
}
