import { randomUUID } from 'node:crypto';
import {
  socketCommands,
  type SocketCommandName,
  type SocketCommands,
} from '@lintel/core/contract/api';
import type { Procedure } from '@lintel/core/contract/endpoint';
import { ApiError, parseInput, type ErrorBody } from '@lintel/core/contract/errors';
import type { Handlers } from '@lintel/core/contract/handlers';
import { secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { authenticateToken, authorizeCall, parseBearerToken } from '../access';
import type { ServerContext } from '../context';
import { estimateMemoryBytes } from '../memory-estimate';
import { createServerError } from '../outage';
import { consumeProcessRateLimit, type RateLimit } from '../rate-limits/counters';
import { getUserRoom } from './audience';
import { createCommandQueue } from './command-queue';
import type { ClientSocket, SocketContext, SocketServer } from './types';

type UntypedHandler = (
  context: SocketContext,
  caller: unknown,
  input: unknown,
) => Promise<object | undefined>;

const payloadSchema = z.looseObject({});

const MAX_SOCKETS_PER_USER = 100;

const PACKETS_PER_CONNECTION: RateLimit = {
  name: 'socket_packets',
  maxAttempts: 6000,
  windowSeconds: secondsInMinute,
};

function createErrorBody({ logger }: ServerContext, error: unknown): ErrorBody {
  if (error instanceof ApiError) return error.toJSON();
  logger.error({ error }, 'Socket call failed');
  return createServerError(error).toJSON();
}

/** Counts below Socket.IO, so that handshakes and unknown events count too. */
function limitPacketRate({ clock }: ServerContext, connection: ClientSocket['conn']): void {
  const connectionId = randomUUID();
  connection.on('message', () => {
    try {
      consumeProcessRateLimit(clock, PACKETS_PER_CONNECTION, connectionId);
    } catch {
      connection.close();
    }
  });
}

async function authenticateSocket(context: ServerContext, socket: ClientSocket): Promise<void> {
  const { auth, headers } = socket.handshake;
  const accessToken =
    typeof auth.token === 'string' ? auth.token : (parseBearerToken(headers.authorization) ?? '');
  const { userId, sessionId, expiresAt } = await authenticateToken(context, accessToken);
  const socketCount = socket.nsp.adapter.rooms.get(getUserRoom(userId))?.size ?? 0;
  if (socketCount >= MAX_SOCKETS_PER_USER) {
    throw new ApiError('try_later', `The user has ${MAX_SOCKETS_PER_USER} open sockets`);
  }
  socket.data = { userId, sessionId, expiresAt: new Date(expiresAt), accessToken };
}

async function executeCommand(
  context: SocketContext,
  command: Procedure,
  handler: UntypedHandler,
  payload: unknown,
): Promise<object> {
  try {
    const rawInput = parseInput(payloadSchema, payload);
    const caller = await authorizeCall(context, command, context.socket.data.accessToken, rawInput);
    return (await handler(context, caller, parseInput(command.input, rawInput))) ?? {};
  } catch (error) {
    return createErrorBody(context, error);
  }
}

/** Authenticates each connection and routes its commands to `handlers`. */
export function acceptConnections(
  io: SocketServer,
  context: ServerContext,
  handlers: Handlers<SocketContext, SocketCommands>,
): void {
  io.engine.on('connection', (connection: ClientSocket['conn']) =>
    limitPacketRate(context, connection),
  );

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const data = createErrorBody(context, error);
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    void socket.join(getUserRoom(socket.data.userId));

    // A connection lasts as long as its access token; the client reconnects with the next one.
    const remainingMs = socket.data.expiresAt.getTime() - context.clock.now().getTime();
    const expiryTimer = setTimeout(() => socket.disconnect(true), remainingMs);
    socket.on('disconnect', () => clearTimeout(expiryTimer));

    const enqueueCommand = createCommandQueue(socket.data.userId);
    for (const [name, command] of Object.entries<Procedure>(socketCommands)) {
      const handler = handlers[name as SocketCommandName] as UntypedHandler;
      socket.on(name, async (...eventArguments: unknown[]) => {
        // The callback comes last, however many payloads the client sent.
        const [payload] = eventArguments;
        const acknowledge = eventArguments.at(-1);
        const result = await enqueueCommand(estimateMemoryBytes(eventArguments), () =>
          executeCommand({ ...context, socket }, command, handler, payload),
        );
        if (typeof acknowledge === 'function') acknowledge(result);
      });
    }
  });
}
