import { createAdjustableClock } from '@lintel/dev/server/adjustable-clock';
import type { FakeContext } from './context';
import { readCode } from './domains/verification-codes';
import { createHttpAdapter } from './http-adapter';
import { createSocketEmitter, deliverEvent } from './socket-emitter';

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** An empty in-memory API. Its clock follows `Date`, and so Jest's fake timers, until it is set. */
export function createFakeBackend() {
  const clock = createAdjustableClock();
  const context: FakeContext = {
    clock,
    states: new Map(),
    publishEvent: (audience, name, payload) => {
      const payloadJson = JSON.stringify(payload);
      // As on the server, an event goes out after the change that caused it is complete.
      setTimeout(() => deliverEvent(context, audience, name, payloadJson));
    },
  };
  return {
    context,
    clock,
    axiosConfig: { adapter: createHttpAdapter(context) },
    socketTransport: createSocketEmitter(context).transport,
    mailbox: { readCode: async (to: string, subject: RegExp) => readCode(context, to, subject) },
  };
}
