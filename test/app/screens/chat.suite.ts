import { describe, expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { createResponseDelay } from '../../fakes/network';
import { getListedConversation, openDirectScope } from '../../support/chat';
import { advanceTime, fillField, pressButton, pressControl, setOnline } from '../support/actions';
import { listShownTexts, openChannel, renderChannel, renderHome, sendText } from '../support/chat';
import { restartApp } from '../support/render-app';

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
