import { ApiError } from '@lintel/core/contract/errors';
import {
  MAX_PHOTO_SIDE_PIXELS,
  MAX_UPLOAD_BYTES,
  type MediaPurpose,
} from '@lintel/core/contract/media';
import sharp, { type Sharp } from 'sharp';

/** Admits the output of a 50-megapixel camera, 8192 × 6144. */
const MAX_INPUT_PIXELS = 51_000_000;
/** An A3 page at 300 dpi fits within the `document` limit. */
const MAX_SIDE_PIXELS: Record<MediaPurpose, number> = {
  photo: MAX_PHOTO_SIDE_PIXELS,
  document: 5000,
};
const THUMBNAIL_SIDE_PIXELS = 480;
/** Tried in order until the output is within the size limit. */
const JPEG_QUALITIES = [85, 70, 50, 30, 10];

// The cache would keep decoded images in memory and deleted files open.
sharp.cache(false);

export interface EncodedImage {
  data: Buffer;
  mimeType: string;
  width: number;
  height: number;
}

/** sharp writes no EXIF, XMP or IPTC metadata unless asked to. */
function loadUprightImage(input: string | Buffer, maxSide: number): Sharp {
  return sharp(input, { autoOrient: true, failOn: 'error' }).resize(maxSide, maxSide, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

function convertToJpeg(image: Sharp, quality: number): Sharp {
  // Optimized coding would buffer the whole image.
  return image.flatten({ background: 'white' }).jpeg({ quality, optimizeCoding: false });
}

function rejectDamagedImage(): never {
  throw new ApiError('unsupported_type', 'file is a damaged or incomplete image');
}

async function renderImage(image: Sharp): Promise<EncodedImage> {
  const { data, info } = await image
    .toBuffer({ resolveWithObject: true })
    .catch(rejectDamagedImage);
  return { data, mimeType: `image/${info.format}`, width: info.width, height: info.height };
}

/** Returns the image upright, without metadata and within the limits of `purpose`. */
export async function encodeImage(path: string, purpose: MediaPurpose): Promise<EncodedImage> {
  const { width, height, format } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(rejectDamagedImage);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      'too_large',
      `file has ${width} x ${height} pixels; the limit is ${MAX_INPUT_PIXELS}`,
    );
  }

  const maxSide = MAX_SIDE_PIXELS[purpose];
  const maxBytes = MAX_UPLOAD_BYTES[purpose];
  // JPEG would blur the lines and text of a drawing.
  if (purpose === 'document' && format === 'png') {
    const png = await renderImage(loadUprightImage(path, maxSide).png());
    if (png.data.length <= maxBytes) return png;
  }
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await renderImage(convertToJpeg(loadUprightImage(path, maxSide), quality));
    if (jpeg.data.length <= maxBytes) return jpeg;
  }
  throw new ApiError('too_large', `file cannot be encoded in ${maxBytes} bytes`);
}

export function encodeThumbnail({ data }: EncodedImage): Promise<EncodedImage> {
  return renderImage(convertToJpeg(loadUprightImage(data, THUMBNAIL_SIDE_PIXELS), 75));
}
