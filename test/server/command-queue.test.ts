import { randomUUID } from 'node:crypto';
import { estimateMemoryBytes } from '@lintel/server/memory-estimate';
import { createCommandQueue } from '@lintel/server/socket/command-queue';
import { expect, test } from 'vitest';

const SUCCESS = { code: 'success' };
const runCommand = () => Promise.resolve(SUCCESS);

/** 63 kB as JSON, which is within the limit of a socket message. */
const largeCommandBytes = estimateMemoryBytes({ unknownField: Array(21_000).fill({}) });

/** Sends one large command on each of `socketCount` sockets at once. */
function sendLargeCommands(userId: string, socketCount: number) {
  const queues = Array.from({ length: socketCount }, () => createCommandQueue(userId));
  return Promise.all(queues.map((enqueueCommand) => enqueueCommand(largeCommandBytes, runCommand)));
}

test("a command is refused while the user's sockets hold 10 MB of pending ones", async () => {
  const results = await sendLargeCommands(randomUUID(), 8);

  expect(results).toMatchObject([...Array(7).fill(SUCCESS), { code: 'try_later' }]);
});

test('acknowledged commands no longer count', async () => {
  const userId = randomUUID();
  await sendLargeCommands(userId, 8);

  expect(await sendLargeCommands(userId, 7)).toEqual(Array(7).fill(SUCCESS));
});

test("one user's pending commands do not count for another", async () => {
  const [, otherResults] = await Promise.all([
    sendLargeCommands(randomUUID(), 8),
    sendLargeCommands(randomUUID(), 1),
  ]);

  expect(otherResults).toEqual([SUCCESS]);
});
