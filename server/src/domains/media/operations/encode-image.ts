import { ApiError } from '@lintel/core/contract/errors';
import {
  MAX_PHOTO_SIDE_PIXELS,
  MAX_UPLOAD_BYTES,
  type MediaFile,
  type MediaPurpose,
} from '@lintel/core/contract/media';
import pLimit from 'p-limit';
import sharp, { type Matrix3x3, type Metadata, type Sharp } from 'sharp';
import { OutageError } from '../../../outage';

/** Admits the output of a 50-megapixel camera, 8192 × 6144. */
const MAX_INPUT_PIXELS = 51_000_000;
/** Decoding buffers hundreds of rows, so its memory grows with the width. */
const MAX_INPUT_SIDE_PIXELS = 10_000;
/** For an image that cannot be decoded row by row. It admits a progressive 13-megapixel photo. */
const MAX_DECODED_BYTES = 40_000_000;
/** libwebp holds the file and an RGBA frame. */
const WEBP_BYTES_PER_PIXEL = 5;
/** The `document` limit is the largest texture that older phones can draw. */
const MAX_SIDE_PIXELS: Record<MediaPurpose, number> = {
  photo: MAX_PHOTO_SIDE_PIXELS,
  document: 4096,
};
const THUMBNAIL_SIDE_PIXELS = 480;
const THUMBNAIL_QUALITY = 75;
/** Tried in order until the output is within the size limit. */
const JPEG_QUALITIES = [85, 70, 50, 30, 10];
/** What white and black become in a dark variant. The first is the dark theme's card color. */
const DARK_BACKGROUND_RGB = [21, 23, 31];
const DARK_FOREGROUND_LEVEL = 235;
const MAX_LEVEL = 255;
/** Rotates hues by 180 degrees at constant luminance, which undoes the hue shift of an inversion. */
const HUE_ROTATION: Matrix3x3 = [
  [-0.574, 1.43, 0.144],
  [0.426, 0.43, 0.144],
  [0.426, 1.43, -0.856],
];
/** sharp's errors have no code; this is how libvips words a failed system call. */
const IO_ERROR_MESSAGE = /(unix|system) error|write error/;

// The cache would keep decoded images in memory and deleted files open.
sharp.cache(false);
// Each further thread would need its own row buffers.
sharp.concurrency(1);

// Decoding one image at a time bounds memory. Photos have their own queue, so that a chat message
// does not wait for large documents.
export const imageQueues = { photo: pLimit(1), document: pLimit(1) };

export type FileProperties = Omit<MediaFile, 'url'>;

function getDecodedBytes({
  width,
  height,
  channels,
  format,
  depth,
  chromaSubsampling,
}: Metadata): number {
  if (format === 'webp') return width * height * WEBP_BYTES_PER_PIXEL;
  // libjpeg holds 16-bit coefficients, and subsampling halves their number.
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? channels / 2 : channels;
  return width * height * samplesPerPixel * bytesPerSample;
}

function checkDimensions(metadata: Metadata): void {
  const { width, height, format, depth, isProgressive } = metadata;
  const maxSide = depth === 'ushort' ? MAX_INPUT_SIDE_PIXELS / 2 : MAX_INPUT_SIDE_PIXELS;
  const createError = (limit: string): ApiError =>
    new ApiError('too_large', `file has ${width} x ${height} pixels; the limit is ${limit}`);

  if (width * height > MAX_INPUT_PIXELS) throw createError(`${MAX_INPUT_PIXELS} in total`);
  if (Math.max(width, height) > maxSide) throw createError(`${maxSide} on each side`);
  const isDecodedWhole = isProgressive || format === 'webp';
  if (isDecodedWhole && getDecodedBytes(metadata) > MAX_DECODED_BYTES) {
    throw createError(`${MAX_DECODED_BYTES} decoded bytes if progressive, interlaced or WebP`);
  }
}

/** sharp writes no EXIF, XMP or IPTC metadata unless asked to. */
function loadUprightImage(path: string, maxSide: number): Sharp {
  return sharp(path, { autoOrient: true, failOn: 'error' }).resize(maxSide, maxSide, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

function convertToJpeg(image: Sharp, quality: number): Sharp {
  // Optimized coding would buffer the whole image.
  return image.flatten({ background: 'white' }).jpeg({ quality, optimizeCoding: false });
}

function rethrowImageError(error: Error): never {
  if (IO_ERROR_MESSAGE.test(error.message)) {
    throw new OutageError('An image file cannot be read or written', { cause: error });
  }
  throw new ApiError('unsupported_type', 'file is a damaged or incomplete image');
}

/** Streams to the file, because output buffers would stay in memory until a garbage collection. */
async function writeImage(image: Sharp, outputPath: string): Promise<FileProperties> {
  const { format, size, width, height } = await image.toFile(outputPath).catch(rethrowImageError);
  return { mimeType: `image/${format}`, sizeBytes: size, width, height };
}

/** Writes the image upright, without metadata and within the limits of `purpose`. */
export async function encodeImage(
  inputPath: string,
  outputPath: string,
  purpose: MediaPurpose,
): Promise<FileProperties> {
  const metadata = await sharp(inputPath, { limitInputPixels: false })
    .metadata()
    .catch(rethrowImageError);
  checkDimensions(metadata);

  const loadImage = (): Sharp => loadUprightImage(inputPath, MAX_SIDE_PIXELS[purpose]);
  const maxBytes = MAX_UPLOAD_BYTES[purpose];
  // JPEG would blur the lines and text of a drawing.
  if (purpose === 'document' && metadata.format === 'png') {
    const png = await writeImage(loadImage().png(), outputPath);
    if (png.sizeBytes <= maxBytes) return png;
  }
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await writeImage(convertToJpeg(loadImage(), quality), outputPath);
    if (jpeg.sizeBytes <= maxBytes) return jpeg;
  }
  throw new ApiError('too_large', `file cannot be encoded in ${maxBytes} bytes`);
}

/** Whether the mean of an opaque image is lighter than mid-gray. */
export async function isLightImage(path: string): Promise<boolean> {
  const { channels } = await sharp(path).stats().catch(rethrowImageError);
  return channels.reduce((sum, { mean }) => sum + mean, 0) / channels.length > MAX_LEVEL / 2;
}

/** Swaps light and dark and keeps the hues and the format. Transparent areas count as white. */
export async function encodeInvertedImage(inputPath: string, outputPath: string): Promise<void> {
  const slopes = DARK_BACKGROUND_RGB.map((level) => (level - DARK_FOREGROUND_LEVEL) / MAX_LEVEL);
  const offsets = slopes.map(() => DARK_FOREGROUND_LEVEL);
  const image = sharp(inputPath).flatten({ background: 'white' });
  await writeImage(image.recomb(HUE_ROTATION).linear(slopes, offsets), outputPath);
}

export async function encodeThumbnail(inputPath: string, outputPath: string): Promise<void> {
  const image = loadUprightImage(inputPath, THUMBNAIL_SIDE_PIXELS);
  await writeImage(convertToJpeg(image, THUMBNAIL_QUALITY), outputPath);
}
