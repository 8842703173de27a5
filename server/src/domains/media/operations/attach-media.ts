import { ApiError } from '@lintel/core/contract/errors';
import { getMediaId, type MediaFile } from '@lintel/core/contract/media';
import { and, eq, inArray, isNull, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../../context';
import type { AttachmentType } from '../attachment-type';
import { serializeMedia } from '../queries';
import { mediaFiles } from '../tables';
import { discardMedia } from './delete-media';

interface Attachments {
  recordId: string;
  /** Null only for a record that belongs to no building. */
  buildingId: string | null;
  /** The caller. Each URL that the record does not have yet must be an unused upload of theirs. */
  userId: string;
  urls: string[];
}

function matchAttachments(type: AttachmentType, recordId: string): SQL {
  return sql`${eq(mediaFiles.recordId, recordId)} and ${eq(mediaFiles.attachmentType, type.name)}`;
}

/**
 * Makes `urls` the record's files, in that order, and deletes those that it no longer lists.
 * Call it in the transaction that writes the record. Throws `media_unavailable`.
 */
export async function setAttachments(
  transaction: Transaction,
  type: AttachmentType,
  { recordId, buildingId, userId, urls }: Attachments,
): Promise<MediaFile[]> {
  const mediaIds = [...new Set(urls.map(getMediaId))];
  const isAttached = matchAttachments(type, recordId);
  const isUnusedUpload = and(
    isNull(mediaFiles.recordId),
    eq(mediaFiles.ownerId, userId),
    eq(mediaFiles.purpose, type.purpose),
  );

  const sortIndex = sql`array_position(${sql.param(mediaIds)}::uuid[], ${mediaFiles.id}) - 1`;
  const rows = await transaction.db
    .update(mediaFiles)
    .set({ attachmentType: type.name, recordId, buildingId, sortIndex })
    .where(
      and(
        inArray(mediaFiles.id, mediaIds),
        eq(mediaFiles.status, 'stored'),
        or(isAttached, isUnusedUpload),
      ),
    )
    .returning();
  const files = mediaIds.map((mediaId) => {
    const row = rows.find(({ id }) => id === mediaId);
    if (!row) {
      throw new ApiError(
        'media_unavailable',
        `Media ${mediaId} is not an unused upload of the caller with purpose ${type.purpose}`,
      );
    }
    return serializeMedia(row);
  });
  await discardMedia(transaction, sql`${isAttached} and ${notInArray(mediaFiles.id, mediaIds)}`);
  return files;
}

export function deleteAttachments(
  transaction: Transaction,
  type: AttachmentType,
  recordId: string,
): Promise<void> {
  return discardMedia(transaction, matchAttachments(type, recordId));
}
