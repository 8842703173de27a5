import { randomUUID } from 'node:crypto';
import type { RequestInput } from '@lintel/core/contract/api';
import type { ConversationScope, Message } from '@lintel/core/contract/chat';
import { ApiError } from '@lintel/core/contract/errors';
import type { SocketTransport } from '@lintel/app/src/ports';
import type { ApiClient } from './api-client';

type MessageFields = Partial<RequestInput<'message:send'>>;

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

/** Sends one message over a socket of its own. Returns the message or throws `ApiError`. */
export async function sendOverTransport(
  transport: SocketTransport,
  user: Pick<ApiClient, 'tokens'>,
  { conversationId }: ConversationScope,
  fields: MessageFields = { text: 'Hello' },
) {
  let connection!: ReturnType<SocketTransport['open']>;
  try {
    await new Promise<void>((resolve, reject) => {
      connection = transport.open(async () => user.tokens.accessToken, {
        onConnect: resolve,
        onDisconnect: (reason) => reject(new Error(`The socket connection was ${reason}`)),
        onEvent: () => {},
      });
    });
    const input = { id: randomUUID(), conversationId, ...fields };
    const result = (await connection.emit('message:send', input)) as Message | ApiError;
    if ('code' in result) throw new ApiError(result.code, result.message);
    return result;
  } finally {
    connection.close();
  }
}
