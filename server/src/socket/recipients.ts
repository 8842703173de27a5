import type { Database } from '../context';
import { findSessionRoles } from '../domains/members/queries';
import type { Audience } from './audience';
import type { ClientSocket, SocketServer } from './types';

function listLocalSockets(io: SocketServer, rooms: string[]): ClientSocket[] {
  const socketIds = new Set(
    rooms.flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]),
  );
  return [...socketIds].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

/**
 * Returns the ids of this process's sockets that may receive an event for `audience`, and closes
 * those whose session has ended. The database decides, not room membership, because the event
 * that announced a removal can have been lost.
 */
export async function findRecipients(
  io: SocketServer,
  db: Database,
  { rooms, membership }: Audience,
): Promise<string[]> {
  const sockets = listLocalSockets(io, rooms);
  if (sockets.length === 0) return [];

  const sessionIds = sockets.map((socket) => socket.data.sessionId);
  const roleBySessionId = await findSessionRoles(db, sessionIds, membership?.buildingId ?? null);

  const recipientIds: string[] = [];
  for (const socket of sockets) {
    const role = roleBySessionId.get(socket.data.sessionId);
    const hasRequiredRole = membership?.managersOnly ? role === 'manager' : role !== null;
    if (role === undefined) socket.disconnect(true);
    else if (!membership || hasRequiredRole) recipientIds.push(socket.id);
  }
  return recipientIds;
}
