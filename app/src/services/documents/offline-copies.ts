import type { BuildingDocument } from '@lintel/core/contract/documents';
import { getMediaId } from '@lintel/core/contract/media';
import { create } from 'zustand';
import type { Unsubscribe } from '../../ports';
import { syncStoreAcrossTabs } from '../../stores/tab-sync';
import { createUserStore } from '../../stores/user-stores';
import { getDocumentFileName } from '../../utils/document-text';
import { reportUnexpectedError } from '../../utils/errors';
import { watchActiveBuildingIds } from '../buildings';
import { callApi } from '../client/api';
import type { EventHandlers } from '../client/socket';
import { downloadFile } from '../downloads';
import { defineLocalFile, deleteLocalFile, type LocalFile } from '../files';

export interface OfflineCopy {
  /** As the server last described it. */
  document: BuildingDocument;
  file: LocalFile;
  /** The URL from which `file` came. The copy is outdated if the document has another one. */
  fileUrl: string;
}

const STORE_KEY = 'offline-documents';

const useCopyStore = createUserStore<{ copies: OfflineCopy[] }>(STORE_KEY, { copies: [] });

/** The progress of each running download, from 0 to 1, by document id. */
const useProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function useOfflineCopies(): OfflineCopy[] {
  return useCopyStore(({ copies }) => copies);
}

function selectCopy(copies: OfflineCopy[], documentId: string): OfflineCopy | undefined {
  return copies.find(({ document }) => document.id === documentId);
}

export function useOfflineCopy(documentId: string): OfflineCopy | undefined {
  return useCopyStore(({ copies }) => selectCopy(copies, documentId));
}

export function findOfflineCopy(documentId: string): OfflineCopy | undefined {
  return selectCopy(useCopyStore.getState().copies, documentId);
}

/** Undefined unless the document is being downloaded. */
export function useDownloadProgress(documentId: string): number | undefined {
  return useProgressStore((progressById) => progressById[documentId]);
}

function setCopy(documentId: string, copy: OfflineCopy | null): void {
  useCopyStore.setState(({ copies }) => ({
    copies: copies.filter(({ document }) => document.id !== documentId).concat(copy ?? []),
  }));
}

/** Keyed by the file's id, so that neither equal titles nor two versions share a path. */
export function defineDocumentFile(document: BuildingDocument, area: 'cache' | 'saved'): LocalFile {
  return defineLocalFile({
    area,
    buildingId: document.buildingId,
    key: `document-${getMediaId(document.fileUrl)}`,
    fileName: getDocumentFileName(document),
    mimeType: document.mimeType,
  });
}

/** An outdated copy stays until its replacement is complete. */
export async function saveOfflineCopy(document: BuildingDocument): Promise<void> {
  const { id, fileUrl } = document;
  const file = defineDocumentFile(document, 'saved');
  const onProgress = (progress?: number): void => useProgressStore.setState({ [id]: progress });
  onProgress(0);
  try {
    await downloadFile('getMedia', { mediaId: getMediaId(fileUrl) }, file, { onProgress });
    const previousCopy = findOfflineCopy(id);
    setCopy(id, { document, file, fileUrl });
    if (previousCopy && previousCopy.fileUrl !== fileUrl) await deleteLocalFile(previousCopy.file);
  } finally {
    onProgress(undefined);
  }
}

export async function removeOfflineCopy({ document, file }: OfflineCopy): Promise<void> {
  await deleteLocalFile(file);
  setCopy(document.id, null);
}

/** Applies renames, moves and replacements, and removes the copies of deleted documents. */
async function reconcileCopies({ buildingId }: { buildingId: string }): Promise<void> {
  const documentIds = useCopyStore
    .getState()
    .copies.filter(({ document }) => document.buildingId === buildingId)
    .map(({ document }) => document.id);
  if (documentIds.length === 0) return;

  const { items } = await callApi('findDocuments', { buildingId, documentIds });
  for (const documentId of documentIds) {
    // The user can have removed or updated the copy during the request.
    const copy = findOfflineCopy(documentId);
    if (!copy) continue;
    const document = items.find(({ id }) => id === documentId);
    if (document) setCopy(documentId, { ...copy, document });
    else await removeOfflineCopy(copy);
  }
}

/** The files of the other buildings are deleted by `startFileCleanupService`. */
function retainCopies(buildingIds: string[]): void {
  useCopyStore.setState(({ copies }) => ({
    copies: copies.filter(({ document }) => buildingIds.includes(document.buildingId)),
  }));
  for (const buildingId of buildingIds) {
    reconcileCopies({ buildingId }).catch(reportUnexpectedError);
  }
}

export function startOfflineCopyService(): Unsubscribe {
  const subscriptions = [
    syncStoreAcrossTabs(useCopyStore, STORE_KEY),
    watchActiveBuildingIds(retainCopies),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe?.();
  };
}

export const offlineCopyEventHandlers: EventHandlers = { 'documents:changed': reconcileCopies };
