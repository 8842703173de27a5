import type { Role } from '@lintel/core/contract/members';
import type { Database } from '../context';
import { findSessionRoles } from '../domains/members/queries';
import type { Audience } from './audience';
import type { ClientSocket, SocketServer } from './types';

function listLocalSockets(io: SocketServer, rooms: Iterable<string>): ClientSocket[] {
  const socketIds = new Set(
    [...rooms].flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]),
  );
  return [...socketIds].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

function hasRequiredRole({ membership }: Audience, roleByBuildingId: Map<string, Role>): boolean {
  if (!membership) return true;
  const role = roleByBuildingId.get(membership.buildingId);
  return membership.managersOnly ? role === 'manager' : role !== undefined;
}

/**
 * Returns, for each audience, the ids of this process's sockets that may receive its event, and
 * closes those whose session has ended. One query covers all audiences. The database decides, not
 * room membership, because the event that announced a removal can have been lost.
 */
export async function findRecipients(
  io: SocketServer,
  db: Database,
  audiences: Audience[],
): Promise<Map<Audience, string[]>> {
  const sockets = listLocalSockets(io, new Set(audiences.flatMap(({ rooms }) => rooms)));
  if (sockets.length === 0) return new Map();

  const sessionIds = new Set(sockets.map((socket) => socket.data.sessionId));
  const buildingIds = new Set(audiences.flatMap(({ membership }) => membership?.buildingId ?? []));
  const rolesBySessionId = await findSessionRoles(db, [...sessionIds], [...buildingIds]);

  for (const socket of sockets) {
    if (!rolesBySessionId.has(socket.data.sessionId)) socket.disconnect(true);
  }

  function listRecipientIds(audience: Audience): string[] {
    return listLocalSockets(io, audience.rooms)
      .filter((socket) => {
        const roleByBuildingId = rolesBySessionId.get(socket.data.sessionId);
        return roleByBuildingId && hasRequiredRole(audience, roleByBuildingId);
      })
      .map((socket) => socket.id);
  }

  return new Map(audiences.map((audience) => [audience, listRecipientIds(audience)]));
}
