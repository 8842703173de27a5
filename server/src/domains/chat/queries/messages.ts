import type { ParsedInput } from '@lintel/core/contract/api';
import { sequenceSchema, type MessageRecord } from '@lintel/core/contract/chat';
import { ApiError } from '@lintel/core/contract/errors';
import type { Page } from '@lintel/core/contract/schemas';
import { and, desc, eq, gt, inArray, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../../context';
import { createPage, decodeCursor } from '../../../db/pagination';
import { selectIfUserShown, selectShownName, selectShownPhotoUrl } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { conversations, messages } from '../tables';

const sequenceCursorSchema = z.tuple([sequenceSchema]);

/** Newest first. A sender who has asked for deletion has no id, name or photos. */
function selectMessages(
  db: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<MessageRecord[]> {
  return db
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
    .where(condition)
    .orderBy(desc(messages.sequence))
    .limit(limit);
}

export async function findMessages(
  db: Database,
  messageIds: string[],
): Promise<Map<string, MessageRecord>> {
  if (messageIds.length === 0) return new Map();
  const rows = await selectMessages(db, inArray(messages.id, messageIds), messageIds.length);
  return new Map(rows.map((row) => [row.id, row]));
}

export async function getMessage(
  db: Database,
  conversationId: string,
  messageId: string,
): Promise<MessageRecord> {
  const [message] = await selectMessages(db, eq(messages.id, messageId), 1);
  if (message?.conversationId !== conversationId) {
    throw new ApiError('not_found', `Conversation ${conversationId} has no message ${messageId}`);
  }
  return message;
}

export async function listMessages(
  db: Database,
  { conversationId, afterSequence = 0, beforeSequence, cursor, limit }: ParsedInput<'listMessages'>,
): Promise<Page<MessageRecord>> {
  const upperBound = decodeCursor(cursor, sequenceCursorSchema)?.[0] ?? beforeSequence;
  const condition = and(
    eq(messages.conversationId, conversationId),
    gt(messages.sequence, afterSequence),
    upperBound === undefined ? undefined : lt(messages.sequence, upperBound),
  );
  return createPage(await selectMessages(db, condition, limit + 1), limit, (row) => [row.sequence]);
}
