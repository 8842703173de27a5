import { ApiError } from '@lintel/core/contract/errors';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import type { LocalFile } from '../file-store';
import { getPorts, type Unsubscribe } from '../ports';
import { reportUnexpectedError } from '../utils/errors';
import { sanitizeFileName } from '../utils/file-name';
import { watchActiveBuildingIds } from './buildings';

export type { LocalFile };

const STORAGE_AREAS = ['cache', 'saved'] as const;
const ACCOUNT_DIRECTORY = 'account';
/** Also bounds how long a device keeps a photo whose deletion it was not told of. */
const CACHE_TTL_MS = 2 * millisecondsInWeek;

export interface LocalFileOptions {
  /** A `saved` file stays until it is deleted; a `cache` file expires. */
  area: (typeof STORAGE_AREAS)[number];
  /** The file is deleted when this membership ends. Every file is deleted at sign-out. */
  buildingId: string | null;
  /** Tells files of the same name apart. Defaults to a random id. */
  key?: string;
  fileName: string;
  mimeType: string;
}

/** Returns the handle of a file that may or may not be stored yet. */
export function defineLocalFile({
  area,
  buildingId,
  key = randomUUID(),
  fileName,
  mimeType,
}: LocalFileOptions): LocalFile {
  const path = [area, buildingId ?? ACCOUNT_DIRECTORY, key, sanitizeFileName(fileName)].join('/');
  return { path, mimeType };
}

/** Deletes the directory of the file's key. */
export function deleteLocalFile({ path }: LocalFile): Promise<void> {
  return getPorts().fileStore.deletePath(path.slice(0, path.lastIndexOf('/')));
}

export async function requireFileUri(file: LocalFile): Promise<string> {
  const uri = await getPorts().fileStore.getUri(file);
  if (!uri) throw new ApiError('not_found', 'file is no longer in the file store');
  return uri;
}

/** Moves a file out of the cache, where it could be evicted before it has been uploaded. */
export async function saveFileForUpload(
  cachedFile: LocalFile,
  buildingId: string,
): Promise<LocalFile> {
  const { mimeType } = cachedFile;
  const savedFile = defineLocalFile({ area: 'saved', buildingId, fileName: 'upload', mimeType });
  await getPorts().fileStore.importTemporaryFile(await requireFileUri(cachedFile), savedFile);
  await deleteLocalFile(cachedFile);
  return savedFile;
}

export function deleteCachedFiles(): Promise<void> {
  return getPorts().fileStore.deletePath('cache');
}

async function deleteInaccessibleFiles(activeBuildingIds: string[]): Promise<void> {
  const { fileStore } = getPorts();
  for (const area of STORAGE_AREAS) {
    for (const name of await fileStore.listEntries(area)) {
      if (name !== ACCOUNT_DIRECTORY && !activeBuildingIds.includes(name)) {
        await fileStore.deletePath(`${area}/${name}`);
      }
    }
  }
}

/** Acts only on a response of the server, so that nothing expires while the device is offline. */
export function startFileCleanupService(): Unsubscribe {
  let lastExpiryMs = 0;
  return watchActiveBuildingIds((buildingIds) => {
    deleteInaccessibleFiles(buildingIds).catch(reportUnexpectedError);
    if (Date.now() - lastExpiryMs < millisecondsInDay) return;
    lastExpiryMs = Date.now();
    getPorts()
      .fileStore.deleteOlderFiles('cache', lastExpiryMs - CACHE_TTL_MS)
      .catch(reportUnexpectedError);
  });
}
