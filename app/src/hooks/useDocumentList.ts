import type { BuildingDocument, DocumentFolder } from '@lintel/core/contract/documents';
import { containsSearchWords } from '@lintel/core/rules/search-text';
import type { PagedQuery } from '../services/client/pagination';
import { useOfflineCopies } from '../services/documents/offline-copies';
import {
  listCachedDocuments,
  useDocuments,
  type DocumentFilter,
} from '../services/documents/records';
import { useBuilding } from '../stores/building';
import { compareNames } from '../utils/text';
import { useDebouncedValue } from './useDebouncedValue';

export type DocumentView = DocumentFolder | 'saved';

type DocumentList = Omit<PagedQuery<BuildingDocument>, 'data'> & {
  data: BuildingDocument[] | undefined;
};

function matchesFilter({ folder, title }: BuildingDocument, filter: DocumentFilter): boolean {
  if (filter.folder && filter.folder !== folder) return false;
  return containsSearchWords(title, filter.search);
}

/** By title. Of several versions of a document, the first counts. */
function filterDocuments(
  documents: BuildingDocument[],
  filter: DocumentFilter,
): BuildingDocument[] {
  const documentById = new Map([...documents].reverse().map((document) => [document.id, document]));
  return [...documentById.values()]
    .filter((document) => matchesFilter(document, filter))
    .sort((a, b) => compareNames(a.title, b.title));
}

/** The server's list or, if that is neither cached nor reachable, the matches on this device. */
export function useDocumentList(view: DocumentView | undefined, search: string): DocumentList {
  const { id: buildingId } = useBuilding();
  const isSavedView = view === 'saved';
  const filter = {
    folder: isSavedView ? undefined : view,
    search: useDebouncedValue(search.trim()),
  };
  const query = useDocuments(buildingId, filter, !isSavedView);
  const savedDocuments = useOfflineCopies()
    .map(({ document }) => document)
    .filter((document) => document.buildingId === buildingId);

  if (isSavedView) {
    return {
      ...query,
      data: filterDocuments(savedDocuments, filter),
      error: null,
      hasNextPage: false,
    };
  }
  const isUnreachable = query.isPaused || query.isError;
  const hasOwnData = query.data !== undefined && !query.isPlaceholderData;
  if (hasOwnData || !isUnreachable) return query;
  const matches = filterDocuments([...savedDocuments, ...listCachedDocuments(buildingId)], filter);
  return { ...query, data: matches.length > 0 ? matches : undefined };
}
