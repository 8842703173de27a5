import type { RequestInput } from '@lintel/core/contract/api';
import type { BuildingDocument, DocumentFolder } from '@lintel/core/contract/documents';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { showToast } from '../../stores/toast';
import { describeDocumentError } from '../../utils/document-text';
import { mapMissingRecordToNull } from '../../utils/errors';
import { callApi } from '../client/api';
import { listCachedItems, usePagedQuery, type PagedQuery } from '../client/pagination';
import { invalidateQueries, MEMORY_ONLY } from '../client/query-client';
import { getBuildingKey } from '../client/query-keys';
import type { EventHandlers } from '../client/socket';
import type { PickedFile } from '../file-picker';
import { saveFileForUpload } from '../files';
import { defineOutboxKind, useOutboxItems, type OutboxItem } from '../outbox/queue';

export interface DocumentFilter {
  folder?: DocumentFolder;
  search: string;
}

interface DocumentTarget extends Pick<BuildingDocument, 'buildingId' | 'folder' | 'title'> {
  /** The document whose file is replaced. Without it, a document is created. */
  documentId?: string;
}

type DocumentPayload = DocumentTarget & Pick<BuildingDocument, 'mimeType' | 'sizeBytes'>;

/** A file that is not published yet. */
export type QueuedDocument = OutboxItem<DocumentPayload>;

function getDocumentsKey(buildingId: string, ...parts: unknown[]): QueryKey {
  return getBuildingKey(buildingId, 'documents', ...parts);
}

function reloadDocuments({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getDocumentsKey(buildingId));
}

export function useDocuments(
  buildingId: string,
  filter: DocumentFilter,
  enabled: boolean,
): PagedQuery<BuildingDocument> {
  const isSearch = filter.search !== '';
  return usePagedQuery({
    queryKey: getDocumentsKey(buildingId, 'list', filter),
    fetchPage: (cursor) => callApi('listDocuments', { buildingId, ...filter, cursor }),
    enabled,
    keepsPreviousItems: isSearch,
    meta: isSearch ? MEMORY_ONLY : undefined,
  });
}

/** A document occurs once for each cached list that has it, its latest version first. */
export function listCachedDocuments(buildingId: string): BuildingDocument[] {
  return listCachedItems(getDocumentsKey(buildingId, 'list'));
}

/** Resolves to null if the document has been deleted. */
export function useDocument(
  buildingId: string,
  documentId: string,
): UseQueryResult<BuildingDocument | null> {
  return useQuery({
    queryKey: getDocumentsKey(buildingId, 'detail', documentId),
    queryFn: () => callApi('getDocument', { buildingId, documentId }).catch(mapMissingRecordToNull),
  });
}

export async function updateDocument(input: RequestInput<'updateDocument'>): Promise<void> {
  await reloadDocuments(await callApi('updateDocument', input));
}

const documentOutbox = defineOutboxKind<DocumentPayload>({
  name: 'document',
  purpose: 'document',
  sendItem: async ({ id, payload, fileUrls: [fileUrl = ''] }) => {
    const { buildingId, documentId, folder, title } = payload;
    if (documentId) await callApi('updateDocument', { buildingId, documentId, fileUrl });
    else await callApi('createDocument', { id, buildingId, folder, title, fileUrl });
    await reloadDocuments(payload);
    showToast(t(`documents.form.${documentId ? 'saved' : 'uploaded'}`, { title }));
  },
  describeError: describeDocumentError,
});

export async function queueDocument(target: DocumentTarget, file: PickedFile): Promise<void> {
  const { buildingId } = target;
  documentOutbox.enqueue({
    buildingId,
    payload: { ...target, mimeType: file.mimeType, sizeBytes: file.sizeBytes },
    files: [await saveFileForUpload(file, buildingId)],
  });
}

export function useQueuedDocuments(buildingId: string): QueuedDocument[] {
  return useOutboxItems(documentOutbox, buildingId);
}

export async function deleteDocument({ id, buildingId }: BuildingDocument): Promise<void> {
  await callApi('deleteDocument', { buildingId, documentId: id });
  void reloadDocuments({ buildingId });
}

export const documentEventHandlers: EventHandlers = { 'documents:changed': reloadDocuments };
