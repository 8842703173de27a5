import { readdir } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { getMediaId, type MediaPurpose, type MediaVariant } from '@lintel/core/contract/media';
import sharp from 'sharp';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

export function createJpeg({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Has the signature of a PDF, padded with spaces to `sizeBytes`. */
export function createPdf(sizeBytes = 200) {
  const pdf = Buffer.alloc(sizeBytes, ' ');
  pdf.write('%PDF-1.7\n');
  return pdf;
}

export function createUploadForm(purpose: MediaPurpose, content: Uint8Array | string) {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', new Blob([Buffer.from(content)]));
  return form;
}

export function uploadFile(client: ApiClient, purpose: MediaPurpose, content: Uint8Array | string) {
  const data = createUploadForm(purpose, content);
  return client.call('uploadMedia', { purpose, file: content }, { data });
}

/** Returns the URL of a new, unattached photo. */
export async function uploadPhoto(client: ApiClient) {
  return (await uploadFile(client, 'photo', await createJpeg())).url;
}

/** Returns the response, whatever its status; its `data` is a Buffer. */
export function downloadMedia(client: ApiClient, url: string, variant?: MediaVariant) {
  return client.send(
    'getMedia',
    { mediaId: getMediaId(url), variant },
    { responseType: 'arraybuffer' },
  );
}

/** The paths of the files in DATA_DIR: all of them, or those of one upload. */
export async function listStoredFiles({ context }: TestServer, url?: string) {
  const { dataDirectory } = context.config;
  if (!existsSync(dataDirectory)) return [];
  const entries = await readdir(dataDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => !url || path.includes(getMediaId(url)));
}
