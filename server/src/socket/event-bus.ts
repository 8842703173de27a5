import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database, PublishEvent } from '../context';
import { loadPayloads, type EventEnvelope } from './event-payloads';
import { findRecipients } from './recipients';
import { startRelay } from './relay';
import type { SocketServer } from './types';

interface EventBus {
  publishEvent: PublishEvent;
  /** Resolves when the events received so far have been relayed and delivered. */
  stop(): Promise<void>;
}

/**
 * Relays each event to all server processes, and delivers it to this process's sockets in order.
 * Events that arrive during a delivery form the next batch, so a burst shares its queries. Those
 * start after the batch's last event arrived, and so see every removal that preceded it.
 */
export async function createEventBus(
  io: SocketServer,
  db: Database,
  relayPool: Pool,
  logger: Logger,
): Promise<EventBus> {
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

  /** Clients reconnect by themselves when the transport closes, and then reload their data. */
  function reconnectClients(error?: unknown): void {
    logger.warn({ error }, 'Events were lost');
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  function enqueueDelivery(envelope: EventEnvelope): void {
    const isBatchScheduled = pendingEvents.length > 0;
    pendingEvents.push(envelope);
    if (isBatchScheduled) return;
    lastDelivery = lastDelivery.then(deliverPendingEvents).catch(reconnectClients);
  }

  const relay = await startRelay(relayPool, logger, {
    onEvent: enqueueDelivery,
    onGap: reconnectClients,
  });

  return {
    publishEvent: (audience, name, payload) => {
      relay.sendEvent({ audience, name, payload });
      enqueueDelivery({ audience, name, payload });
    },
    stop: async () => {
      await relay.stop();
      await lastDelivery;
    },
  };
}
