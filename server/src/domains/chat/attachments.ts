import { and, eq } from 'drizzle-orm';
import type { AttachmentType } from '../media/attachment-type';
import { matchParticipant } from './queries/conversations';
import { isMessageReported } from './queries/moderation';
import { conversations, messages } from './tables';

/** Seen by the conversation's members, and by managers while its message has an open report. */
export const messagePhotoAttachment: AttachmentType = {
  name: 'message_photo',
  purpose: 'photo',
  recordIdColumn: messages.id,
  canView: async (db, viewer, messageId) => {
    const visibleMessages = await db
      .select({ id: messages.id })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(and(eq(messages.id, messageId), matchParticipant(viewer.userId)));
    if (visibleMessages.length > 0) return true;
    return viewer.isManager && isMessageReported(db, messageId);
  },
};
