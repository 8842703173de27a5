import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import { MAX_UPLOAD_BYTES, type MediaFile, type MediaPurpose } from '@lintel/core/contract/media';
import { and, eq } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import type { ServerConfig, ServerContext } from '../../../context';
import { requireFirstRow } from '../../../db/errors';
import { runTransaction } from '../../../db/transaction';
import { lockActiveUser } from '../../accounts/queries';
import { serializeMedia } from '../queries';
import { createMediaDirectory, flushFile, getMediaPath, removeMediaDirectory } from '../storage';
import { mediaFiles } from '../tables';
import { encodeImage, encodeThumbnail, imageQueues, type FileProperties } from './encode-image';

type Upload = ParsedInput<'uploadMedia'>;

const PDF_TYPE = 'application/pdf';
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const ACCEPTED_TYPES: Record<MediaPurpose, string[]> = {
  photo: IMAGE_TYPES,
  document: [...IMAGE_TYPES, PDF_TYPE],
};

/** Streams the upload to `path` and returns its size in bytes. */
async function receiveUpload(path: string, { purpose, file }: Upload): Promise<number> {
  const maxBytes = MAX_UPLOAD_BYTES[purpose];
  let sizeBytes = 0;
  async function* readWithinLimit(): AsyncGenerator<Uint8Array> {
    for await (const chunk of file) {
      sizeBytes += chunk.length;
      if (sizeBytes > maxBytes) {
        throw new ApiError('too_large', `file exceeds the ${purpose} limit of ${maxBytes} bytes`);
      }
      yield chunk;
    }
  }
  await pipeline(readWithinLimit, createWriteStream(path));
  return sizeBytes;
}

function describeMimeType(mimeType: string | undefined): string {
  if (mimeType === 'application/xml') return 'XML (such as SVG)';
  return mimeType ?? 'empty, text (such as SVG or HTML) or of an unknown type';
}

/** Reads the type from the bytes; the declared type and the file name are ignored. */
async function detectMimeType(path: string, purpose: MediaPurpose): Promise<string> {
  const mimeType = (await fileTypeFromFile(path))?.mime;
  if (mimeType && ACCEPTED_TYPES[purpose].includes(mimeType)) return mimeType;
  throw new ApiError(
    'unsupported_type',
    `file is ${describeMimeType(mimeType)}; ` +
      `a ${purpose} must be one of ${ACCEPTED_TYPES[purpose].join(', ')}`,
  );
}

async function writeImageVariants(
  config: ServerConfig,
  mediaId: string,
  purpose: MediaPurpose,
): Promise<FileProperties> {
  const uploadPath = getMediaPath(config, mediaId, 'upload');
  const fullPath = getMediaPath(config, mediaId, 'full');
  const thumbnailPath = getMediaPath(config, mediaId, 'thumbnail');
  const properties = await encodeImage(uploadPath, fullPath, purpose);
  await encodeThumbnail(fullPath, thumbnailPath);
  await Promise.all([flushFile(fullPath), flushFile(thumbnailPath), rm(uploadPath)]);
  return properties;
}

async function writeVariants(
  config: ServerConfig,
  mediaId: string,
  upload: Upload,
): Promise<FileProperties> {
  const { purpose } = upload;
  const uploadPath = getMediaPath(config, mediaId, 'upload');
  const sizeBytes = await receiveUpload(uploadPath, upload);
  const mimeType = await detectMimeType(uploadPath, purpose);
  if (mimeType !== PDF_TYPE) {
    return imageQueues[purpose](() => writeImageVariants(config, mediaId, purpose));
  }

  await flushFile(uploadPath);
  await rename(uploadPath, getMediaPath(config, mediaId, 'full'));
  return { mimeType, sizeBytes, width: null, height: null };
}

/** Stores an unattached file. After a failure, neither a row nor a file remains. */
export async function storeMedia(
  context: ServerContext,
  ownerId: string,
  upload: Upload,
): Promise<MediaFile> {
  const media = await runTransaction(context, async ({ db, clock }) => {
    await lockActiveUser(db, ownerId);
    return requireFirstRow(
      await db
        .insert(mediaFiles)
        .values({ ownerId, purpose: upload.purpose, status: 'uploading', createdAt: clock.now() })
        .returning(),
    );
  });
  const { id } = media;

  try {
    await createMediaDirectory(context.config, media);
    const properties = await writeVariants(context.config, id, upload);
    return await runTransaction(context, async ({ db }) => {
      await lockActiveUser(db, ownerId);
      const [row] = await db
        .update(mediaFiles)
        .set({ ...properties, status: 'stored' })
        .where(and(eq(mediaFiles.id, id), eq(mediaFiles.status, 'uploading')))
        .returning();
      if (!row) throw new ApiError('invalid_input', 'The upload expired before it was complete');
      return serializeMedia(row);
    });
  } catch (error) {
    await removeMediaDirectory(context.config, media);
    await context.db.delete(mediaFiles).where(eq(mediaFiles.id, id));
    // If an erasure removed the directory, that is reported instead of the resulting I/O error.
    await lockActiveUser(context.db, ownerId);
    throw error;
  }
}
