/** What every relayed message says about its sender. */
export interface RelayHeader {
  processId: string;
  /** The number of events that the process published before those in this message. */
  eventOffset: number;
  isLastMessage: boolean;
}

interface GapDetector {
  recordMessage(header: RelayHeader, eventCount: number): void;
  /** Call once per heartbeat interval. */
  checkHeartbeats(): void;
  /** For a caller that already knows of a gap. */
  clearPeers(): void;
}

export const MAX_MISSED_HEARTBEATS = 10;

/**
 * Calls `onGap` when events of another process did not arrive. A process that falls silent without
 * a last message also counts: it can have been killed between a commit and its event.
 */
export function createGapDetector(onGap: () => void): GapDetector {
  const peerById = new Map<string, { nextOffset: number; missedHeartbeatCount: number }>();

  return {
    recordMessage: ({ processId, eventOffset, isLastMessage }, eventCount) => {
      const expectedOffset = peerById.get(processId)?.nextOffset ?? eventOffset;
      if (eventOffset !== expectedOffset) onGap();
      if (isLastMessage) peerById.delete(processId);
      else {
        peerById.set(processId, { nextOffset: eventOffset + eventCount, missedHeartbeatCount: 0 });
      }
    },

    clearPeers: () => peerById.clear(),

    checkHeartbeats: () => {
      for (const peer of peerById.values()) {
        peer.missedHeartbeatCount += 1;
        if (peer.missedHeartbeatCount === MAX_MISSED_HEARTBEATS) onGap();
      }
    },
  };
}
