import type { SocketListener, SocketTransport } from '@lintel/app/src/ports';
import { ApiError } from '@lintel/core/contract/errors';
import { defineState, type Audience, type FakeContext } from './context';
import { findMembership } from './domains/memberships';
import { findSession } from './domains/sessions';
import { executeCall } from './execute-call';

interface ConnectedSocket {
  accessToken: string | undefined;
  subscribedBuildingIds: Set<string>;
  transport: SocketTransport;
}

const getSockets = defineState(() => new Map<SocketListener, ConnectedSocket>());

function disconnectSocket(
  context: FakeContext,
  listener: SocketListener,
  reason: 'rejected' | 'lost',
) {
  getSockets(context).delete(listener);
  listener.onDisconnect(reason);
}

function isInAudience(
  context: FakeContext,
  audience: Audience,
  socket: ConnectedSocket,
  userId: string,
) {
  if ('userIds' in audience) return audience.userIds.includes(userId);
  const { buildingId, managersOnly } = audience;
  const membership = findMembership(context, { buildingId, userId });
  return (
    socket.subscribedBuildingIds.has(buildingId) &&
    membership?.status === 'active' &&
    (!managersOnly || membership.role === 'manager')
  );
}

/** Also closes the sockets whose session has ended, as the server does. */
export function deliverEvent(
  context: FakeContext,
  audience: Audience,
  name: string,
  payloadJson: string,
) {
  for (const [listener, socket] of [...getSockets(context)]) {
    const session = findSession(context, socket.accessToken);
    if (!session) disconnectSocket(context, listener, 'rejected');
    else if (isInAudience(context, audience, socket, session.userId)) {
      listener.onEvent(name, JSON.parse(payloadJson));
    }
  }
}

/** An in-process `SocketTransport`. It does not retry: the client reconnects once it is online. */
export function createSocketEmitter(context: FakeContext) {
  const sockets = getSockets(context);
  let isReachable = true;

  const transport: SocketTransport = {
    open: (getAccessToken, listener) => {
      let isClosed = false;

      async function connectSocket() {
        if (!isReachable || sockets.has(listener)) return;
        const accessToken = await getAccessToken();
        if (isClosed || !isReachable || sockets.has(listener)) return;
        if (!findSession(context, accessToken)) return listener.onDisconnect('rejected');
        sockets.set(listener, { accessToken, subscribedBuildingIds: new Set(), transport });
        listener.onConnect();
      }

      async function emitCommand(name: string, payload: unknown) {
        const socket = sockets.get(listener);
        if (!socket) throw new Error(`${name} was emitted on a disconnected socket`);
        const { accessToken, subscribedBuildingIds } = socket;
        const socketContext = { ...context, subscribedBuildingIds };
        const rawInput = JSON.parse(JSON.stringify(payload));
        return executeCall(socketContext, { name, accessToken, rawInput }).catch((error) => {
          if (error instanceof ApiError) return error.toJSON();
          throw error;
        });
      }

      void connectSocket();
      return {
        connect: connectSocket,
        emit: emitCommand,
        close: () => {
          isClosed = true;
          sockets.delete(listener);
        },
      };
    },
  };

  function setReachable(value: boolean) {
    isReachable = value;
    if (isReachable) return;
    for (const [listener, socket] of [...sockets]) {
      if (socket.transport === transport) disconnectSocket(context, listener, 'lost');
    }
  }

  return { transport, setReachable };
}
