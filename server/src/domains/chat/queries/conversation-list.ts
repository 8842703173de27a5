import type { ConversationRecord } from '@lintel/core/contract/chat';
import type { Page, PageInput } from '@lintel/core/contract/schemas';
import {
  getSendRestriction,
  type SenderState,
  type SendRestriction,
} from '@lintel/core/rules/chat-rules';
import { and, desc, eq, gt, gte, isNull, not, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../../context';
import {
  createPage,
  getPageValues,
  instantCursorSchema,
  matchNextRows,
  type PageValues,
} from '../../../db/pagination';
import { definePreparedQuery, type Placeholders } from '../../../db/prepared-query';
import { users } from '../../accounts/tables';
import { countMembers, type MembershipKey } from '../../members/queries';
import { memberships } from '../../members/tables';
import { chatMutes, conversations, conversationStates, messages } from '../tables';
import { matchVisibleConversations, requireConversation } from './conversations';
import { findMessages } from './messages';

/** Bounds the cost of an unread count, however long the member has been away. */
const UNREAD_WINDOW_SIZE = 200;

const peers = alias(users, 'peers');
const peerMemberships = alias(memberships, 'peer_memberships');
const peerStates = alias(conversationStates, 'peer_states');
const lastMessages = alias(messages, 'last_messages');

const readSequence = sql<number>`coalesce(${conversationStates.readSequence}, 0)`;

interface MemberView
  extends
    SenderState,
    Pick<
      ConversationRecord,
      'id' | 'buildingId' | 'peer' | 'lastMessageAt' | 'readSequence' | 'unreadCount'
    > {
  lastMessageId: string | null;
}

function matchUnreadMessages(userId: Placeholder): SQL | undefined {
  const windowStart = sql`${conversations.lastSequence} - ${UNREAD_WINDOW_SIZE}`;
  return and(
    eq(messages.conversationId, conversations.id),
    // With both bounds the planner expects a narrow range and uses the index.
    gt(messages.sequence, sql`greatest(${readSequence}, ${windowStart})`),
    gte(conversations.lastSequence, messages.sequence),
    gte(messages.sentAt, memberships.joinedAt),
    sql`${messages.senderId} is distinct from ${userId}`,
    not(messages.deleted),
  );
}

interface ViewFilter extends MembershipKey, PageValues {
  conversationId?: string;
}

const memberViewsQuery = definePreparedQuery(
  'list_conversations',
  (db, filter: Placeholders<ViewFilter>) => {
    const { buildingId, userId, conversationId } = filter;
    const { id, firstUserId, secondUserId } = conversations;
    const peerId = sql`case when ${firstUserId} = ${userId} then ${secondUserId} else ${firstUserId} end`;
    return db
      .select({
        id,
        buildingId: conversations.buildingId,
        type: conversations.type,
        peer: { userId: peers.id, displayName: peers.displayName, photoUrl: peers.photoUrl },
        lastMessageAt: conversations.lastMessageAt,
        lastMessageId: lastMessages.id,
        readSequence,
        unreadCount: db.$count(messages, matchUnreadMessages(userId)),
        isMuted: sql<boolean>`${chatMutes.userId} is not null`,
        hasBlockedPeer: sql<boolean>`${conversationStates.blocked} is true`,
        isBlockedByPeer: sql<boolean>`${peerStates.blocked} is true`,
        isPeerActive: sql<boolean>`${peerMemberships.status} is not distinct from 'active'`,
      })
      .from(conversations)
      .innerJoin(
        memberships,
        and(eq(memberships.buildingId, buildingId), eq(memberships.userId, userId)),
      )
      .leftJoin(chatMutes, and(eq(chatMutes.buildingId, buildingId), eq(chatMutes.userId, userId)))
      .leftJoin(
        conversationStates,
        and(eq(conversationStates.conversationId, id), eq(conversationStates.userId, userId)),
      )
      .leftJoin(peers, and(eq(peers.id, peerId), isNull(peers.deletionRequestedAt)))
      .leftJoin(
        peerMemberships,
        and(eq(peerMemberships.buildingId, buildingId), eq(peerMemberships.userId, peers.id)),
      )
      .leftJoin(peerStates, and(eq(peerStates.conversationId, id), eq(peerStates.userId, peers.id)))
      .leftJoin(
        lastMessages,
        and(
          eq(lastMessages.conversationId, id),
          eq(lastMessages.sequence, conversations.lastSequence),
        ),
      )
      .where(
        and(
          matchVisibleConversations(filter),
          conversationId && eq(id, conversationId),
          matchNextRows([conversations.lastMessageAt, id], 'descending', filter),
        ),
      )
      .orderBy(desc(conversations.lastMessageAt), desc(id))
      .limit(filter.rowLimit);
  },
);

function loadMemberView(
  db: Database,
  { buildingId, userId }: MembershipKey,
  conversationId: string,
): Promise<MemberView[]> {
  return memberViewsQuery(db, { buildingId, userId, conversationId, rowLimit: 1 });
}

async function serializeViews(
  db: Database,
  { buildingId, userId }: MembershipKey,
  views: MemberView[],
): Promise<ConversationRecord[]> {
  const lastMessageIds = views.flatMap((view) => view.lastMessageId ?? []);
  const messageById = await findMessages(db, lastMessageIds);
  const { active: activeMemberCount } = await countMembers(db, buildingId);

  return views.map((view) => {
    const participantIds = view.peer ? [userId, view.peer.userId].sort() : [userId];
    return {
      id: view.id,
      buildingId,
      type: view.type,
      memberIds: view.type === 'direct' ? participantIds : [],
      memberCount: view.type === 'direct' ? participantIds.length : activeMemberCount,
      peer: view.peer,
      lastMessageAt: view.lastMessageAt,
      lastMessage: messageById.get(view.lastMessageId ?? '') ?? null,
      readSequence: view.readSequence,
      unreadCount: view.unreadCount,
      sendRestriction: getSendRestriction(view),
    };
  });
}

export async function listConversations(
  db: Database,
  member: MembershipKey,
  { cursor, limit }: PageInput,
): Promise<Page<ConversationRecord>> {
  const { buildingId, userId } = member;
  const page = getPageValues({ cursor, limit }, instantCursorSchema);
  const views = await memberViewsQuery(db, { buildingId, userId, ...page });
  const records = await serializeViews(db, member, views);
  return createPage(records, limit, (record) => [record.lastMessageAt, record.id]);
}

export async function getConversation(
  db: Database,
  member: MembershipKey,
  conversationId: string,
): Promise<ConversationRecord> {
  const views = await loadMemberView(db, member, conversationId);
  return requireConversation(await serializeViews(db, member, views), conversationId);
}

export async function findSendRestriction(
  db: Database,
  member: MembershipKey,
  conversationId: string,
): Promise<SendRestriction | null> {
  const views = await loadMemberView(db, member, conversationId);
  return getSendRestriction(requireConversation(views, conversationId));
}
