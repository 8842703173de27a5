import { randomUUID } from 'node:crypto';
import { idSchema } from '@lintel/core/contract/schemas';
import {
  notificationKinds,
  type FactsOf,
  type NotificationKindName,
} from '@lintel/core/notifications/registry';
import { z } from 'zod';
import type { Transaction } from '../../../context';
import { enqueueBulkJobs, type JobType } from '../../../queue/job';
import { targetUsers } from '../../../socket/audience';
import { upsertNotifications, type NotificationKey } from '../queries/inbox';
import { listRecipients, type Recipient, type RecipientFilter } from '../queries/recipients';

interface NotificationInput<Name extends NotificationKindName> extends RecipientFilter {
  kind: Name;
  facts: FactsOf<Name>;
  /**
   * The id of the record that the notification is about, if each inbox should hold one entry for
   * it. A later notification then replaces the entry, raising its `count` while it is unread.
   */
  id?: string;
}

export const mailNotificationJob: JobType<NotificationKey> = {
  name: 'mail_notification',
  payloadSchema: z.object({ userId: idSchema, notificationId: idSchema }),
};

export function publishNotification(
  { publishEvent }: Transaction,
  id: string,
  recipients: Recipient[],
): void {
  for (const alert of [true, false]) {
    const userIds = recipients
      .filter((recipient) => recipient.alert === alert)
      .map((recipient) => recipient.userId);
    if (userIds.length > 0) publishEvent(targetUsers(userIds), 'notification:new', { id, alert });
  }
}

/** Stores, publishes and mails a notification. The query count does not depend on the recipients. */
export async function sendNotification<Name extends NotificationKindName>(
  transaction: Transaction,
  { kind, facts, id = randomUUID(), ...filter }: NotificationInput<Name>,
): Promise<void> {
  const { db, clock } = transaction;
  const recipients = await listRecipients(db, notificationKinds[kind].category, filter);
  if (recipients.length === 0) return;

  const { buildingId, actorId = null } = filter;
  const rows = await upsertNotifications(
    db,
    recipients.map((recipient) => recipient.userId),
    { id, buildingId, kind, actorId, facts, createdAt: clock.now() },
  );
  publishNotification(transaction, id, recipients);

  // Only the first of a collapsed series is mailed.
  const collapsedUserIds = new Set(rows.filter((row) => row.count > 1).map((row) => row.userId));
  const mailPayloads = recipients
    .filter(({ userId, email }) => email && !collapsedUserIds.has(userId))
    .map(({ userId }) => ({ userId, notificationId: id }));
  await enqueueBulkJobs(transaction, mailNotificationJob, mailPayloads);
}
