import { createSocketTransport } from '@lintel/app/src/adapters/socket-io';
import type { RequestInput } from '@lintel/core/contract/api';
import type { ConversationScope } from '@lintel/core/contract/chat';
import type { ApiClient } from './api-client';
import { getChannelScope, openDirectScope, sendOverTransport } from './chat';
import { insertTestMember, insertTestUser } from './stored-users';
import type { TestServer } from './test-server';
import { DEFAULT_TIME_ZONE } from './time';

export function sendMessage(
  server: { url: string },
  user: Pick<ApiClient, 'tokens'>,
  scope: ConversationScope,
  fields?: Partial<RequestInput<'message:send'>>,
) {
  return sendOverTransport(createSocketTransport(server.url), user, scope, fields);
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
