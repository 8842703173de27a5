import { ApiError } from '@lintel/core/contract/errors';
import { MAX_PHOTO_SIDE_PIXELS, MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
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
import { defineLocalFile, deleteLocalFile, type LocalFile } from './files';

export type PhotoSource = 'camera' | 'library';

interface Size {
  width: number;
  height: number;
}

export type LocalPhoto = LocalFile & Size;

interface PickOptions {
  buildingId: string | null;
  maxCount: number;
}

/** Tried in order until the photo is within the upload limit. */
const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3, 0.1];

function exceedsMaxSide({ width, height }: Size): boolean {
  return Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS;
}

async function renderResizedImage(uri: string, size: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  if (exceedsMaxSide(size)) {
    context.resize({ [size.width > size.height ? 'width' : 'height']: MAX_PHOTO_SIDE_PIXELS });
  }
  try {
    return await context.renderAsync();
  } catch {
    throw new ApiError('unsupported_type', 'The picked file could not be decoded as an image');
  } finally {
    context.release();
  }
}

/** A picker can report a size of zero, or the size before the EXIF rotation. */
async function renderWithinMaxSide(asset: ImagePickerAsset): Promise<ImageRef> {
  const image = await renderResizedImage(asset.uri, asset);
  if (!exceedsMaxSide(image)) return image;
  const uprightSize = { width: image.width, height: image.height };
  image.release();
  return renderResizedImage(asset.uri, uprightSize);
}

async function storePhoto(asset: ImagePickerAsset, buildingId: string | null): Promise<LocalPhoto> {
  const file = defineLocalFile({
    area: 'saved',
    buildingId,
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
  });
  const image = await renderWithinMaxSide(asset);
  try {
    for (const quality of JPEG_QUALITIES) {
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      const sizeBytes = await getPorts().fileStore.importTemporaryFile(uri, file);
      if (sizeBytes <= MAX_UPLOAD_BYTES.photo) return { ...file, width, height };
    }
  } finally {
    image.release();
  }
  await deleteLocalFile(file);
  throw new ApiError('too_large', `The photo cannot be encoded in ${MAX_UPLOAD_BYTES.photo} bytes`);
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
    for (const asset of assets.slice(0, maxCount)) photos.push(await storePhoto(asset, buildingId));
    return photos;
  } catch (error) {
    await Promise.all(photos.map(deleteLocalFile));
    throw error;
  } finally {
    // The picker's copies are full size and can hold a GPS position.
    for (const { uri } of assets) getPorts().fileStore.deleteTemporaryFile(uri);
  }
}
