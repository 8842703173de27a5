import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { and, eq } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { targetManagers, targetUsers } from '../../../socket/audience';
import { findMembership } from '../../members/queries';
import { retractNotifications } from '../../notifications/operations/inbox';
import { sendNotification } from '../../notifications/operations/send-notification';
import { getConversationRow } from '../queries/conversations';
import { findMessages, getMessage } from '../queries/messages';
import { chatMutes, messageReports } from '../tables';

/** A member's second report of the same message changes nothing. */
export async function reportMessage(
  transaction: Transaction,
  caller: MemberCaller,
  { buildingId, conversationId, messageId, reason }: ParsedInput<'reportMessage'>,
): Promise<void> {
  const { db, clock } = transaction;
  await getConversationRow(db, caller, conversationId);
  const message = await getMessage(db, conversationId, messageId);
  if (message.deleted) throw new ApiError('not_found', `Message ${messageId} has been deleted`);

  const [report] = await db
    .insert(messageReports)
    .values({ buildingId, messageId, reporterId: caller.userId, reason, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning({ id: messageReports.id });
  if (!report) return;

  transaction.publishEvent(targetManagers(buildingId), 'moderation:changed', { buildingId });
  await sendNotification(transaction, {
    id: report.id,
    kind: 'message_reported',
    facts: {},
    buildingId,
    to: 'managers',
    actorId: caller.userId,
  });
}

/** Deletes the message's reports, and their notifications from every manager's inbox. */
export async function dismissMessageReports(
  transaction: Transaction,
  { buildingId, messageId }: ParsedInput<'dismissMessageReports'>,
): Promise<void> {
  const { db, publishEvent } = transaction;
  const message = (await findMessages(db, [messageId])).get(messageId);
  if (message?.buildingId !== buildingId) {
    throw new ApiError('not_found', `Building ${buildingId} has no message ${messageId}`);
  }
  const reports = await db
    .delete(messageReports)
    .where(eq(messageReports.messageId, messageId))
    .returning({ id: messageReports.id });
  const reportIds = reports.map((report) => report.id);
  await retractNotifications(transaction, reportIds);
  publishEvent(targetManagers(buildingId), 'moderation:changed', { buildingId });
}

export async function setMemberMuted(
  { db, publishEvent }: ServerContext,
  { buildingId, userId, muted }: ParsedInput<'setMemberMuted'>,
): Promise<void> {
  if (!(await findMembership(db, { buildingId, userId }))) {
    throw new ApiError('not_found', `User ${userId} has no membership in building ${buildingId}`);
  }

  if (muted) {
    await db.insert(chatMutes).values({ buildingId, userId }).onConflictDoNothing();
  } else {
    await db
      .delete(chatMutes)
      .where(and(eq(chatMutes.buildingId, buildingId), eq(chatMutes.userId, userId)));
  }
  publishEvent(targetUsers([userId]), 'conversations:changed', { buildingId });
  publishEvent(targetManagers(buildingId), 'moderation:changed', { buildingId });
}
