import type { ParsedInput } from '@lintel/core/contract/api';
import type { ConversationRecord } from '@lintel/core/contract/chat';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { lt } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import { targetUsers } from '../../../socket/audience';
import { isActiveMember } from '../../members/queries';
import { markNotificationsRead } from '../../notifications/operations/inbox';
import { getConversation } from '../queries/conversation-list';
import { getConversationRow, hasChannel, listParticipantIds } from '../queries/conversations';
import { conversations, conversationStates } from '../tables';

const STATE_KEY_COLUMNS = [conversationStates.conversationId, conversationStates.userId];

/** A building's channel is created when its conversations are first listed. */
export async function ensureChannel(
  { db, clock }: ServerContext,
  buildingId: string,
): Promise<void> {
  if (await hasChannel(db, buildingId)) return;
  await db
    .insert(conversations)
    .values({ buildingId, type: 'building', lastMessageAt: clock.now() })
    .onConflictDoNothing();
}

export async function openConversation(
  { db, clock }: ServerContext,
  caller: MemberCaller,
  { buildingId, userId: peerId }: ParsedInput<'openConversation'>,
): Promise<ConversationRecord> {
  if (peerId === caller.userId) {
    throw new ApiError('invalid_input', 'userId: Expected a member other than the caller', {
      fields: { userId: 'invalid' },
    });
  }
  if (!(await isActiveMember(db, { buildingId, userId: peerId }))) {
    throw new ApiError('not_found', `User ${peerId} is not an active member of the building`);
  }

  const [firstUserId, secondUserId] = [caller.userId, peerId].sort();
  const { id } = requireFirstRow(
    await db
      .insert(conversations)
      .values({ buildingId, type: 'direct', firstUserId, secondUserId, lastMessageAt: clock.now() })
      // An update that changes nothing, so that the existing row is returned.
      .onConflictDoUpdate({
        target: [conversations.firstUserId, conversations.secondUserId, conversations.buildingId],
        set: { type: 'direct' },
      })
      .returning(),
  );
  return getConversation(db, caller, id);
}

export async function markConversationRead(
  context: ServerContext,
  caller: MemberCaller,
  { buildingId, conversationId, sequence }: ParsedInput<'markConversationRead'>,
): Promise<void> {
  const { userId } = caller;
  const { lastSequence } = await getConversationRow(context.db, caller, conversationId);
  const readSequence = Math.min(sequence, lastSequence);
  await context.db
    .insert(conversationStates)
    .values({ conversationId, userId, readSequence })
    .onConflictDoUpdate({
      target: STATE_KEY_COLUMNS,
      set: { readSequence },
      setWhere: lt(conversationStates.readSequence, readSequence),
    });
  if (readSequence === lastSequence) await markNotificationsRead(context, userId, conversationId);
  context.publishEvent(targetUsers([userId]), 'conversation:read', {
    buildingId,
    conversationId,
    readSequence,
  });
}

export async function setPeerBlocked(
  { db, publishEvent }: ServerContext,
  caller: MemberCaller,
  { buildingId, conversationId, blocked }: ParsedInput<'setPeerBlocked'>,
): Promise<void> {
  const conversation = await getConversationRow(db, caller, conversationId);
  if (conversation.type !== 'direct') {
    throw new ApiError('not_found', `Conversation ${conversationId} is not a direct conversation`);
  }
  await db
    .insert(conversationStates)
    .values({ conversationId, userId: caller.userId, blocked })
    .onConflictDoUpdate({ target: STATE_KEY_COLUMNS, set: { blocked } });
  publishEvent(targetUsers(listParticipantIds(conversation)), 'conversations:changed', {
    buildingId,
  });
}
