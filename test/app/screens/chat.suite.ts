import { describe, expect, jest, test } from '@jest/globals';
import type { Message } from '@lintel/core/contract/chat';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createResponseDelay, dropRequest, dropResponse } from '../../fakes/network';
import {
  getChannelScope,
  getListedConversation,
  listMessageTexts,
  openDirectScope,
} from '../../support/chat';
import { createBuilding } from '../../support/factories';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  setOnline,
} from '../support/actions';
import { listDeviceFiles, mockPhotoPicker } from '../support/photos';
import { renderAppAs, restartApp, signIn } from '../support/render-app';

const HOUR_MS = 3_600_000;

async function openChannel() {
  await openTab('Chat');
  await pressButton(/^Alder House ·/);
}

async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function sendPhoto() {
  mockPhotoPicker();
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await pressButton('Send');
}

function listShownTexts(pattern: string | RegExp) {
  return screen.queryAllByTestId('message').flatMap((row) => within(row).queryAllByText(pattern));
}

function refuseWith(code: string) {
  return async () => ({ code, message: 'Refused by the test' });
}

/** Mira's phone, on Home. Tomas, the manager, acts through the API. */
async function renderHome() {
  const backend = createFakeBackend();
  const { buildingId, manager: tomas, addEmployee } = await createBuilding(backend);
  const mira = await addEmployee();
  const channel = await getChannelScope(tomas, buildingId);
  const listener = { onConnect: jest.fn(), onDisconnect: jest.fn(), onEvent: jest.fn() };
  const socket = backend.socketTransport.open(async () => tomas.tokens.accessToken, listener);
  const device = await renderAppAs(backend, mira);
  const sendAsTomas = (text: string, scope = channel) =>
    socket.emit('message:send', { ...scope, id: crypto.randomUUID(), text }) as Promise<Message>;
  return { buildingId, tomas, mira, channel, device, sendAsTomas };
}

async function renderChannel() {
  const chat = await renderHome();
  await openChannel();
  return chat;
}

