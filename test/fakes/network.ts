import type { Ports } from '@lintel/app/src/ports';
import type { EndpointName, SocketCommandName } from '@lintel/core/contract/api';
import { AxiosError } from 'axios';
import type { FakeBackend } from './backend';
import { parseRequest } from './http-adapter';
import { createSocketEmitter } from './socket-emitter';

type CallName = EndpointName | SocketCommandName;

/** Stands between app and backend. `forward` passes the call on and resolves with the response. */
type Interceptor = (forward: () => Promise<unknown>) => Promise<unknown>;

/** One device's connection to `backend`: it records calls, and can fail or go offline. */
export function createFakeNetwork(backend: FakeBackend) {
  const socketEmitter = createSocketEmitter(backend.context);
  const calls: { name: string; input: unknown }[] = [];
  const interceptors = new Map<string, Interceptor>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  async function sendCall<Response>(
    name: string,
    input: unknown,
    forward: () => Promise<Response>,
  ) {
    calls.push({ name, input });
    if (!isOnline) return dropRequest();
    const interceptor = interceptors.get(name);
    return interceptor ? (interceptor(forward) as Promise<Response>) : forward();
  }

  const ports: Pick<Ports, 'httpAdapter' | 'socketTransport' | 'watchNetwork'> = {
    httpAdapter: (config) => {
      const { name, rawInput } = parseRequest(config);
      return sendCall(name, rawInput, () => backend.axiosConfig.adapter(config));
    },
    socketTransport: {
      open: (getAccessToken, listener) => {
        const connection = socketEmitter.transport.open(getAccessToken, listener);
        return {
          ...connection,
          emit: (name, payload) => sendCall(name, payload, () => connection.emit(name, payload)),
        };
      },
    },
    watchNetwork: (listener) => {
      listener(isOnline);
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
  };

  return {
    ports,
    setOnline: (value: boolean) => {
      isOnline = value;
      socketEmitter.setReachable(value);
      for (const listener of networkListeners) listener(value);
    },
    /** Cuts or restores the socket alone, so that the app misses events while HTTP works. */
    setSocketReachable: socketEmitter.setReachable,
    /** Routes every call of `name` through `interceptor` until the returned function is called. */
    interceptCalls: (name: CallName, interceptor: Interceptor) => {
      interceptors.set(name, interceptor);
      return () => void interceptors.delete(name);
    },
    /** The input of every call of `name` that the app has attempted. */
    listCalls: (name: CallName) =>
      calls.filter((call) => call.name === name).map((call) => call.input),
  };
}

/** An interceptor: the backend never receives the call. */
export async function dropRequest(): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** An interceptor: the backend handles the call, but the app gets no response. */
export const dropResponse: Interceptor = (forward) => forward().then(dropRequest, dropRequest);

/** An interceptor for HTTP: answers with the error `status` without asking the backend. */
export function respondWithStatus(status: number, data: unknown): Interceptor {
  return async () => {
    throw Object.assign(new AxiosError(`Request failed with status code ${status}`), {
      response: { status, data },
    });
  };
}

/** The backend handles the call at once, but the app gets the response after `releaseResponse`. */
export function createResponseDelay() {
  let releaseResponse!: () => void;
  const released = new Promise<void>((resolve) => (releaseResponse = resolve));
  const delayResponse: Interceptor = (forward) => forward().finally(() => released);
  return { delayResponse, releaseResponse };
}
