import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { DocumentRecord } from '@lintel/core/contract/documents';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../context';
import { insertIdempotently } from '../../db/idempotent-insert';
import { targetMembers } from '../../socket/audience';
import { deleteAttachments, setAttachments } from '../media/operations/attach-media';
import { documentFileAttachment } from './attachments';
import { getDocument } from './queries';
import { documents } from './tables';

type DocumentKey = ParsedInput<'getDocument'>;

/** Without the lock, two concurrent replacements would leave the document with two files. */
async function lockDocument(db: Database, key: DocumentKey): Promise<DocumentRecord> {
  await db.select().from(documents).where(eq(documents.id, key.documentId)).for('update');
  return getDocument(db, key);
}

async function setDocumentFile(
  transaction: Transaction,
  userId: string,
  { buildingId, documentId: recordId }: DocumentKey,
  fileUrl: string,
): Promise<void> {
  const attachments = { recordId, buildingId, userId, urls: [fileUrl] };
  await setAttachments(transaction, documentFileAttachment, attachments);
}

function publishDocumentChange({ publishEvent }: Transaction, { buildingId }: DocumentKey): void {
  publishEvent(targetMembers(buildingId), 'documents:changed', { buildingId });
}

/** A repeated `id` returns the existing document unchanged. */
export async function createDocument(
  transaction: Transaction,
  userId: string,
  { id = randomUUID(), fileUrl, ...fields }: ParsedInput<'createDocument'>,
): Promise<DocumentRecord> {
  const { db, clock } = transaction;
  const key = { buildingId: fields.buildingId, documentId: id };
  const document = {
    ...fields,
    id,
    searchTitle: normalizeSearchText(fields.title),
    uploaderId: userId,
    uploadedAt: clock.now(),
  };
  const { isRetry } = await insertIdempotently(db, documents, document, ['buildingId']);
  if (!isRetry) {
    await setDocumentFile(transaction, userId, key, fileUrl);
    publishDocumentChange(transaction, key);
  }
  return getDocument(db, key);
}

export async function updateDocument(
  transaction: Transaction,
  userId: string,
  { folder, title, fileUrl, ...key }: ParsedInput<'updateDocument'>,
): Promise<DocumentRecord> {
  const { db, clock } = transaction;
  const current = await lockDocument(db, key);
  const hasNewFile = fileUrl !== undefined && fileUrl !== current.fileUrl;
  await db
    .update(documents)
    .set({
      folder,
      title,
      searchTitle: normalizeSearchText(title ?? current.title),
      ...(hasNewFile && { uploaderId: userId, uploadedAt: clock.now() }),
    })
    .where(eq(documents.id, current.id));
  if (hasNewFile) await setDocumentFile(transaction, userId, key, fileUrl);
  publishDocumentChange(transaction, key);
  return getDocument(db, key);
}

export async function deleteDocument(transaction: Transaction, key: DocumentKey): Promise<void> {
  const { id } = await lockDocument(transaction.db, key);
  await deleteAttachments(transaction, documentFileAttachment, id);
  await transaction.db.delete(documents).where(eq(documents.id, id));
  publishDocumentChange(transaction, key);
}
