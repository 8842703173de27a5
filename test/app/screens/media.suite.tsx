import { describe, expect, jest, test } from '@jest/globals';
import { PhotoField } from '@lintel/app/src/components/media/PhotoField';
import { PortalHost } from '@lintel/app/src/components/ui/overlay/Portal';
import { initializeI18n } from '@lintel/app/src/i18n/initialize';
import { installPorts } from '@lintel/app/src/ports';
import { downloadFile, exportFile } from '@lintel/app/src/services/downloads';
import { defineLocalFile } from '@lintel/app/src/services/files';
import { pickPhotos } from '@lintel/app/src/services/photo-picker';
import { selectBuilding } from '@lintel/app/src/stores/building';
import { ThemeProvider } from '@lintel/app/src/theme/ThemeProvider';
import { getMediaId } from '@lintel/core/contract/media';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createFakeDevice } from '../../fakes/device';
import { dropRequest } from '../../fakes/network';
import { createBuilding } from '../../support/factories';
import { startAnotherSession } from '../../support/sessions';
import { advanceTime, fillField, openTab, pressButton, setOnline } from '../support/actions';
import { listDeviceFiles, mockPhotoPicker } from '../support/photos';
import { renderAppAs, restartApp } from '../support/render-app';

/** For tests that need the ports but no screen. */
function installFakeDevice() {
  const { ports } = createFakeDevice(createFakeBackend());
  installPorts(ports);
  return ports;
}

async function openMore() {
  const backend = createFakeBackend();
  const { buildingId, manager, addEmployee } = await createBuilding(backend);
  const user = await addEmployee();
  const device = await renderAppAs(backend, user);
  await openTab('More');

  const data = new FormData();
  data.append('purpose', 'photo');
  const { url } = await user.call('uploadMedia', { purpose: 'photo', file: null }, { data });
  return { backend, buildingId, manager, user, device, url, mediaId: getMediaId(url) };
}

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

describe('picking', () => {
  const options = { buildingId: null, maxCount: 1 };

  test.each([
    { width: 3024, height: 4032 },
    { width: 4032, height: 3024 },
    { width: 0, height: 0 },
  ])('a portrait photo reported as $width×$height becomes 1200×1600', async (reportedSize) => {
    installFakeDevice();
    mockPhotoPicker({ reportedSize });

    expect(await pickPhotos('camera', options)).toMatchObject([{ width: 1200, height: 1600 }]);
  });

  test('a small photo is not enlarged', async () => {
    installFakeDevice();
    mockPhotoPicker({ uprightSize: { width: 640, height: 480 } });

    expect(await pickPhotos('library', options)).toMatchObject([{ width: 640, height: 480 }]);
  });

  test('the quality is lowered until the photo fits in 1 MB', async () => {
    installFakeDevice();
    mockPhotoPicker({ fullQualityBytes: 1_800_000 });

    await pickPhotos('library', options);

    expect(listDeviceFiles().map((file) => file.size)).toEqual([900_000]);
  });

  test('photos beyond maxCount are left out', async () => {
    installFakeDevice();
    mockPhotoPicker({ photoCount: 5 });

    expect(await pickPhotos('library', { ...options, maxCount: 3 })).toHaveLength(3);
  });
});

describe('the photo field of a form', () => {
  function PhotoForm() {
    const [photos, setPhotos] = useState([]);
    return <PhotoField label="Photos" photos={photos} maxCount={2} onChange={setPhotos} />;
  }

  beforeEach(async () => {
    installFakeDevice();
    initializeI18n();
    selectBuilding(await createBuilding(createFakeBackend()));
    mockPhotoPicker({ photoCount: 2 });
    await renderAsync(
      <ThemeProvider>
        <QueryClientProvider client={new QueryClient()}>
          <PortalHost resetKey="test">
            <PhotoForm />
          </PortalHost>
        </QueryClientProvider>
      </ThemeProvider>,
    );
    await pressButton('Add photo');
    await pressButton('Choose from library');
  });

  test('offers no more than maxCount photos', () => {
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('deletes the file of a removed photo', async () => {
    await pressButton('Remove photo 1');

    expect(listDeviceFiles()).toHaveLength(1);
  });

  test('opens the gallery at the pressed photo', async () => {
    await pressButton('View photo 2');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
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

describe('downloads', () => {
  const pdf = { fileName: 'Plan.pdf', mimeType: 'application/pdf' };

  function definePdf(fileName = pdf.fileName) {
    return defineLocalFile({ ...pdf, area: 'saved', buildingId: null, key: 'safety', fileName });
  }

  test('names that differ only in non-Latin letters are two files', async () => {
    const { mediaId } = await openMore();
    const fileNames = ['Évacuation 避難.pdf', 'Évacuation 消防.pdf'];

    for (const fileName of fileNames) {
      await downloadFile('getMedia', { mediaId }, definePdf(fileName));
    }

    expect(new Set(listDeviceFiles().map((file) => file.name))).toEqual(new Set(fileNames));
  });

  test('a name cannot leave its directory', () => {
    expect(definePdf('../Floor 1/2.pdf').path).toBe('saved/account/safety/_._Floor 1_2.pdf');
  });

  test('an interrupted download leaves no file', async () => {
    const { device, mediaId } = await openMore();
    device.network.interceptCalls('getMedia', dropRequest);

    await expect(downloadFile('getMedia', { mediaId }, definePdf())).rejects.toMatchObject({
      name: 'ConnectionError',
    });

    expect(listDeviceFiles()).toEqual([]);
  });

  test('an export refreshes an expired token and opens the share sheet', async () => {
    const { mediaId } = await openMore();
    jest.setSystemTime(addHours(Date.now(), 1));

    await act(() => exportFile('getMedia', { mediaId }, pdf));

    const [uri] = jest.mocked(shareAsync).mock.lastCall!;
    expect(new File(uri).textSync()).toBe(`full of ${mediaId}`);
  });

  test('a file opens by a view intent on Android, and in the share sheet on iOS', async () => {
    const { fileStore } = installFakeDevice();

    await fileStore.open(definePdf());

    const callCounts = [startActivityAsync, shareAsync].map(
      (mock) => jest.mocked(mock).mock.calls.length,
    );
    expect(callCounts).toEqual(Platform.select({ android: [1, 0], ios: [0, 1] }));
  });

  test('a file opens in the share sheet if no viewer is installed', async () => {
    const { fileStore } = installFakeDevice();
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

    await fileStore.open(definePdf());

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Plan\.pdf$/), {
      mimeType: pdf.mimeType,
    });
  });
});
