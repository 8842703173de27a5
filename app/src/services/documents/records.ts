import type { RequestInput } from '@lintel/core/contract/api';
import type { BuildingDocument, DocumentFolder } from '@lintel/core/contract/documents';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { isMissingRecordError } from '../../utils/errors';
import { callApi } from '../client/api';
import { usePagedQuery, type PagedQuery } from '../client/pagination';
import { invalidateQueries } from '../client/query-client';
import { getBuildingKey } from '../client/query-keys';
import type { EventHandlers } from '../client/socket';

export interface DocumentFilter {
  folder?: DocumentFolder;
  search: string;
}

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
    meta: isSearch ? { maxStoredAgeMs: 0 } : undefined,
  });
}

/** Resolves to null if the document has been deleted. */
export function useDocument(
  buildingId: string,
  documentId: string,
): UseQueryResult<BuildingDocument | null> {
  return useQuery({
    queryKey: getDocumentsKey(buildingId, 'detail', documentId),
    queryFn: () =>
      callApi('getDocument', { buildingId, documentId }).catch((error: unknown) => {
        if (isMissingRecordError(error)) return null;
        throw error;
      }),
  });
}

export async function createDocument(input: RequestInput<'createDocument'>): Promise<void> {
  await reloadDocuments(await callApi('createDocument', input));
}

export async function updateDocument(input: RequestInput<'updateDocument'>): Promise<void> {
  await reloadDocuments(await callApi('updateDocument', input));
}

export async function deleteDocument({ id, buildingId }: BuildingDocument): Promise<void> {
  await callApi('deleteDocument', { buildingId, documentId: id });
  void reloadDocuments({ buildingId });
}

export const documentEventHandlers: EventHandlers = { 'documents:changed': reloadDocuments };
