import type { helpNotificationKinds } from '@lintel/core/notifications/kinds/help';
import type { Transaction } from '../../../context';
import { targetManagers, targetUsers } from '../../../socket/audience';
import { sendNotification } from '../../notifications/operations/send-notification';
import type { HelpRequestRow } from '../tables';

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

export function sendHelpNotification(
  transaction: Transaction,
  { id, buildingId, createdAt }: RequestReference,
  notification: HelpNotification,
): Promise<void> {
  const facts = { requestId: id, start: createdAt.toISOString() };
  return sendNotification(transaction, { ...notification, buildingId, facts });
}
