import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { listenToChannel, notifyChannel } from '../db/channel';
import { startInterval } from '../interval';
import type { EventEnvelope } from './event-payloads';
import { createGapDetector, type RelayHeader } from './gap-detector';

/** One connection listens and one publishes. */
export const RELAY_POOL_SIZE = 2;

const CHANNEL = 'lintel_events';
const HEARTBEAT_INTERVAL_MS = 1000;
/** Under load, the events of this interval share one NOTIFY. */
const MIN_SEND_INTERVAL_MS = 10;

interface RelayMessage extends RelayHeader {
  events: EventEnvelope[];
}

interface RelayCallbacks {
  onEvent(envelope: EventEnvelope): void;
  /** Events of another process were lost, or may have been. */
  onGap(): void;
}

interface Relay {
  sendEvent(envelope: EventEnvelope): void;
  /** Resolves when the pending events have been sent. */
  stop(): Promise<void>;
}

/**
 * Exchanges events with the other server processes. Socket.IO's PostgreSQL adapter does not serve
 * here: it reports no lost events, and a lost connection can leave it unable to publish.
 */
export async function startRelay(
  pool: Pool,
  logger: Logger,
  { onEvent, onGap }: RelayCallbacks,
): Promise<Relay> {
  const processId = randomUUID();
  const gapDetector = createGapDetector(onGap);
  const pendingEvents: EventEnvelope[] = [];
  let eventOffset = 0;
  let lastSend = Promise.resolve();
  let listeningClient: PoolClient | undefined;

  const logError = (error: unknown): void => logger.warn({ error }, 'Event relay failed');

  function receiveMessage(text: string): void {
    // A process also receives its own messages.
    if (text.includes(processId)) return;
    const { events, ...header } = JSON.parse(text) as RelayMessage;
    gapDetector.recordMessage(header, events.length);
    for (const envelope of events) onEvent(envelope);
  }

  async function startListening(): Promise<void> {
    const client = await pool.connect();
    gapDetector.clearPeers();
    await listenToChannel(client, CHANNEL, receiveMessage).catch((error: unknown) => {
      client.release(true);
      throw error;
    });
    listeningClient = client.once('end', stopListening);
  }

  function stopListening(): void {
    listeningClient?.release(true);
    listeningClient = undefined;
  }

  /** The message takes all events that are pending when the previous one has been sent. */
  function enqueueMessage({ isLastMessage = false } = {}): void {
    async function sendMessage(): Promise<void> {
      const events = pendingEvents.splice(0);
      const message: RelayMessage = { processId, eventOffset, isLastMessage, events };
      eventOffset += events.length;
      await notifyChannel(pool, CHANNEL, JSON.stringify(message));
    }
    lastSend = lastSend.then(sendMessage).then(() => sleep(MIN_SEND_INTERVAL_MS), logError);
  }

  await startListening();
  enqueueMessage();
  const stopHeartbeats = startInterval(HEARTBEAT_INTERVAL_MS, async () => {
    enqueueMessage();
    if (listeningClient) gapDetector.checkHeartbeats();
    else await startListening().then(onGap, logError);
  });

  return {
    sendEvent: (envelope) => {
      if (pendingEvents.length === 0) enqueueMessage();
      pendingEvents.push(envelope);
    },
    stop: async () => {
      await stopHeartbeats();
      stopListening();
      enqueueMessage({ isLastMessage: true });
      await lastSend;
    },
  };
}
