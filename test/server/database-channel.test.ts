import { listenToChannel, notifyChannel } from '@lintel/server/db/channel';
import { expect, onTestFinished, test } from 'vitest';
import { setUpServer } from '../support/set-up-server';

const server = setUpServer();

test('long messages from concurrent senders arrive whole', async () => {
  const { pool } = server.context;
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  const receivedMessages: string[] = [];
  await listenToChannel(client, 'test', (message) => receivedMessages.push(message));
  const messages = ['a', '0:', '\n', 'é', '🙂'].map((text) => text.repeat(20_000));

  await Promise.all(messages.map((message) => notifyChannel(pool, 'test', message)));

  await expect.poll(() => receivedMessages.length).toBe(messages.length);
  expect(new Set(receivedMessages)).toEqual(new Set(messages));
});
