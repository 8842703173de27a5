import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { HelpRequestRecord } from '@lintel/core/contract/help';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../context';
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
  // Orders this call against a resend of it, and against the user's deletion request.
  await lockActiveUser(db, userId);

  const [storedRow] = await db.select().from(helpRequests).where(eq(helpRequests.id, id));
  if (storedRow?.userId === userId && storedRow.buildingId === buildingId) {
    return getHelpRequest(db, caller, id);
  }
  if (storedRow) throw new ApiError('id_conflict', `Another help request has the id ${id}`);

  const now = clock.now();
  const request = { ...fields, id, userId, createdAt: now, updatedAt: now };
  await db.insert(helpRequests).values({ ...request, status: 'open' });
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
