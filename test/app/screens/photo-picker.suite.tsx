import { beforeEach, describe, expect, test } from '@jest/globals';
import { PhotoField } from '@lintel/app/src/components/media/PhotoField';
import { PortalHost } from '@lintel/app/src/components/ui/overlay/Portal';
import { initializeI18n } from '@lintel/app/src/i18n/initialize';
import { queryClient } from '@lintel/app/src/services/client/query-client';
import { pickPhotos } from '@lintel/app/src/services/photo-picker';
import { selectBuilding } from '@lintel/app/src/stores/building';
import { ThemeProvider } from '@lintel/app/src/theme/ThemeProvider';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeBackend } from '../../fakes/backend';
import { createBuilding } from '../../support/factories';
import { pressButton } from '../support/actions';
import { installFakeDevice } from '../support/media';
import { listDeviceFiles, mockPhotoPicker } from '../support/photos';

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
        <QueryClientProvider client={queryClient}>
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
