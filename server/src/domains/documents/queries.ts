import type { ParsedInput } from '@lintel/core/contract/api';
import type { DocumentRecord } from '@lintel/core/contract/documents';
import { ApiError } from '@lintel/core/contract/errors';
import { getMediaUrl } from '@lintel/core/contract/media';
import type { Page } from '@lintel/core/contract/schemas';
import { normalizeSearchText, splitSearchWords } from '@lintel/core/rules/search-text';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../context';
import { createPage, getPageValues, matchNextRows, textCursorSchema } from '../../db/pagination';
import { mediaFiles } from '../media/tables';
import { documentFileAttachment } from './attachments';
import { documents } from './tables';

const sortColumns = [documents.searchTitle, documents.id];

async function loadDocuments(
  db: Database,
  buildingId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<DocumentRecord[]> {
  const rows = await db
    .select({
      id: documents.id,
      folder: documents.folder,
      title: documents.title,
      uploadedAt: documents.uploadedAt,
      mediaId: mediaFiles.id,
      mimeType: mediaFiles.mimeType,
      sizeBytes: mediaFiles.sizeBytes,
    })
    .from(documents)
    .innerJoin(
      mediaFiles,
      and(
        eq(mediaFiles.recordId, documents.id),
        eq(mediaFiles.attachmentType, documentFileAttachment.name),
        eq(mediaFiles.status, 'stored'),
      ),
    )
    .where(and(eq(documents.buildingId, buildingId), condition))
    .orderBy(...sortColumns)
    .limit(limit);
  return rows.map(({ mediaId, ...row }) => ({ ...row, buildingId, fileUrl: getMediaUrl(mediaId) }));
}

export async function getDocument(
  db: Database,
  { buildingId, documentId }: ParsedInput<'getDocument'>,
): Promise<DocumentRecord> {
  const [document] = await loadDocuments(db, buildingId, eq(documents.id, documentId), 1);
  if (!document) {
    throw new ApiError('not_found', `Building ${buildingId} has no document ${documentId}`);
  }
  return document;
}

export async function findDocuments(
  db: Database,
  { buildingId, documentIds }: ParsedInput<'findDocuments'>,
): Promise<Page<DocumentRecord>> {
  const condition = inArray(documents.id, documentIds);
  const items = await loadDocuments(db, buildingId, condition, documentIds.length);
  return { items, nextCursor: null };
}

export async function listDocuments(
  db: Database,
  { buildingId, folder, search = '', cursor, limit }: ParsedInput<'listDocuments'>,
): Promise<Page<DocumentRecord>> {
  const page = getPageValues({ cursor, limit }, textCursorSchema);
  const condition = and(
    folder && eq(documents.folder, folder),
    ...splitSearchWords(search).map((word) => sql`strpos(${documents.searchTitle}, ${word}) > 0`),
    matchNextRows(sortColumns, 'ascending', page),
  );
  const rows = await loadDocuments(db, buildingId, condition, page.rowLimit);
  return createPage(rows, limit, ({ title, id }) => [normalizeSearchText(title), id]);
}
