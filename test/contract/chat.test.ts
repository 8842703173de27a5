import { randomUUID } from 'node:crypto';
import type { ConversationScope, Message } from '@lintel/core/contract/chat';
import { expect, test } from 'vitest';
import {
  getChannelScope,
  getListedConversation,
  listMessageTexts,
  openDirectScope,
} from '../support/chat';
import { createBuilding } from '../support/factories';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  async function createChat() {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const mira = await addEmployee();
    const { emitCommand } = await openSocket(backend, mira);
    return {
      buildingId,
      manager,
      mira,
      channel: await getChannelScope(mira, buildingId),
      direct: await openDirectScope(mira, buildingId, manager),
      sendAsMira: ({ conversationId }: ConversationScope, text: string, id = randomUUID()) =>
        emitCommand('message:send', { id, conversationId, text }) as Promise<Message>,
    };
  }

  test('acknowledges a send with the stored message, and delivers that message', async () => {
    const { manager, mira, channel, sendAsMira } = await createChat();
    const reader = await openSocket(backend, manager);
    await reader.emitCommand('conversation:join', { conversationId: channel.conversationId });

    const message = await sendAsMira(channel, ' The lift is running again. ');

    expect(message).toEqual({
      ...channel,
      id: expect.any(String),
      sequence: 1,
      senderId: mira.id,
      senderName: 'Mira Holt',
      senderPhotoUrl: null,
      text: 'The lift is running again.',
      photoUrl: null,
      sentAt: backend.clock.now().toISOString(),
      deleted: false,
    });
    await expect.poll(() => reader.listPayloads('message:new')).toEqual([message]);
  });

  test('stores a resent message once', async () => {
    const { mira, channel, sendAsMira } = await createChat();
    const id = randomUUID();
    const message = await sendAsMira(channel, 'Hello', id);

    expect(await sendAsMira(channel, 'Hello', id)).toEqual(message);
    expect(await listMessageTexts(mira, channel)).toEqual(['Hello']);
  });

  test('lists the messages between two sequence numbers, newest first', async () => {
    const { mira, channel, sendAsMira } = await createChat();
    for (const text of ['one', 'two', 'three', 'four']) await sendAsMira(channel, text);

    const range = { afterSequence: 1, beforeSequence: 4 };
    const { items } = await mira.call('listMessages', { ...channel, ...range });

    expect(items.map(({ text }) => text)).toEqual(['three', 'two']);
  });

  test('counts the messages after the read position as unread', async () => {
    const { manager, direct, sendAsMira } = await createChat();
    for (const text of ['one', 'two', 'three']) await sendAsMira(direct, text);

    await manager.call('markConversationRead', { ...direct, sequence: 1 });

    expect(await getListedConversation(manager, direct)).toMatchObject({
      peer: { displayName: 'Mira Holt' },
      lastMessage: { text: 'three' },
      unreadCount: 2,
    });
  });

  test('announces a deletion', async () => {
    const { manager, mira, direct, sendAsMira } = await createChat();
    const reader = await openSocket(backend, manager);
    const { id } = await sendAsMira(direct, 'Wrong chat');

    await mira.call('deleteMessage', { ...direct, messageId: id });

    await expect.poll(() => reader.listPayloads('message:deleted')).toEqual([{ ...direct, id }]);
  });

  test("does not let a manager delete the other member's direct message", async () => {
    const { manager, direct, sendAsMira } = await createChat();
    const { id } = await sendAsMira(direct, 'Hello');

    const deletion = manager.call('deleteMessage', { ...direct, messageId: id });

    await expect(deletion).rejects.toMatchObject({ code: 'not_sender' });
  });

  test('refuses the messages of a blocked member', async () => {
    const { manager, direct, sendAsMira } = await createChat();

    await manager.call('setPeerBlocked', { ...direct, blocked: true });

    expect(await sendAsMira(direct, 'Hello')).toMatchObject({ code: 'recipient_unavailable' });
  });

  test('refuses the messages of a muted member', async () => {
    const { buildingId, manager, mira, channel, sendAsMira } = await createChat();

    await manager.call('setMemberMuted', { buildingId, userId: mira.id, muted: true });

    expect(await sendAsMira(channel, 'Hello')).toMatchObject({ code: 'muted' });
  });
});
