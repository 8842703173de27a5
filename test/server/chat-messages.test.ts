import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getListedConversation, listMessageTexts, openDirectScope } from '../support/chat';
import { createChat, sendMessage } from '../support/chat-server';
import { listStoredFiles, uploadPhoto } from '../support/media';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember } from '../support/stored-users';

const server = setUpServer();

describe('sending', () => {
  test.each([
    ['no content', {}],
    ['only spaces', { text: ' \n ' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['a NUL character', { text: 'a\0b' }],
    ['a photo URL of another site', { photoUrl: 'https://example.test/a.jpg' }],
  ])('refuses a message with %s', async (_description, fields) => {
    const { mira, channel } = await createChat(server);

    const sending = sendMessage(server, mira, channel, fields);

    await expect(sending).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('stores 2,000 characters of markup as they are', async () => {
    const { mira, channel } = await createChat(server);
    const text = '<b>\'é\' 避難\n"$1"</b>'.padEnd(2000, '.');

    await sendMessage(server, mira, channel, { text });

    expect(await listMessageTexts(mira, channel)).toEqual([text]);
  });

  test("refuses another member's upload as the photo", async () => {
    const { mira, ines, channel } = await createChat(server);

    const sending = sendMessage(server, mira, channel, { photoUrl: await uploadPhoto(ines) });

    await expect(sending).rejects.toMatchObject({ code: 'media_unavailable' });
  });

  test("does not return another member's message for its id", async () => {
    const { mira, ravi, channel, direct } = await createChat(server);
    const { id } = await sendMessage(server, mira, direct);

    const sending = sendMessage(server, ravi, channel, { id, text: 'Hello' });

    await expect(sending).rejects.toMatchObject({ code: 'id_conflict' });
  });

  test('acknowledges a resend days later, although the sender is muted by then', async () => {
    const { buildingId, manager, mira, channel } = await createChat(server);
    const fields = { id: randomUUID(), photoUrl: await uploadPhoto(mira) };
    const message = await sendMessage(server, mira, channel, fields);
    await manager.call('setMemberMuted', { buildingId, userId: mira.id, muted: true });
    server.clock.set('2027-06-12T09:00:00Z');
    await mira.call('listBuildings', {});

    expect(await sendMessage(server, mira, channel, fields)).toEqual(message);
  });

  test('refuses a direct message to a member who has left', async () => {
    const { buildingId, mira, ines, direct } = await createChat(server);
    await ines.call('leaveBuilding', { buildingId });

    const sending = sendMessage(server, mira, direct);

    await expect(sending).rejects.toMatchObject({ code: 'recipient_unavailable' });
  });
});

describe('conversations', () => {
  test('gives simultaneous requests of both members one direct conversation', async () => {
    const { buildingId, mira, ravi } = await createChat(server);

    const scopes = await Promise.all(
      Array.from({ length: 10 }).flatMap(() => [
        openDirectScope(mira, buildingId, ravi),
        openDirectScope(ravi, buildingId, mira),
      ]),
    );

    expect(new Set(scopes.map((scope) => scope.conversationId)).size).toBe(1);
  });

  test('refuses a conversation with an applicant', async () => {
    const { buildingId, mira } = await createChat(server);
    const applicant = await insertTestMember(server, buildingId, { status: 'pending' });

    const opening = openDirectScope(mira, buildingId, applicant);

    await expect(opening).rejects.toMatchObject({ code: 'not_found' });
  });

  test('pages the list by latest activity', async () => {
    const { buildingId, mira, channel, direct } = await createChat(server);
    server.clock.set(new Date(server.clock.now().getTime() + 1000));
    await sendMessage(server, mira, direct);

    const firstPage = await mira.call('listConversations', { buildingId, limit: 1 });
    const cursor = firstPage.nextCursor!;
    const secondPage = await mira.call('listConversations', { buildingId, limit: 1, cursor });

    expect(firstPage.items).toMatchObject([{ id: direct.conversationId }]);
    expect(secondPage).toMatchObject({ items: [{ id: channel.conversationId }], nextCursor: null });
  });

  test('continues the history at the cursor when a message arrives between two pages', async () => {
    const { mira, channel } = await createChat(server);
    for (const text of ['one', 'two', 'three']) await sendMessage(server, mira, channel, { text });
    const { nextCursor } = await mira.call('listMessages', { ...channel, limit: 2 });
    await sendMessage(server, mira, channel, { text: 'four' });

    const page = await mira.call('listMessages', { ...channel, limit: 2, cursor: nextCursor! });

    expect(page).toMatchObject({ items: [{ text: 'one' }], nextCursor: null });
  });
});

describe('unread count', () => {
  test('excludes own and deleted messages', async () => {
    const { mira, ines, direct } = await createChat(server);
    await sendMessage(server, ines, direct);
    await sendMessage(server, mira, direct);
    const { id } = await sendMessage(server, ines, direct);
    await ines.call('deleteMessage', { ...direct, messageId: id });

    expect(await getListedConversation(mira, direct)).toMatchObject({ unreadCount: 1 });
  });

  test('excludes what was sent before the member joined', async () => {
    const { buildingId, mira, channel } = await createChat(server);
    await sendMessage(server, mira, channel);
    server.clock.set(new Date(server.clock.now().getTime() + 1000));
    const newMember = await insertTestMember(server, buildingId);

    expect(await getListedConversation(newMember, channel)).toMatchObject({ unreadCount: 0 });
  });

  test('includes a new message after a read position beyond the end', async () => {
    const { mira, ines, direct } = await createChat(server);
    await mira.call('markConversationRead', { ...direct, sequence: 500 });
    await sendMessage(server, ines, direct);

    expect(await getListedConversation(mira, direct)).toMatchObject({ unreadCount: 1 });
  });

  test('does not rise when an older read position arrives late', async () => {
    const { mira, ines, direct } = await createChat(server);
    await sendMessage(server, ines, direct);
    await mira.call('markConversationRead', { ...direct, sequence: 1 });
    await mira.call('markConversationRead', { ...direct, sequence: 0 });

    expect(await getListedConversation(mira, direct)).toMatchObject({ unreadCount: 0 });
  });
});

describe('deleting', () => {
  test('removes the text from the database', async () => {
    const { mira, direct } = await createChat(server);
    const { id } = await sendMessage(server, mira, direct);

    await mira.call('deleteMessage', { ...direct, messageId: id });

    const query = 'SELECT text, deleted FROM messages WHERE id = $1';
    const { rows } = await server.context.pool.query(query, [id]);
    expect(rows).toEqual([{ text: null, deleted: true }]);
  });

  test('removes the photo from the disk', async () => {
    const { mira, direct } = await createChat(server);
    const photoUrl = await uploadPhoto(mira);
    const { id } = await sendMessage(server, mira, direct, { photoUrl });
    expect(await listStoredFiles(server, photoUrl)).not.toEqual([]);

    await mira.call('deleteMessage', { ...direct, messageId: id });

    await server.waitForJobs();
    expect(await listStoredFiles(server, photoUrl)).toEqual([]);
  });

  test("is refused for another employee's message", async () => {
    const { mira, ravi, channel } = await createChat(server);
    const { id } = await sendMessage(server, mira, channel);

    const deletion = ravi.call('deleteMessage', { ...channel, messageId: id });

    await expect(deletion).rejects.toMatchObject({ code: 'not_sender' });
  });

  test('is open to a manager in the channel', async () => {
    const { manager, mira, channel } = await createChat(server);
    const { id } = await sendMessage(server, mira, channel);

    await manager.call('deleteMessage', { ...channel, messageId: id });

    expect(await listMessageTexts(mira, channel)).toEqual([null]);
  });
});

describe('notifications', () => {
  test('direct messages share one inbox entry', async () => {
    const { mira, ines, direct } = await createChat(server);
    await sendMessage(server, mira, direct);
    await sendMessage(server, mira, direct);

    const { items } = await ines.call('listNotifications', {});

    expect(items).toMatchObject([
      { actorName: 'Mira Holt', count: 2, path: `chat/${direct.conversationId}` },
    ]);
  });

  test('reading the conversation marks its entry as read', async () => {
    const { mira, ines, direct } = await createChat(server);
    const { sequence } = await sendMessage(server, mira, direct);

    await ines.call('markConversationRead', { ...direct, sequence });

    expect(await ines.call('countUnreadNotifications', {})).toEqual({ count: 0 });
  });

  test('the channel notifies only those who asked', async () => {
    const { mira, ines, ravi, channel } = await createChat(server);
    await ravi.call('updateNotificationSettings', { category: 'channelMessages', alert: true });

    await sendMessage(server, mira, channel);

    expect(await ravi.call('countUnreadNotifications', {})).toEqual({ count: 1 });
    expect(await ines.call('countUnreadNotifications', {})).toEqual({ count: 0 });
  });
});
