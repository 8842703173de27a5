import {
  getMediaId,
  type MediaFile,
  type MediaPurpose,
  type MediaVariant,
} from '@lintel/core/contract/media';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import type { LocalFile, TransferOptions } from '../file-store';
import { getPorts } from '../ports';
import { getActiveBuildingId, useBuildingStore } from '../stores/building';
import { callApi } from './client/api';
import { MEMORY_ONLY, queryClient } from './client/query-client';
import { downloadFile } from './downloads';
import { defineLocalFile, deleteCachedFiles, deleteLocalFile, requireFileUri } from './files';

/** A media URL, or a file that has not been uploaded. */
export type ImageSource = string | LocalFile;

const IMAGE_KEY = 'image';

const UPLOAD_TIMEOUT_MS: Record<MediaPurpose, number> = {
  photo: 3 * millisecondsInMinute,
  document: 20 * millisecondsInMinute,
};

export function getImageKey(source: ImageSource): string {
  return typeof source === 'string' ? source : source.path;
}

/** The local file stays, so that a failed upload can be repeated; delete it once it is attached. */
export async function uploadFile(
  file: LocalFile,
  purpose: MediaPurpose,
  { onProgress, signal }: TransferOptions = {},
): Promise<MediaFile> {
  await requireFileUri(file);
  const form = new FormData();
  form.append('purpose', purpose);
  await getPorts().fileStore.appendToForm(form, 'file', file);
  return callApi(
    'uploadMedia',
    { purpose, file },
    {
      data: form,
      signal,
      timeout: UPLOAD_TIMEOUT_MS[purpose],
      onUploadProgress: ({ progress }) => progress && onProgress?.(progress),
    },
  );
}

function defineCachedImage(
  url: string,
  variant: MediaVariant,
  buildingId: string | null,
): LocalFile {
  return defineLocalFile({
    area: 'cache',
    buildingId,
    key: getMediaId(url),
    // Image decoders go by the bytes, so this name and type also serve for a PNG.
    fileName: `${variant}.jpg`,
    mimeType: 'image/jpeg',
  });
}

/** Deletes all variants, which share a key. */
export function deleteCachedImage(url: string, buildingId: string): Promise<void> {
  return deleteLocalFile(defineCachedImage(url, 'full', buildingId));
}

async function loadImage(
  url: string,
  variant: MediaVariant,
  buildingId: string | null,
): Promise<string> {
  const file = defineCachedImage(url, variant, buildingId);
  const cachedUri = await getPorts().fileStore.getUri(file);
  if (cachedUri) return cachedUri;
  await downloadFile('getMedia', { mediaId: getMediaId(url), variant }, file);
  return requireFileUri(file);
}

function defineImageQuery(
  source: ImageSource,
  variant: MediaVariant,
  buildingId: string | null,
): UseQueryOptions<string> {
  return {
    queryKey: [IMAGE_KEY, buildingId, source, variant],
    queryFn: () =>
      typeof source === 'string' ? loadImage(source, variant, buildingId) : requireFileUri(source),
    networkMode: 'always',
    // The system can evict the file, and a URI is not valid after a restart.
    staleTime: 0,
    meta: MEMORY_ONLY,
  };
}

/** Resolves to a local URI. A media URL is downloaded once, into the open building's cache. */
export function useImageUri(source: ImageSource, variant: MediaVariant): UseQueryResult<string> {
  const buildingId = useBuildingStore(getActiveBuildingId);
  return useQuery(defineImageQuery(source, variant, buildingId));
}

/** Caches an image before it is shown. Never rejects: showing the image tries again. */
export function prefetchImage(
  url: string,
  variant: MediaVariant,
  buildingId: string,
): Promise<void> {
  return queryClient.prefetchQuery(defineImageQuery(url, variant, buildingId));
}

/** Drops every cached photo, because the cache does not record whose each one is. */
export async function resetImageCache(): Promise<void> {
  await deleteCachedFiles();
  await queryClient.resetQueries({ queryKey: [IMAGE_KEY] });
}
