import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaVariant } from '@lintel/core/contract/media';
import type { ServerConfig } from '../../context';
import type { MediaRow } from './tables';

/**
 * Each upload has a directory of its own. Removing it removes every variant, and makes an upload
 * that is still in progress fail instead of writing more files.
 */
export function getMediaDirectory({ dataDirectory }: ServerConfig, mediaId: string): string {
  return join(dataDirectory, 'media', mediaId.slice(0, 2), mediaId);
}

/** `upload` holds the bytes as received, until they have been processed. */
export function getMediaPath(
  config: ServerConfig,
  mediaId: string,
  variant: MediaVariant | 'upload',
): string {
  return join(getMediaDirectory(config, mediaId), variant);
}

/**
 * Holds an empty directory named after each photo of the user. With it, erasure also finds photos
 * that have no row because the database was restored from an older backup.
 */
function getPhotoIndexDirectory({ dataDirectory }: ServerConfig, ownerId: string): string {
  return join(dataDirectory, 'owners', ownerId);
}

async function createDirectory(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
}

function removeDirectory(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 3 });
}

export async function createMediaDirectory(
  config: ServerConfig,
  { id, ownerId, purpose }: MediaRow,
): Promise<void> {
  if (ownerId && purpose === 'photo') {
    await createDirectory(join(getPhotoIndexDirectory(config, ownerId), id));
  }
  await createDirectory(getMediaDirectory(config, id));
}

export async function removeMediaDirectory(
  config: ServerConfig,
  { id, ownerId }: Pick<MediaRow, 'id' | 'ownerId'>,
): Promise<void> {
  await removeDirectory(getMediaDirectory(config, id));
  if (ownerId) await removeDirectory(join(getPhotoIndexDirectory(config, ownerId), id));
}

export async function removeIndexedPhotos(config: ServerConfig, ownerId: string): Promise<void> {
  const indexDirectory = getPhotoIndexDirectory(config, ownerId);
  if (!existsSync(indexDirectory)) return;
  for (const id of await readdir(indexDirectory)) {
    await removeMediaDirectory(config, { id, ownerId });
  }
  await removeDirectory(indexDirectory);
}

/** Resolves when the file's content has reached the disk. */
export async function flushFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}
