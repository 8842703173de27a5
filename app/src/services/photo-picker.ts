import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { t } from 'i18next';
import { getPorts } from '../ports';
import { showToast } from '../stores/toast';
import { deleteLocalFile } from './files';
import { storeResizedPhoto, type LocalPhoto } from './photo-resizing';

export type PhotoSource = 'camera' | 'library';

interface PickOptions {
  buildingId: string | null;
  maxCount: number;
}

export async function requestPhotoAccess(source: PhotoSource): Promise<boolean> {
  const { granted } = await (source === 'camera'
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  return granted;
}

/** Returns reduced copies in the file store, which the caller deletes; none if the user cancels. */
export async function pickPhotos(source: PhotoSource, options: PickOptions): Promise<LocalPhoto[]> {
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: options.maxCount > 1,
        selectionLimit: options.maxCount,
      }));
  return storePhotos(assets ?? [], options);
}

/** Returns, once, the result of a picker during which Android ended the app to free memory. */
export async function takeInterruptedPick(): Promise<ImagePickerAsset[] | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets : null;
}

/** Moves reduced copies of `assets` into the file store. */
export async function storePhotos(
  assets: ImagePickerAsset[],
  { buildingId, maxCount }: PickOptions,
): Promise<LocalPhoto[]> {
  // Browsers and older Android pickers ignore `selectionLimit`.
  if (assets.length > maxCount) {
    showToast(t('media.picker.overLimit', { count: maxCount }), { tone: 'info' });
  }

  const photos: LocalPhoto[] = [];
  try {
    // One at a time, because a decoded camera photo takes tens of megabytes.
    for (const asset of assets.slice(0, maxCount)) {
      photos.push(await storeResizedPhoto(asset, buildingId));
    }
    return photos;
  } catch (error) {
    await Promise.all(photos.map(deleteLocalFile));
    throw error;
  } finally {
    // The picker's copies are full size and can hold a GPS position.
    for (const { uri } of assets) getPorts().fileStore.deleteTemporaryFile(uri);
  }
}
