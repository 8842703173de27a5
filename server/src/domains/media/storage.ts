import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaVariant } from '@lintel/core/contract/media';
import type { ServerConfig } from '../../context';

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

export async function removeMediaDirectory(config: ServerConfig, mediaId: string): Promise<void> {
  await rm(getMediaDirectory(config, mediaId), { recursive: true, force: true, maxRetries: 3 });
}
