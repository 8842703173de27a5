import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { HelpRequestRecord } from '@lintel/core/contract/help';
import type { Transaction } from '../../../context';
import { insertIdempotently } from '../../../db/idempotent-insert';
import { lockActiveUser } from '../../accounts/queries';
import { setAttachments } from '../../media/operations/attach-media';
import { helpPhotoAttachment } from '../attachments';
import { getHelpRequest } from '../queries/requests';
import { helpRequests } from '../tables';
import { publishHelpChange, sendHelpNotification } from './help-events';

export async function createHelpRequest(
  transaction: Transaction,
  caller: MemberCaller,
  { id = randomUUID(), photoUrls, ...fields }: ParsedInput<'createHelpRequest'>,
): Promise<HelpRequestRecord> {
  const { db, clock } = transaction;
  const { buildingId, userId } = caller;
  // Orders this call against the user's deletion request.
  await lockActiveUser(db, userId);

  const now = clock.now();
  const { row: request, isRetry } = await insertIdempotently(
    db,
    helpRequests,
    { ...fields, id, userId, status: 'open', createdAt: now, updatedAt: now },
    ['buildingId', 'userId'],
  );
  if (isRetry) return getHelpRequest(db, caller, id);

  await setAttachments(transaction, helpPhotoAttachment, {
    recordId: id,
    buildingId,
    userId,
    urls: photoUrls,
  });
  publishHelpChange(transaction, request);
  await sendHelpNotification(transaction, request, {
    kind: 'help_requested',
    to: 'managers',
    actorId: userId,
  });
  return getHelpRequest(db, caller, id);
}
