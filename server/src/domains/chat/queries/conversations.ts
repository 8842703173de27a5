import { ApiError } from '@lintel/core/contract/errors';
import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../../context';
import { definePreparedQuery, type Bindable, type Placeholders } from '../../../db/prepared-query';
import type { MembershipKey } from '../../members/queries';
import { conversations, type ConversationRow } from '../tables';

// A literal, because a parameter would not match the partial index.
export const isChannel = sql`${conversations.type} = 'building'`;

/** The channel and the member's own direct conversations. Managers get no more than that. */
export function matchVisibleConversations({
  buildingId,
  userId,
}: Bindable<MembershipKey>): SQL | undefined {
  return and(eq(conversations.buildingId, buildingId), matchParticipant(userId));
}

export function matchParticipant(userId: string | SQLWrapper): SQL | undefined {
  return or(
    isChannel,
    eq(conversations.firstUserId, userId),
    eq(conversations.secondUserId, userId),
  );
}

/** A conversation of other people is reported like one that does not exist. */
export function requireConversation<Row>([row]: Row[], conversationId: string): Row {
  if (!row) throw new ApiError('not_found', `The caller has no conversation ${conversationId}`);
  return row;
}

const channelQuery = definePreparedQuery(
  'find_channel',
  (db, { buildingId }: Placeholders<{ buildingId: string }>) =>
    db
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(eq(conversations.buildingId, buildingId), isChannel)),
);

export async function hasChannel(db: Database, buildingId: string): Promise<boolean> {
  return (await channelQuery(db, { buildingId })).length > 0;
}

const conversationQuery = definePreparedQuery(
  'get_conversation',
  (db, values: Placeholders<MembershipKey & { conversationId: string }>) =>
    db
      .select()
      .from(conversations)
      .where(and(eq(conversations.id, values.conversationId), matchVisibleConversations(values))),
);

export async function getConversationRow(
  db: Database,
  { buildingId, userId }: MembershipKey,
  conversationId: string,
): Promise<ConversationRow> {
  const rows = await conversationQuery(db, { buildingId, userId, conversationId });
  return requireConversation(rows, conversationId);
}

/** The members of a direct conversation who have not been erased. */
export function listParticipantIds({ firstUserId, secondUserId }: ConversationRow): string[] {
  return [firstUserId, secondUserId].filter((userId) => userId !== null);
}
