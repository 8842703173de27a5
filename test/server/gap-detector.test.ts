import { createGapDetector, MAX_MISSED_HEARTBEATS } from '@lintel/server/socket/gap-detector';
import { beforeEach, expect, test } from 'vitest';

let detector: ReturnType<typeof createGapDetector>;
let gapCount: number;

beforeEach(() => {
  gapCount = 0;
  detector = createGapDetector(() => (gapCount += 1));
});

function receiveEvent(eventOffset: number, { isLastMessage = false } = {}) {
  detector.recordMessage({ processId: 'peer', eventOffset, isLastMessage }, 1);
}

function missHeartbeats() {
  for (let count = 0; count < 3 * MAX_MISSED_HEARTBEATS; count += 1) detector.checkHeartbeats();
}

test('accepts consecutive events from any first offset', () => {
  for (const eventOffset of [40, 41, 42]) receiveEvent(eventOffset);

  expect(gapCount).toBe(0);
});

test('reports a lost event once', () => {
  for (const eventOffset of [0, 2, 3]) receiveEvent(eventOffset);

  expect(gapCount).toBe(1);
});

test('reports a peer that falls silent once', () => {
  receiveEvent(0);
  missHeartbeats();

  expect(gapCount).toBe(1);
});

test('reports again when a silent peer returns with lost events', () => {
  receiveEvent(0);
  missHeartbeats();
  receiveEvent(2);

  expect(gapCount).toBe(2);
});

test('accepts silence after a last message', () => {
  receiveEvent(0, { isLastMessage: true });
  missHeartbeats();

  expect(gapCount).toBe(0);
});
