import type { ParsedInput } from '@lintel/core/contract/api';
import { sequenceSchema, type MessageRecord } from '@lintel/core/contract/chat';
import { ApiError } from '@lintel/core/contract/errors';
import type { Page } from '@lintel/core/contract/schemas';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../../context';
import { createPage, decodeCursor } from '../../../db/pagination';
import { definePreparedQuery, matchAnyId, type Placeholders } from '../../../db/prepared-query';
import { selectIfUserShown, selectShownName, selectShownPhotoUrl } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { conversations, messages } from '../tables';

const sequenceCursorSchema = z.tuple([sequenceSchema]);

interface MessageFilter {
  rowLimit: number;
  messageIds?: string[];
  conversationId?: string;
  afterSequence?: number;
  beforeSequence?: number;
}

/** Newest first. A sender who has asked for deletion has no id, name or photos. */
const messagesQuery = definePreparedQuery(
  'list_messages',
  (db, filter: Placeholders<MessageFilter>) =>
    db
      .select({
        id: messages.id,
        conversationId: messages.conversationId,
        buildingId: conversations.buildingId,
        sequence: messages.sequence,
        senderId: selectIfUserShown(messages.senderId),
        senderName: selectShownName(),
        senderPhotoUrl: selectShownPhotoUrl(),
        text: messages.text,
        photoUrl: selectIfUserShown(messages.photoUrl),
        sentAt: messages.sentAt,
        deleted: messages.deleted,
      })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .leftJoin(users, eq(users.id, messages.senderId))
      .where(
        and(
          filter.messageIds && matchAnyId(messages.id, filter.messageIds),
          filter.conversationId && eq(messages.conversationId, filter.conversationId),
          filter.afterSequence && gt(messages.sequence, filter.afterSequence),
          filter.beforeSequence && lt(messages.sequence, filter.beforeSequence),
        ),
      )
      .orderBy(desc(messages.sequence))
      .limit(filter.rowLimit),
);

export async function findMessages(
  db: Database,
  messageIds: string[],
): Promise<Map<string, MessageRecord>> {
  if (messageIds.length === 0) return new Map();
  const rows = await messagesQuery(db, { messageIds, rowLimit: messageIds.length });
  return new Map(rows.map((row) => [row.id, row]));
}

export async function getMessage(
  db: Database,
  conversationId: string,
  messageId: string,
): Promise<MessageRecord> {
  const message = (await findMessages(db, [messageId])).get(messageId);
  if (message?.conversationId !== conversationId) {
    throw new ApiError('not_found', `Conversation ${conversationId} has no message ${messageId}`);
  }
  return message;
}

export async function listMessages(
  db: Database,
  { conversationId, afterSequence = 0, beforeSequence, cursor, limit }: ParsedInput<'listMessages'>,
): Promise<Page<MessageRecord>> {
  const rows = await messagesQuery(db, {
    conversationId,
    afterSequence,
    beforeSequence: decodeCursor(cursor, sequenceCursorSchema)?.[0] ?? beforeSequence,
    rowLimit: limit + 1,
  });
  return createPage(rows, limit, (row) => [row.sequence]);
}
