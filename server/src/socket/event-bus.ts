import type { SocketEventName } from '@lintel/core/contract/api';
import type { Logger } from 'pino';
import type { Database, PublishEvent } from '../context';
import type { Audience } from './audience';
import { findRecipients } from './recipients';
import type { SocketServer } from './types';

interface EventEnvelope {
  audience: Audience;
  name: SocketEventName;
  payload: object;
}

interface EventBus {
  publishEvent: PublishEvent;
  /** Resolves when the events received so far have been delivered. */
  drainEvents(): Promise<void>;
}

const RELAY_EVENT = 'relay';

/** Relays each event to all server processes, and delivers it to this process's sockets in order. */
export function createEventBus(io: SocketServer, db: Database, logger: Logger): EventBus {
  let lastDelivery = Promise.resolve();

  async function deliverEvent({ audience, name, payload }: EventEnvelope): Promise<void> {
    const socketIds = await findRecipients(io, db, audience);
    // An empty list would address every socket.
    if (socketIds.length > 0) io.local.to(socketIds).emit(name, payload);
  }

  function enqueueDelivery(envelope: EventEnvelope): void {
    lastDelivery = lastDelivery
      .then(() => deliverEvent(envelope))
      .catch((error: unknown) =>
        logger.error({ error, event: envelope.name }, 'Event delivery failed'),
      );
  }

  io.on(RELAY_EVENT, enqueueDelivery);

  return {
    publishEvent: (audience, name, payload) => {
      io.serverSideEmit(RELAY_EVENT, { audience, name, payload });
      enqueueDelivery({ audience, name, payload });
    },
    drainEvents: () => lastDelivery,
  };
}
