import { describe, expect, test } from 'vitest';
import { getListedConversation, listMessageTexts } from '../support/chat';
import { createChat, sendMessage } from '../support/chat-server';
import { runErasure } from '../support/deletion';
import { downloadMedia, uploadPhoto } from '../support/media';
import { setUpServer } from '../support/set-up-server';

const server = setUpServer();

/** Mira has sent Inês a message with a photo. */
async function createDirectMessage() {
  const chat = await createChat(server);
  const photoUrl = await uploadPhoto(chat.mira);
  const { id } = await sendMessage(server, chat.mira, chat.direct, { text: 'Private', photoUrl });
  return { ...chat, photoUrl, messageKey: { ...chat.direct, messageId: id } };
}

async function createReportedMessage() {
  const chat = await createDirectMessage();
  await chat.ines.call('reportMessage', { ...chat.messageKey, reason: 'harassment' });
  return chat;
}

describe('a direct conversation', () => {
  test('is not listed for a manager', async () => {
    const { manager, direct } = await createDirectMessage();

    expect(await getListedConversation(manager, direct)).toBeUndefined();
  });

  test('serves its photos to its two members only', async () => {
    const { mira, ines, ravi, manager, photoUrl } = await createDirectMessage();

    const responses = await Promise.all(
      [mira, ines, ravi, manager].map((user) => downloadMedia(user, photoUrl)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  });

  test('accepts messages again after an unblock', async () => {
    const { mira, ines, direct } = await createChat(server);
    await ines.call('setPeerBlocked', { ...direct, blocked: true });

    await ines.call('setPeerBlocked', { ...direct, blocked: false });

    expect(await sendMessage(server, mira, direct)).toMatchObject({ sequence: 1 });
  });

  test('cannot be unblocked by the blocked member', async () => {
    const { mira, ines, direct } = await createChat(server);
    await ines.call('setPeerBlocked', { ...direct, blocked: true });

    await mira.call('setPeerBlocked', { ...direct, blocked: false });

    const sending = sendMessage(server, mira, direct);
    await expect(sending).rejects.toMatchObject({ code: 'recipient_unavailable' });
  });
});

describe('a report', () => {
  test('shows managers that one message, once', async () => {
    const { buildingId, manager, mira, ines, direct, messageKey } = await createReportedMessage();
    await sendMessage(server, mira, direct, { text: 'Not reported' });
    await ines.call('reportMessage', { ...messageKey, reason: 'spam' });

    const { items } = await manager.call('listMessageReports', { buildingId });

    expect(items).toMatchObject([
      { reason: 'harassment', reporterName: 'Inês Carvalho', message: { text: 'Private' } },
    ]);
  });

  test('notifies the managers', async () => {
    const { manager } = await createReportedMessage();

    const { items } = await manager.call('listNotifications', {});

    expect(items).toMatchObject([{ kind: 'message_reported' }]);
  });

  test.each(['dismissMessageReports', 'deleteMessage'] as const)(
    "has its notification retracted by a manager's %s",
    async (endpointName) => {
      const { manager, messageKey } = await createReportedMessage();

      await manager.call(endpointName, messageKey);

      expect((await manager.call('listNotifications', {})).items).toEqual([]);
    },
  );

  test("keeps its notification when another message's report is dismissed", async () => {
    const { manager, mira, ines, direct } = await createReportedMessage();
    const otherKey = { ...direct, messageId: (await sendMessage(server, mira, direct)).id };
    await ines.call('reportMessage', { ...otherKey, reason: 'spam' });

    await manager.call('dismissMessageReports', otherKey);

    const { items } = await manager.call('listNotifications', {});
    expect(items).toMatchObject([{ kind: 'message_reported' }]);
  });

  test("serves the message's photo to managers until it is dismissed", async () => {
    const { manager, photoUrl, messageKey } = await createReportedMessage();
    expect((await downloadMedia(manager, photoUrl)).status).toBe(200);

    await manager.call('dismissMessageReports', messageKey);

    expect((await downloadMedia(manager, photoUrl)).status).toBe(404);
  });

  test("is resolved by a manager's deletion of the message", async () => {
    const { buildingId, manager, ines, direct, messageKey } = await createReportedMessage();

    await manager.call('deleteMessage', messageKey);

    expect(await listMessageTexts(ines, direct)).toEqual([null]);
    expect((await manager.call('listMessageReports', { buildingId })).items).toEqual([]);
  });

  test('stays open, without the content, when the sender deletes the message', async () => {
    const { buildingId, manager, mira, messageKey } = await createReportedMessage();

    await mira.call('deleteMessage', messageKey);

    const { items } = await manager.call('listMessageReports', { buildingId });
    expect(items).toMatchObject([{ message: { senderId: mira.id, text: null, photoUrl: null } }]);
  });

  test('does not let the manager of another building delete the message', async () => {
    const { messageKey } = await createReportedMessage();
    const { buildingId, manager } = await createChat(server);

    const deletion = manager.call('deleteMessage', { ...messageKey, buildingId });

    await expect(deletion).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a partner who asked for deletion', () => {
  test('loses name and photo at the request, and keeps the text', async () => {
    const { mira, ines, direct } = await createDirectMessage();

    await mira.call('requestDeletion', {});

    expect((await ines.call('listMessages', direct)).items).toMatchObject([
      { senderId: null, senderName: 'Deleted user', text: 'Private', photoUrl: null },
    ]);
  });

  test('loses the text too at erasure, if they chose that', async () => {
    const { mira, ines, direct } = await createDirectMessage();
    await mira.call('requestDeletion', { eraseMessages: true });

    await runErasure(server);

    expect(await listMessageTexts(ines, direct)).toEqual([null]);
  });
});

describe('a mute', () => {
  async function createMute() {
    const chat = await createChat(server);
    const muteKey = { buildingId: chat.buildingId, userId: chat.mira.id };
    await chat.manager.call('setMemberMuted', { ...muteKey, muted: true });
    return { ...chat, muteKey };
  }

  test('also refuses direct messages', async () => {
    const { mira, direct } = await createMute();

    await expect(sendMessage(server, mira, direct)).rejects.toMatchObject({ code: 'muted' });
  });

  test('is listed for managers', async () => {
    const { buildingId, manager, mira } = await createMute();

    const { items } = await manager.call('listMutedMembers', { buildingId });

    expect(items).toEqual([{ userId: mira.id, displayName: 'Mira Holt', photoUrl: null }]);
  });

  test('can be lifted', async () => {
    const { manager, mira, channel, muteKey } = await createMute();

    await manager.call('setMemberMuted', { ...muteKey, muted: false });

    expect(await sendMessage(server, mira, channel)).toMatchObject({ sequence: 1 });
  });
});
