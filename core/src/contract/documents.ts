import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { mediaUrlSchema } from './media';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  MAX_PAGE_SIZE,
  pageFields,
} from './schemas';

export const DOCUMENT_FOLDERS = ['plans', 'safety', 'manuals'] as const;
const documentFolderSchema = z.enum(DOCUMENT_FOLDERS);
export type DocumentFolder = z.infer<typeof documentFolderSchema>;

export const MAX_DOCUMENT_TITLE_LENGTH = 120;

export const documentFieldsSchema = z.object({
  folder: documentFolderSchema,
  title: createTextSchema(MAX_DOCUMENT_TITLE_LENGTH).min(1),
  fileUrl: mediaUrlSchema,
});

const documentSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  folder: documentFolderSchema,
  title: z.string(),
  /** Changes whenever the file is replaced, and only then. */
  fileUrl: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  uploadedAt: instantSchema,
});
export type BuildingDocument = z.input<typeof documentSchema>;
export type DocumentRecord = z.output<typeof documentSchema>;

const documentScopeSchema = buildingScopeSchema.extend({ documentId: idSchema });

export const documentEndpoints = {
  listDocuments: {
    summary: 'Lists documents by title. `search` ignores case and accents.',
    method: 'GET',
    path: '/buildings/:buildingId/documents',
    access: 'member',
    input: buildingScopeSchema.extend({
      folder: documentFolderSchema.optional(),
      search: createTextSchema(MAX_DOCUMENT_TITLE_LENGTH).optional(),
      ...pageFields,
    }),
    output: createPageSchema(documentSchema),
  },
  findDocuments: {
    summary: 'Returns those of `documentIds` that still exist, for checking offline copies.',
    method: 'POST',
    path: '/buildings/:buildingId/documents/lookup',
    access: 'member',
    input: buildingScopeSchema.extend({ documentIds: z.array(idSchema).max(MAX_PAGE_SIZE) }),
    output: createPageSchema(documentSchema),
  },
  getDocument: {
    summary: 'Returns one document.',
    method: 'GET',
    path: '/buildings/:buildingId/documents/:documentId',
    access: 'member',
    input: documentScopeSchema,
    output: documentSchema,
    errors: ['not_found'],
  },
  createDocument: {
    summary: 'Publishes a file that the caller has uploaded with the purpose `document`.',
    method: 'POST',
    path: '/buildings/:buildingId/documents',
    status: 201,
    access: 'manager',
    input: documentFieldsSchema.extend({ buildingId: idSchema, id: idSchema.optional() }),
    output: documentSchema,
    errors: ['id_conflict', 'media_unavailable'],
  },
  updateDocument: {
    summary: 'Renames a document, moves it to another folder or replaces its file.',
    method: 'PATCH',
    path: '/buildings/:buildingId/documents/:documentId',
    access: 'manager',
    input: documentFieldsSchema.partial().extend(documentScopeSchema.shape),
    output: documentSchema,
    errors: ['not_found', 'media_unavailable'],
  },
  deleteDocument: {
    summary: 'Deletes a document and its file.',
    method: 'DELETE',
    path: '/buildings/:buildingId/documents/:documentId',
    access: 'manager',
    input: documentScopeSchema,
    output: emptySchema,
    errors: ['not_found'],
  },
} as const satisfies EndpointTable;

export interface DocumentEvents {
  'documents:changed': { buildingId: string };
}
