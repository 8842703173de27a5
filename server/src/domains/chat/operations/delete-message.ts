import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { canDeleteMessage } from '@lintel/core/rules/chat-rules';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import { targetManagers } from '../../../socket/audience';
import { deleteAttachments } from '../../media/operations/attach-media';
import { messagePhotoAttachment } from '../attachments';
import { targetConversation } from '../audience';
import { getConversationRow } from '../queries/conversations';
import { getMessage } from '../queries/messages';
import { isMessageReported } from '../queries/moderation';
import { conversations, messages } from '../tables';
import { dismissMessageReports } from './moderation';

/**
 * A manager's deletion also resolves the message's reports. The sender's does not, so that managers
 * can still act on the sender.
 */
export async function deleteMessage(
  transaction: Transaction,
  caller: MemberCaller,
  { buildingId, conversationId, messageId }: ParsedInput<'deleteMessage'>,
): Promise<void> {
  const { db, publishEvent } = transaction;
  const message = await getMessage(db, conversationId, messageId);
  const isReported = message.buildingId === buildingId && (await isMessageReported(db, messageId));

  if (isReported && caller.role === 'manager') {
    await dismissMessageReports(transaction, { buildingId, messageId });
  } else {
    const { type } = await getConversationRow(db, caller, conversationId);
    if (!canDeleteMessage(caller, message.senderId, type)) {
      throw new ApiError('not_sender', `The caller did not send message ${messageId}`);
    }
    if (isReported) publishEvent(targetManagers(buildingId), 'moderation:changed', { buildingId });
  }
  if (message.deleted) return;

  await db
    .update(messages)
    .set({ deleted: true, text: null, photoUrl: null })
    .where(eq(messages.id, messageId));
  await deleteAttachments(transaction, messagePhotoAttachment, messageId);

  const conversation = requireFirstRow(
    await db.select().from(conversations).where(eq(conversations.id, conversationId)),
  );
  publishEvent(targetConversation(conversation), 'message:deleted', {
    id: messageId,
    conversationId,
    buildingId,
  });
}
