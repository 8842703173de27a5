import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listMessageTexts } from '../support/chat';
import { createChat, sendMessage } from '../support/chat-server';
import { signInAgain } from '../support/deletion';
import type { TestUser } from '../support/factories';
import { setUpSecondProcess } from '../support/server-process';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { waitUntil } from '../support/wait';

const server = setUpServer();
const secondProcess = setUpSecondProcess(server);

const PROCESSES = [
  ['the same process', server],
  ['another process', secondProcess],
] as const;

/** Events arrive in order, so once a later one is there, every earlier one was delivered or withheld. */
async function flushEvents(user: TestUser, client: Awaited<ReturnType<typeof connectSocket>>) {
  await user.call('updateProfile', { displayName: user.displayName });
  await waitUntil('account:changed', () => client.listPayloads('account:changed').length > 0);
}

test.each(PROCESSES)('a joined socket on %s gets each event once', async (_name, process) => {
  const { buildingId, mira, ines, channel } = await createChat(server);
  const reader = await connectSocket(process, ines);
  await reader.socket.emitWithAck('conversation:join', channel);
  await reader.socket.emitWithAck('building:subscribe', { buildingId });

  const message = await sendMessage(server, mira, channel);
  await sendMessage(server, mira, channel, message);
  await waitUntil('message:new', () => reader.listPayloads('message:new').length > 0);
  await mira.call('deleteMessage', { ...channel, messageId: message.id });
  await mira.call('deleteMessage', { ...channel, messageId: message.id });

  await flushEvents(ines, reader);
  expect(reader.events.filter(({ name }) => name.startsWith('message:'))).toEqual([
    { name: 'message:new', payload: message },
    { name: 'message:deleted', payload: { ...channel, id: message.id } },
  ]);
});

test.each(PROCESSES)('a removed member on %s gets no message', async (_name, process) => {
  const { buildingId, manager, mira, ines, channel } = await createChat(server);
  const reader = await connectSocket(process, ines);
  await reader.socket.emitWithAck('conversation:join', channel);

  await manager.call('updateMember', { buildingId, userId: ines.id, status: 'removed' });
  await sendMessage(server, mira, channel);

  await flushEvents(ines, reader);
  expect(reader.listPayloads('message:new')).toEqual([]);
});

test("a manager gets no event of other people's direct conversation", async () => {
  const { buildingId, manager, mira, direct } = await createChat(server);
  const reader = await connectSocket(server, manager);
  await reader.socket.emitWithAck('building:subscribe', { buildingId });
  await reader.socket.emitWithAck('conversation:join', direct);

  const { id } = await sendMessage(server, mira, direct);
  await mira.call('deleteMessage', { ...direct, messageId: id });

  await flushEvents(manager, reader);
  expect(reader.events.filter(({ name }) => name.startsWith('message:'))).toEqual([]);
});

test("a socket's burst of sends is stored and delivered in order", async () => {
  const { mira, ines, direct } = await createChat(server);
  const { socket } = await connectSocket(server, mira);
  const reader = await connectSocket(secondProcess, ines);
  const texts = Array.from({ length: 30 }, (_, index) => `Message ${index}`);

  for (const text of texts) socket.emit('message:send', { ...direct, id: randomUUID(), text });

  await waitUntil('all messages', () => reader.listPayloads('message:new').length === texts.length);
  expect(reader.listPayloads('message:new').map(({ text }) => text)).toEqual(texts);
  expect(await listMessageTexts(ines, direct)).toEqual(texts);
});

test('simultaneous senders on two processes get consecutive sequence numbers', async () => {
  const { mira, ines, channel } = await createChat(server);

  const messages = await Promise.all(
    Array.from({ length: 10 }).flatMap(() => [
      sendMessage(server, mira, channel),
      sendMessage(secondProcess, ines, channel),
    ]),
  );

  const sequences = messages.map(({ sequence }) => sequence).sort((a, b) => a - b);
  expect(sequences).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
});

test('one message sent to two processes at once is stored once', async () => {
  const { mira, channel } = await createChat(server);
  const fields = { id: randomUUID(), text: 'Hello' };

  await Promise.all(
    [server, secondProcess, server, secondProcess].map((process) =>
      sendMessage(process, mira, channel, fields),
    ),
  );

  expect(await listMessageTexts(mira, channel)).toEqual(['Hello']);
});

test('a resend days later, to another process, stores nothing', async () => {
  const { mira, channel } = await createChat(server);
  const message = await sendMessage(server, mira, channel);
  const resendTime = '2027-06-12T09:00:00Z';
  server.clock.set(resendTime);
  await secondProcess.setClock(resendTime);
  await signInAgain(server, mira);

  expect(await sendMessage(secondProcess, mira, channel, message)).toEqual(message);
  expect(await listMessageTexts(mira, channel)).toEqual(['Hello']);
});
