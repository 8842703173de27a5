import type {
  RequestInput,
  ResponseBody,
  SocketCommandName,
  SocketEventName,
  SocketEvents,
} from '@lintel/core/contract/api';
import { create } from 'zustand';
import { getPorts, type SocketConnection, type Unsubscribe } from '../../ports';
import { ConnectionError, reportUnexpectedError } from '../../utils/errors';
import { getAccessToken } from './access-token';
import { parseErrorBody } from './http';
import { watchResume } from './watch-resume';

export type EventHandlers = {
  [Name in SocketEventName]?: (payload: SocketEvents[Name]) => unknown;
};

const RETRY_DELAY_STEP_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export const useSocketStore = create(() => ({ isConnected: false }));

let connection: SocketConnection | undefined;

function dispatchEvent(handlerGroups: EventHandlers[], name: string, payload: unknown): void {
  for (const handlers of handlerGroups) {
    const handler = handlers[name as SocketEventName] as
      ((payload: unknown) => unknown) | undefined;
    Promise.resolve(payload).then(handler).catch(reportUnexpectedError);
  }
}

/** Keeps a socket connected for the signed-in user until the returned function is called. */
export function openSocket(handlerGroups: EventHandlers[]): Unsubscribe {
  let lastToken: string | undefined;
  let rejectedToken: string | undefined;
  let retryDelayMs = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // After a rejection this refreshes, which signs the user out if their session has ended.
  async function getHandshakeToken(): Promise<string | undefined> {
    try {
      lastToken = await getAccessToken(rejectedToken);
    } catch (error) {
      reportUnexpectedError(error);
    }
    return lastToken;
  }

  const socket = getPorts().socketTransport.open(getHandshakeToken, {
    onConnect: () => {
      retryDelayMs = 0;
      useSocketStore.setState({ isConnected: true });
    },
    onDisconnect: (reason) => {
      useSocketStore.setState({ isConnected: false });
      if (reason === 'lost') return;
      rejectedToken = lastToken;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2 + RETRY_DELAY_STEP_MS, MAX_RETRY_DELAY_MS);
    },
    onEvent: (name, payload) => dispatchEvent(handlerGroups, name, payload),
  });
  connection = socket;

  const stopWatchingResume = watchResume(() => socket.connect());

  return () => {
    stopWatchingResume();
    clearTimeout(retryTimer);
    socket.close();
    connection = undefined;
    useSocketStore.setState({ isConnected: false });
  };
}

/** Sends a socket command of the contract. Rejects with `ApiError` or `ConnectionError`. */
export async function sendCommand<Name extends SocketCommandName>(
  name: Name,
  input: RequestInput<Name>,
): Promise<ResponseBody<Name>> {
  if (!connection || !useSocketStore.getState().isConnected) {
    throw new ConnectionError(`${name} was not sent: the socket is not connected`);
  }
  const acknowledgement = await connection.emit(name, input).catch((cause: unknown) => {
    throw new ConnectionError(`${name} was not acknowledged`, { cause });
  });
  const error = parseErrorBody(acknowledgement);
  if (error) throw error;
  return acknowledgement as ResponseBody<Name>;
}
