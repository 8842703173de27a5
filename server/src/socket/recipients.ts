import type { Role } from '@lintel/core/contract/members';
import type { Database } from '../context';
import type { Audience } from './audience';
import { findManagerIds, findSessionRoles } from './recipient-queries';
import type { ClientSocket, SocketServer } from './types';

function listLocalSockets(io: SocketServer, audiences: Audience[]): ClientSocket[] {
  const rooms = new Set(audiences.flatMap((audience) => audience.rooms));
  const socketIds = new Set(
    [...rooms].flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]),
  );
  return [...socketIds].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

function listBuildingIds(audiences: Audience[]): string[] {
  return [...new Set(audiences.flatMap(({ membership }) => membership?.buildingId ?? []))];
}

/** The sockets in the audiences' rooms, without those of employees where only managers may listen. */
async function listCandidateSockets(
  io: SocketServer,
  db: Database,
  audiences: Audience[],
): Promise<ClientSocket[]> {
  const managerAudiences = audiences.filter(({ membership }) => membership?.managersOnly);
  const otherAudiences = audiences.filter(({ membership }) => !membership?.managersOnly);
  const subscribers = listLocalSockets(io, managerAudiences);
  if (subscribers.length === 0) return listLocalSockets(io, otherAudiences);

  const managerIds = await findManagerIds(db, listBuildingIds(managerAudiences));
  return [
    ...subscribers.filter((socket) => managerIds.has(socket.data.userId)),
    ...listLocalSockets(io, otherAudiences),
  ];
}

function hasRequiredRole({ membership }: Audience, roleByBuildingId: Map<string, Role>): boolean {
  if (!membership) return true;
  const role = roleByBuildingId.get(membership.buildingId);
  return membership.managersOnly ? role === 'manager' : role !== undefined;
}

/**
 * Returns, for each audience, the ids of this process's sockets that may receive its event, and
 * closes those whose session has ended. The audiences share their queries. The database decides,
 * not room membership, because the event that announced a removal can have been lost.
 */
export async function findRecipients(
  io: SocketServer,
  db: Database,
  audiences: Audience[],
): Promise<Map<Audience, string[]>> {
  const sockets = await listCandidateSockets(io, db, audiences);
  if (sockets.length === 0) return new Map();

  const sessionIds = new Set(sockets.map((socket) => socket.data.sessionId));
  const rolesBySessionId = await findSessionRoles(db, [...sessionIds], listBuildingIds(audiences));

  for (const socket of sockets) {
    if (!rolesBySessionId.has(socket.data.sessionId)) socket.disconnect(true);
  }

  function listRecipientIds(audience: Audience): string[] {
    return listLocalSockets(io, [audience])
      .filter((socket) => {
        const roleByBuildingId = rolesBySessionId.get(socket.data.sessionId);
        return roleByBuildingId && hasRequiredRole(audience, roleByBuildingId);
      })
      .map((socket) => socket.id);
  }

  return new Map(audiences.map((audience) => [audience, listRecipientIds(audience)]));
}