describe('outbox', () => {
  test('acceptance check 9: a message queued offline is sent after a restart', async () => {
    const { tomas, channel, device } = await renderChannel();
    await setOnline(device, false);
    await sendText('On my way');
    await restartApp(device);
    await openChannel();
    expect(listShownTexts('Sending…')).toHaveLength(1);

    await setOnline(device, true);

    expect(listShownTexts('Sending…')).toHaveLength(0);
    expect(await listMessageTexts(tomas, channel)).toEqual(['On my way']);
  });

  test('a message whose acknowledgement was lost is stored once, days later', async () => {
    const { tomas, channel, device } = await renderChannel();
    const stopDropping = device.network.interceptCalls('message:send', dropResponse);
    await sendText('On my way');
    await setOnline(device, false);
    stopDropping();
    jest.setSystemTime(Date.now() + 72 * HOUR_MS);
    await restartApp(device);

    await setOnline(device, true);

    expect(device.network.listCalls('message:send')).toHaveLength(2);
    expect(await listMessageTexts(tomas, channel)).toEqual(['On my way']);
    await openTab('Chat');
    expect(screen.getByText('You: On my way')).toBeOnTheScreen();
  });

  test('texts wait for the slow upload of an earlier photo, after the token expired', async () => {
    const { tomas, channel, device } = await renderChannel();
    await setOnline(device, false);
    await sendPhoto();
    await sendText('First');
    await sendText('Second');
    const { delayResponse, releaseResponse } = createResponseDelay();
    device.network.interceptCalls('uploadMedia', delayResponse);
    jest.setSystemTime(Date.now() + HOUR_MS);

    await setOnline(device, true);
    await advanceTime(5000);
    releaseResponse();
    await advanceTime();

    expect(await listMessageTexts(tomas, channel)).toEqual([null, 'First', 'Second']);
  });

  test('a photo is uploaded again when its earlier upload has expired', async () => {
    const { tomas, channel, device } = await renderChannel();
    const failures = [dropRequest, refuseWith('media_unavailable')];
    device.network.interceptCalls('message:send', (forward) => (failures.shift() ?? forward)());

    await sendPhoto();
    await advanceTime(2000);

    expect(device.network.listCalls('uploadMedia')).toHaveLength(2);
    expect(await listMessageTexts(tomas, channel)).toHaveLength(1);
  });

  test('a refused message says why, lets the next one pass, and can be retried', async () => {
    const { tomas, channel, device } = await renderChannel();
    const stopRefusing = device.network.interceptCalls('message:send', refuseWith('try_later'));
    await sendText('Refused');
    stopRefusing();
    await sendText('Accepted');
    expect(listShownTexts('Not sent. Try again later')).toHaveLength(1);

    await pressButton('Retry');

    expect(await listMessageTexts(tomas, channel)).toEqual(['Accepted', 'Refused']);
  });

  test('a message on which the server keeps failing is refused', async () => {
    const { device } = await renderChannel();
    device.network.interceptCalls('message:send', refuseWith('internal_error'));

    await sendText('Hello');
    await advanceTime(60_000);

    expect(listShownTexts(/^Not sent. Something went wrong/)).toHaveLength(1);
  });

  test('a message is sent after a long server outage', async () => {
    const { tomas, channel, device } = await renderChannel();
    const endOutage = device.network.interceptCalls('message:send', refuseWith('unavailable'));
    await sendText('Hello');
    await advanceTime(60_000);

    endOutage();
    await advanceTime(30_000);

    expect(await listMessageTexts(tomas, channel)).toEqual(['Hello']);
  });

  test('discarding a photo deletes its file', async () => {
    const { device } = await renderChannel();
    device.network.interceptCalls('message:send', refuseWith('muted'));
    await sendPhoto();
    expect(listDeviceFiles()).toHaveLength(1);

    await pressButton('Discard');
    await pressButton('Discard');

    expect(listDeviceFiles()).toEqual([]);
  });

  test("nothing of a signed-out user's queue is sent or stored for the next user", async () => {
    const { tomas, channel, device } = await renderChannel();
    const { delayResponse, releaseResponse } = createResponseDelay();
    device.network.interceptCalls('uploadMedia', delayResponse);
    await sendPhoto();
    await sendText('Private note');
    await pressButton('Back');
    await openTab('More');
    await pressButton('Sign out');
    expect(screen.getByText(/2 items haven't been sent/)).toBeOnTheScreen();
    await pressButton('Sign out');

    await signIn(tomas);
    releaseResponse();
    await advanceTime(5000);

    expect(await listMessageTexts(tomas, channel)).toEqual([]);
    expect(await device.dumpStorage()).not.toContain('Private note');
    expect(listDeviceFiles()).toEqual([]);
  });

  test("removal from the building wipes that building's queue and drafts", async () => {
    const { buildingId, tomas, mira, device } = await renderChannel();
    await setOnline(device, false);
    await sendText('Private note');
    await fillField('Message', 'Private draft');
    await tomas.call('updateMember', { buildingId, userId: mira.id, status: 'removed' });

    await setOnline(device, true);

    expect(await device.dumpStorage()).not.toContain('Private');
  });
});

describe('thread', () => {
  test('learns of a deletion that happened while the phone was offline', async () => {
    const { tomas, channel, device, sendAsTomas } = await renderChannel();
    const { id } = await sendAsTomas('Wrong chat');
    await setOnline(device, false);
    await tomas.call('deleteMessage', { ...channel, messageId: id });

    await setOnline(device, true);

    expect(listShownTexts('Message deleted')).toHaveLength(1);
  });

  test('applies the events that overtake its first response', async () => {
    const { tomas, channel, device, sendAsTomas } = await renderHome();
    const { id } = await sendAsTomas('Wrong chat');
    const { delayResponse, releaseResponse } = createResponseDelay();
    device.network.interceptCalls('listMessages', delayResponse);
    await openChannel();
    await tomas.call('deleteMessage', { ...channel, messageId: id });
    await sendAsTomas('Right chat');

    releaseResponse();
    await advanceTime();

    expect(listShownTexts('Wrong chat')).toHaveLength(0);
    expect(listShownTexts('Right chat')).toHaveLength(1);
  });

  test('opens a link without the punctuation after it', async () => {
    const { sendAsTomas } = await renderChannel();
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await sendAsTomas('The menu is up (https://example.test/menu).');

    await pressControl('link', 'https://example.test/menu');

    expect(openUrl).toHaveBeenCalledWith('https://example.test/menu');
  });

  test("offers a message's link as a screen reader action", async () => {
    const { sendAsTomas } = await renderChannel();
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await sendAsTomas('See https://example.test/plan');
    const bubble = (await screen.findAllByHintText(/./)).at(-1);
    const [{ name }] = bubble.props.accessibilityActions;

    await fireEventAsync(bubble, 'accessibilityAction', { nativeEvent: { actionName: name } });

    expect(openUrl).toHaveBeenLastCalledWith('https://example.test/plan');
  });

  test('keeps a draft across a restart', async () => {
    const { device } = await renderChannel();
    await fillField('Message', 'Half a thought');

    await restartApp(device);
    await openChannel();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('marks a new direct conversation as read when it is opened', async () => {
    const { buildingId, tomas, mira, sendAsTomas } = await renderHome();
    const direct = await openDirectScope(tomas, buildingId, mira);
    await sendAsTomas('Your badge is ready', direct);

    await pressControl('link', 'Chat, 1 new');
    await pressButton(/^Tomas Okafor · 1 unread · Your badge is ready/);

    expect(await getListedConversation(mira, direct)).toMatchObject({ unreadCount: 0 });
  });
});

describe('screen reader announcements', () => {
  function spyOnAnnouncements() {
    return jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  }

  test('include an incoming message', async () => {
    const { sendAsTomas } = await renderChannel();
    const announce = spyOnAnnouncements();

    await sendAsTomas('The lift is back');
    await advanceTime();

    expect(announce.mock.calls).toEqual([['Tomas Okafor: The lift is back', { queue: true }]]);
  });

  test('omit messages from before the conversation was opened', async () => {
    const { sendAsTomas } = await renderHome();
    await sendAsTomas('The lift is back');
    const announce = spyOnAnnouncements();

    await openChannel();

    expect(announce).not.toHaveBeenCalled();
  });

  test("omit the user's own messages", async () => {
    await renderChannel();
    const announce = spyOnAnnouncements();

    await sendText('On my way');

    expect(announce).not.toHaveBeenCalled();
  });
});
