import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, rename, rm } from 'node:fs/promises';
import type { ServerConfig } from '../../../context';
import { flushFile, getMediaPath } from '../storage';
import { encodeInvertedImage, imageQueues, isLightImage } from './encode-image';

async function writeDarkVariant(config: ServerConfig, mediaId: string): Promise<void> {
  const fullPath = getMediaPath(config, mediaId, 'full');
  const darkPath = getMediaPath(config, mediaId, 'dark');
  // Another process can serve `darkPath` at any moment, so it must appear complete.
  const temporaryPath = `${darkPath}-${randomUUID()}`;
  try {
    const isLight = await isLightImage(getMediaPath(config, mediaId, 'thumbnail'));
    if (isLight) await encodeInvertedImage(fullPath, temporaryPath);
    else await copyFile(fullPath, temporaryPath);
    await flushFile(temporaryPath);
    await rename(temporaryPath, darkPath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    // If the upload was deleted meanwhile, the caller finds no file and reports that.
    if (existsSync(fullPath)) throw error;
  }
}

/** Few images are ever shown in their dark variant, so it is written at its first request. */
export async function ensureDarkVariant(config: ServerConfig, mediaId: string): Promise<void> {
  const darkPath = getMediaPath(config, mediaId, 'dark');
  if (existsSync(darkPath)) return;
  await imageQueues.document(async () => {
    // An earlier request in the queue may have written it.
    if (!existsSync(darkPath)) await writeDarkVariant(config, mediaId);
  });
}
