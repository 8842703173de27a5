import { runTransaction } from '@lintel/server/db/transaction';
import { sendNotification } from '@lintel/server/domains/notifications/operations/send-notification';
import type { TestServer } from './test-server';

type NotificationInput = Parameters<typeof sendNotification>[1];

/** Sends `membership_approved` to all members, unless `input` says otherwise. */
export function sendTestNotification(
  server: TestServer,
  input: Partial<NotificationInput> & { buildingId: string },
) {
  return runTransaction(server.context, (transaction) =>
    sendNotification(transaction, {
      kind: 'membership_approved',
      to: 'members',
      facts: {},
      ...input,
    }),
  );
}
