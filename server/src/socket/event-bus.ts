import type { Logger } from 'pino';
import type { Database, PublishEvent } from '../context';
import { loadPayloads, type EventEnvelope } from './event-payloads';
import { findRecipients } from './recipients';
import type { SocketServer } from './types';

interface EventBus {
  publishEvent: PublishEvent;
  /** Resolves when the events received so far have been delivered. */
  drainEvents(): Promise<void>;
}

const RELAY_EVENT = 'relay';

/**
 * Relays each event to all server processes, and delivers it to this process's sockets in order.
 * Events that arrive during a delivery form the next batch, so a burst shares its queries. Those
 * start after the batch's last event arrived, and so see every removal that preceded it.
 */
export function createEventBus(io: SocketServer, db: Database, logger: Logger): EventBus {
  const pendingEvents: EventEnvelope[] = [];
  let lastDelivery = Promise.resolve();

  async function deliverPendingEvents(): Promise<void> {
    const events = await loadPayloads(db, pendingEvents.splice(0));
    const audiences = events.map(({ audience }) => audience);
    const socketIdsByAudience = await findRecipients(io, db, audiences);
    for (const { audience, name, payload } of events) {
      const socketIds = socketIdsByAudience.get(audience) ?? [];
      // An empty list would address every socket.
      if (socketIds.length > 0) io.local.to(socketIds).emit(name, payload);
    }
  }

  function enqueueDelivery(envelope: EventEnvelope): void {
    const isBatchScheduled = pendingEvents.length > 0;
    pendingEvents.push(envelope);
    if (isBatchScheduled) return;
    lastDelivery = lastDelivery
      .then(deliverPendingEvents)
      .catch((error: unknown) => logger.error({ error }, 'Event delivery failed'));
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
