import { ApiError } from '@lintel/core/contract/errors';
import { MAX_PHOTO_SIDE_PIXELS, MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { getPorts } from '../ports';
import { defineLocalFile, deleteLocalFile, type LocalFile } from './files';

interface Size {
  width: number;
  height: number;
}

export type LocalPhoto = LocalFile & Size;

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

/** Stores a JPEG copy of `asset` that is within the size limits of an upload. */
export async function storeResizedPhoto(
  asset: ImagePickerAsset,
  buildingId: string | null,
): Promise<LocalPhoto> {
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
