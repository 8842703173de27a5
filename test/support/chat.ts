import type { ConversationScope } from '@lintel/core/contract/chat';
import type { ApiClient } from './api-client';

export async function getChannelScope(user: ApiClient, buildingId: string) {
  const { items } = await user.call('listConversations', { buildingId });
  return { buildingId, conversationId: items.find(({ type }) => type === 'building')!.id };
}

export async function openDirectScope(user: ApiClient, buildingId: string, peer: { id: string }) {
  const { id } = await user.call('openConversation', { buildingId, userId: peer.id });
  return { buildingId, conversationId: id };
}

export async function getListedConversation(user: ApiClient, scope: ConversationScope) {
  const { items } = await user.call('listConversations', { buildingId: scope.buildingId });
  return items.find(({ id }) => id === scope.conversationId);
}

/** Oldest first. */
export async function listMessageTexts(user: ApiClient, scope: ConversationScope) {
  const { items } = await user.call('listMessages', { ...scope, limit: 1000 });
  return items.map(({ text }) => text).reverse();
}
