import type { ParsedInput } from '@lintel/core/contract/api';
import type { ChatMember } from '@lintel/core/contract/chat';
import type { MessageReportRecord } from '@lintel/core/contract/chat-moderation';
import type { Page } from '@lintel/core/contract/schemas';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../../context';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
  textCursorSchema,
} from '../../../db/pagination';
import { isUserShown, selectShownName } from '../../accounts/shown-user';
import { users } from '../../accounts/tables';
import { chatMutes, conversations, messageReports, messages } from '../tables';
import { findMessages } from './messages';

export async function isMessageReported(db: Database, messageId: string): Promise<boolean> {
  return (await db.$count(messageReports, eq(messageReports.messageId, messageId))) > 0;
}

export async function listMessageReports(
  db: Database,
  { buildingId, cursor, limit }: ParsedInput<'listMessageReports'>,
): Promise<Page<MessageReportRecord>> {
  const sortColumns = [messageReports.createdAt, messageReports.id];
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const rows = await db
    .select({
      id: messageReports.id,
      reason: messageReports.reason,
      reporterName: selectShownName(),
      createdAt: messageReports.createdAt,
      conversationType: conversations.type,
      messageId: messageReports.messageId,
    })
    .from(messageReports)
    .innerJoin(messages, eq(messages.id, messageReports.messageId))
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .leftJoin(users, eq(users.id, messageReports.reporterId))
    .where(
      and(eq(messageReports.buildingId, buildingId), matchNextRows(sortColumns, 'ascending', page)),
    )
    .orderBy(...sortColumns)
    .limit(page.rowLimit);

  const messageIds = rows.map((row) => row.messageId);
  const messageById = await findMessages(db, messageIds);
  const reports = rows.flatMap(({ messageId, ...report }) => {
    const message = messageById.get(messageId);
    return message ? { ...report, message } : [];
  });
  return createPage(reports, limit, (report) => [report.createdAt, report.id]);
}

export async function listMutedMembers(
  db: Database,
  { buildingId, cursor, limit }: ParsedInput<'listMutedMembers'>,
): Promise<Page<ChatMember>> {
  const sortColumns = [users.searchName, users.id];
  const page = getPageValues({ cursor, limit }, textCursorSchema);
  const rows = await db
    .select({ userId: users.id, displayName: users.displayName, photoUrl: users.photoUrl })
    .from(chatMutes)
    .innerJoin(users, eq(users.id, chatMutes.userId))
    .where(
      and(
        eq(chatMutes.buildingId, buildingId),
        isUserShown(),
        matchNextRows(sortColumns, 'ascending', page),
      ),
    )
    .orderBy(...sortColumns)
    .limit(page.rowLimit);
  return createPage(rows, limit, (row) => [normalizeSearchText(row.displayName), row.userId]);
}
