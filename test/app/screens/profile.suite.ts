import { describe, expect, jest, test } from '@jest/globals';
import { getMediaId } from '@lintel/core/contract/media';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { dropRequest } from '../../fakes/network';
import { startAnotherSession } from '../../support/sessions';
import { advanceTime, fillField, openTab, pressButton, setOnline } from '../support/actions';
import { openMore } from '../support/media';
import { listDeviceFiles, mockPhotoPicker } from '../support/photos';
import { restartApp } from '../support/render-app';

async function pickProfilePhoto(sourceLabel = 'Choose from library') {
  await pressButton('Add a profile photo');
  await pressButton(sourceLabel);
}

function readDisplayedImage() {
  return new File(screen.UNSAFE_getAllByType(Image).at(-1).props.source.uri).textSync();
}

describe('the profile', () => {
  test.each(['Take a photo', 'Choose from library'])('"%s" sets the photo', async (sourceLabel) => {
    const { user } = await openMore();
    mockPhotoPicker();

    await pickProfilePhoto(sourceLabel);

    const { photoUrl } = await user.call('getProfile', {});
    expect(readDisplayedImage()).toBe(`thumbnail of ${getMediaId(photoUrl!)}`);
  });

  test('offers the photo during whose capture Android ended the app', async () => {
    const { user } = await openMore();
    mockPhotoPicker({ wasInterrupted: true });

    await pickProfilePhoto('Use the photo from just now');

    const { photoUrl } = await user.call('getProfile', {});
    expect(readDisplayedImage()).toBe(`thumbnail of ${getMediaId(photoUrl!)}`);
  });

  test('only the cached thumbnail remains after an upload', async () => {
    await openMore();
    mockPhotoPicker();

    await pickProfilePhoto();

    expect(listDeviceFiles().map((file) => file.name)).toEqual(['thumbnail.jpg']);
  });

  test('a failed upload is repeated after a restart', async () => {
    const { device, user } = await openMore();
    mockPhotoPicker();
    const restoreNetwork = device.network.interceptCalls('uploadMedia', dropRequest);
    await pickProfilePhoto();
    await restartApp(device);

    restoreNetwork();
    await advanceTime(5000);

    expect((await user.call('getProfile', {})).photoUrl).toEqual(expect.any(String));
  });

  test.each(['Take a photo', 'Choose from library'])(
    '"%s" offers the system settings when access is denied',
    async (sourceLabel) => {
      await openMore();
      mockPhotoPicker({ isGranted: false });
      const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
      await pickProfilePhoto(sourceLabel);

      await pressButton('Open settings');

      expect(openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('name and plate can be saved after access was denied', async () => {
    const { user } = await openMore();
    mockPhotoPicker({ isGranted: false });
    await pickProfilePhoto();
    await pressButton('Close');

    await pressButton('Edit profile');
    await fillField('Name', 'Mira Lund');
    await fillField(/^Number plate/, 'ab 123 cd');
    await pressButton('Save');

    expect(await user.call('getProfile', {})).toMatchObject({
      displayName: 'Mira Lund',
      plate: 'AB 123 CD',
    });
  });

  test('another device can be signed out', async () => {
    const { backend, user } = await openMore();
    const tablet = await startAnotherSession(backend, user);
    await tablet.call('describeDevice', { type: 'phone', name: 'iPad' });

    await pressButton(/^Signed-in devices/);
    await pressButton('Sign out iPad');
    await pressButton('Sign out');

    expect((await tablet.send('getProfile', {})).status).toBe(401);
  });
});

describe('the image cache', () => {
  async function openMoreWithPhoto() {
    const scenario = await openMore();
    await scenario.user.call('updateProfile', { photoUrl: scenario.url });
    await advanceTime();
    await advanceTime();
    expect(listDeviceFiles()).toHaveLength(1);
    return scenario;
  }

  test('shows a photo after an offline restart', async () => {
    const { device, mediaId } = await openMoreWithPhoto();

    await setOnline(device, false);
    await restartApp(device);
    await openTab('More');

    expect(readDisplayedImage()).toBe(`thumbnail of ${mediaId}`);
  });

  test('is wiped at sign-out', async () => {
    await openMoreWithPhoto();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(listDeviceFiles()).toEqual([]);
  });

  test('is wiped when the membership ends', async () => {
    const { manager, buildingId, user } = await openMoreWithPhoto();

    await manager.call('updateMember', { buildingId, userId: user.id, status: 'removed' });
    await screen.findByText(/no longer/);

    expect(listDeviceFiles().filter((file) => file.uri.includes(buildingId))).toEqual([]);
  });
});
