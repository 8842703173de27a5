import { randomUUID } from 'node:crypto';
import {
  notificationKinds,
  type FactsOf,
  type NotificationKindName,
} from '@lintel/core/notifications/registry';
import type { Transaction } from '../../../context';
import { groupBy } from '../../../group-by';
import { enqueueBulkJobs } from '../../../queue/job';
import { insertNotifications } from '../queries/inbox';
import { listRecipients, type RecipientFilter } from '../queries/recipients';
import { mailNotificationJob, publishNotification } from './send-notification';

export interface BatchItem<Name extends NotificationKindName> {
  /** Null if the user has been erased. */
  userId: string | null;
  facts: FactsOf<Name>;
}

interface NotificationBatch<Name extends NotificationKindName> extends Omit<RecipientFilter, 'to'> {
  kind: Name;
  items: BatchItem<Name>[];
}

/** Like `sendNotification`, for facts that differ by user. It runs at most three statements. */
export async function sendNotificationBatch<Name extends NotificationKindName>(
  transaction: Transaction,
  { kind, items, ...filter }: NotificationBatch<Name>,
): Promise<void> {
  const itemsByUserId = groupBy(items, ({ userId }) => userId);
  const to = [...itemsByUserId.keys()].filter((userId) => userId !== null);
  if (to.length === 0) return;
  const { db, clock } = transaction;
  const recipients = await listRecipients(db, notificationKinds[kind].category, { ...filter, to });

  // The notifications at the same index of all lists share an id, and thereby one event.
  const ids: string[] = [];
  const entries = recipients.flatMap((recipient) =>
    (itemsByUserId.get(recipient.userId) ?? []).map(({ facts }, index) => {
      ids[index] ??= randomUUID();
      return { ...recipient, id: ids[index], facts };
    }),
  );

  const { buildingId, actorId = null } = filter;
  await insertNotifications(db, entries, { buildingId, kind, actorId, createdAt: clock.now() });
  for (const id of ids) {
    const entriesWithId = entries.filter((entry) => entry.id === id);
    publishNotification(transaction, id, entriesWithId);
  }
  const mailPayloads = entries
    .filter(({ email }) => email)
    .map(({ userId, id }) => ({ userId, notificationId: id }));
  await enqueueBulkJobs(transaction, mailNotificationJob, mailPayloads);
}
