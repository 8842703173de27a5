import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { and, eq } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { targetManagers, targetUsers } from '../../../socket/audience';
import { findMembership } from '../../members/queries';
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

  const { rowCount } = await db
    .insert(messageReports)
    .values({ buildingId, messageId, reporterId: caller.userId, reason, createdAt: clock.now() })
    .onConflictDoNothing();
  if (rowCount === 0) return;

  transaction.publishEvent(targetManagers(buildingId), 'moderation:changed', { buildingId });
  await sendNotification(transaction, {
    kind: 'message_reported',
    facts: {},
    buildingId,
    to: 'managers',
    actorId: caller.userId,
  });
}

export async function dismissMessageReports(
  { db, publishEvent }: ServerContext | Transaction,
  { buildingId, messageId }: ParsedInput<'dismissMessageReports'>,
): Promise<void> {
  const message = (await findMessages(db, [messageId])).get(messageId);
  if (message?.buildingId !== buildingId) {
    throw new ApiError('not_found', `Building ${buildingId} has no message ${messageId}`);
  }
  await db.delete(messageReports).where(eq(messageReports.messageId, messageId));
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
