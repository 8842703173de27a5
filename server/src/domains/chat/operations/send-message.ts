import type { ParsedInput } from '@lintel/core/contract/api';
import type { MessageRecord } from '@lintel/core/contract/chat';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../../context';
import { acquireLock } from '../../../db/advisory-lock';
import { requireFirstRow } from '../../../db/errors';
import { setAttachments } from '../../media/operations/attach-media';
import { sendNotification } from '../../notifications/operations/send-notification';
import { messagePhotoAttachment } from '../attachments';
import { targetConversation } from '../audience';
import { findSendRestriction } from '../queries/conversation-list';
import { listParticipantIds } from '../queries/conversations';
import { findMessages, getMessage } from '../queries/messages';
import { conversations, messages, type ConversationRow } from '../tables';

/** The row stays locked until the commit, so sequence numbers become visible in order. */
async function allocateSequence(
  { db, clock }: Transaction,
  conversationId: string,
): Promise<ConversationRow> {
  return requireFirstRow(
    await db
      .update(conversations)
      .set({
        lastSequence: sql`${conversations.lastSequence} + 1`,
        // The clock is read before the lock is granted, and differs between processes.
        lastMessageAt: sql`greatest(${conversations.lastMessageAt}, ${clock.now().toISOString()})`,
      })
      .where(eq(conversations.id, conversationId))
      .returning(),
  );
}

function notifyRecipients(
  transaction: Transaction,
  conversation: ConversationRow,
  senderId: string,
): Promise<void> {
  const isDirect = conversation.type === 'direct';
  return sendNotification(transaction, {
    id: conversation.id,
    kind: isDirect ? 'direct_message' : 'channel_message',
    facts: { conversationId: conversation.id },
    buildingId: conversation.buildingId,
    to: isDirect ? listParticipantIds(conversation) : 'members',
    actorId: senderId,
  });
}

/** A repeat returns the stored message, even if the sender has been muted or blocked since. */
export async function sendMessage(
  transaction: Transaction,
  caller: MemberCaller,
  { id, conversationId, text, photoUrl }: ParsedInput<'message:send'>,
): Promise<MessageRecord> {
  const { db } = transaction;
  const { userId, buildingId } = caller;
  const restriction = await findSendRestriction(db, caller, conversationId);

  await acquireLock(transaction, `message:${id}`);
  const storedMessage = (await findMessages(db, [id])).get(id);
  if (storedMessage) {
    if (storedMessage.senderId === userId && storedMessage.conversationId === conversationId) {
      return storedMessage;
    }
    throw new ApiError('id_conflict', `Another message has the id ${id}`);
  }
  if (restriction) {
    throw new ApiError(restriction, `The caller may not send to conversation ${conversationId}`);
  }

  if (photoUrl) {
    const attachments = { recordId: id, buildingId, userId, urls: [photoUrl] };
    await setAttachments(transaction, messagePhotoAttachment, attachments);
  }
  const conversation = await allocateSequence(transaction, conversationId);
  await db.insert(messages).values({
    id,
    conversationId,
    sequence: conversation.lastSequence,
    senderId: userId,
    text: text || null,
    photoUrl,
    sentAt: conversation.lastMessageAt,
  });
  transaction.publishEvent(targetConversation(conversation), 'message:new', { id });
  await notifyRecipients(transaction, conversation, userId);
  return getMessage(db, conversationId, id);
}
