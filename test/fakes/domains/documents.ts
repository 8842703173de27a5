import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { documentEndpoints, DocumentRecord } from '@lintel/core/contract/documents';
import { ApiError } from '@lintel/core/contract/errors';
import { containsSearchWords } from '@lintel/core/rules/search-text';
import { defineState, type FakeContext, type FakeHandlers } from '../context';
import { createPage } from '../pagination';

const getDocuments = defineState(() => new Map<string, DocumentRecord>());

export function listDocuments(context: FakeContext, buildingId: string) {
  return [...getDocuments(context).values()]
    .filter((document) => document.buildingId === buildingId)
    .sort((a, b) => a.title.localeCompare(b.title));
}

function getDocument(context: FakeContext, { buildingId, documentId }: ParsedInput<'getDocument'>) {
  const document = getDocuments(context).get(documentId);
  if (document?.buildingId !== buildingId) {
    throw new ApiError('not_found', `Building ${buildingId} has no document ${documentId}`);
  }
  return document;
}

function saveDocument(context: FakeContext, document: DocumentRecord) {
  const { id, buildingId } = document;
  getDocuments(context).set(id, document);
  context.publishEvent({ buildingId }, 'documents:changed', { buildingId });
  return document;
}

/** Only the server reads a file's bytes, so every document here is a PDF. */
export const fakeDocumentHandlers: FakeHandlers<typeof documentEndpoints> = {
  listDocuments: (context, { buildingId }, { folder, search = '', ...page }) => {
    const documents = listDocuments(context, buildingId)
      .filter((document) => !folder || document.folder === folder)
      .filter(({ title }) => containsSearchWords(title, search));
    return createPage(documents, page);
  },

  findDocuments: (context, { buildingId }, { documentIds }) => ({
    items: listDocuments(context, buildingId).filter(({ id }) => documentIds.includes(id)),
    nextCursor: null,
  }),

  getDocument: (context, _caller, input) => getDocument(context, input),

  createDocument: (context, _caller, { id = randomUUID(), ...fields }) =>
    getDocuments(context).get(id) ??
    saveDocument(context, {
      ...fields,
      id,
      mimeType: 'application/pdf',
      sizeBytes: 1,
      uploadedAt: context.clock.now(),
    }),

  updateDocument: (context, _caller, { buildingId, documentId, ...changes }) =>
    saveDocument(context, { ...getDocument(context, { buildingId, documentId }), ...changes }),

  deleteDocument: (context, { buildingId }, input) => {
    getDocuments(context).delete(getDocument(context, input).id);
    context.publishEvent({ buildingId }, 'documents:changed', { buildingId });
    return {};
  },
};
