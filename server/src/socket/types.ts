import type { UserCaller } from '@lintel/core/contract/handlers';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { ServerContext } from '../context';

interface SocketData extends UserCaller {
  accessToken: string;
  expiresAt: Date;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

/** The context of a socket command's handler. */
export interface SocketContext extends ServerContext {
  socket: ClientSocket;
}
