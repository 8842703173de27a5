import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createResponseDelay, dropRequest, dropResponse } from '../../fakes/network';
import { listMessageTexts } from '../../support/chat';
import { advanceTime, fillField, openTab, pressButton, setOnline } from '../support/actions';
import { listShownTexts, openChannel, renderChannel, sendText } from '../support/chat';
import { listDeviceFiles, mockPhotoPicker } from '../support/photos';
import { restartApp, signIn } from '../support/render-app';

const HOUR_MS = 3_600_000;

async function sendPhoto() {
  mockPhotoPicker();
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await pressButton('Send');
}

function refuseWith(code: string) {
  return async () => ({ code, message: 'Refused by the test' });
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
