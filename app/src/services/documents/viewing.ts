import type { BuildingDocument } from '@lintel/core/contract/documents';
import { getMediaId } from '@lintel/core/contract/media';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TransferOptions } from '../../file-store';
import { getPorts } from '../../ports';
import { invalidateQueries, MEMORY_ONLY } from '../client/query-client';
import { getBuildingKey } from '../client/query-keys';
import { downloadFile } from '../downloads';
import { requireFileUri, type LocalFile } from '../files';
import { defineDocumentFile, findOfflineCopy } from './offline-copies';

export interface ViewableFile {
  file: LocalFile;
  uri: string;
  /** Differs from the document's if only an outdated offline copy is available. */
  fileUrl: string;
}

async function findStoredFile(file: LocalFile, fileUrl: string): Promise<ViewableFile | null> {
  const uri = await getPorts().fileStore.getUri(file);
  return uri ? { file, uri, fileUrl } : null;
}

async function loadIntoCache(
  document: BuildingDocument,
  options: TransferOptions,
): Promise<ViewableFile> {
  const { fileUrl } = document;
  const file = defineDocumentFile(document, 'cache');
  if (!(await findStoredFile(file, fileUrl))) {
    await downloadFile('getMedia', { mediaId: getMediaId(fileUrl) }, file, options);
  }
  return { file, fileUrl, uri: await requireFileUri(file) };
}

async function loadViewableFile(
  document: BuildingDocument,
  options: TransferOptions,
): Promise<ViewableFile> {
  const copy = findOfflineCopy(document.id);
  const savedFile = copy && (await findStoredFile(copy.file, copy.fileUrl));
  if (!savedFile) return loadIntoCache(document, options);
  if (savedFile.fileUrl === document.fileUrl) return savedFile;
  return loadIntoCache(document, options).catch(() => savedFile);
}

export function useViewableFile(
  document: BuildingDocument,
  onProgress: TransferOptions['onProgress'],
): UseQueryResult<ViewableFile> {
  return useQuery({
    queryKey: getBuildingKey(document.buildingId, 'document-file', document.fileUrl),
    queryFn: ({ signal }) => loadViewableFile(document, { signal, onProgress }),
    networkMode: 'always',
    // The file can be evicted or removed, and a URI is not valid after a restart.
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

/** An open viewer needs its file again after the offline copy has been removed. */
export function reloadViewableFiles(buildingId: string): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'document-file'));
}

export function openInSystemViewer(file: LocalFile): Promise<void> {
  return getPorts().fileStore.open(file);
}
