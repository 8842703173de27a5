import { randomUUID } from 'node:crypto';
import type { RequestInput } from '@lintel/core/contract/api';
import type { ConversationScope, Message } from '@lintel/core/contract/chat';
import { ApiError } from '@lintel/core/contract/errors';
import { io } from 'socket.io-client';
import type { ApiClient, Backend } from './api-client';
import { getChannelScope, openDirectScope } from './chat';
import { insertTestMember, insertTestUser } from './stored-users';
import type { TestServer } from './test-server';
import { DEFAULT_TIME_ZONE } from './time';

const ACK_TIMEOUT_MS = 15_000;

/** Sends one message over a socket of its own. Returns the message or throws `ApiError`. */
export async function sendMessage(
  server: Backend & { url: string },
  user: Pick<ApiClient, 'tokens'>,
  { conversationId }: ConversationScope,
  fields: Partial<RequestInput<'message:send'>> = { text: 'Hello' },
): Promise<Message> {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    auth: { token: user.tokens.accessToken },
    ca: server.axiosConfig.httpsAgent?.options.ca,
  });
  const result = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck('message:send', { id: randomUUID(), conversationId, ...fields })
    .finally(() => socket.disconnect());
  if (result.code) throw new ApiError(result.code, result.message);
  return result;
}

/** A building with its channel, and a direct conversation between two of its three employees. */
export async function createChat(server: TestServer) {
  const manager = await insertTestUser(server, 'Tomas Okafor');
  const { id: buildingId } = await manager.call('createBuilding', {
    name: 'Alder House',
    addressLabel: '12 Quay Street',
    timezone: DEFAULT_TIME_ZONE,
  });
  const mira = await insertTestMember(server, buildingId, { displayName: 'Mira Holt' });
  const ines = await insertTestMember(server, buildingId, { displayName: 'Inês Carvalho' });
  const ravi = await insertTestMember(server, buildingId, { displayName: 'Ravi Menon' });
  const channel = await getChannelScope(mira, buildingId);
  const direct = await openDirectScope(mira, buildingId, ines);
  return { buildingId, manager, mira, ines, ravi, channel, direct };
}
