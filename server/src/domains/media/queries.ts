import { getMediaUrl, MEDIA_URL_PREFIX, type MediaFile } from '@lintel/core/contract/media';
import type { Role } from '@lintel/core/contract/members';
import { and, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../context';
import { definePreparedQuery, type Placeholders } from '../../db/prepared-query';
import { users } from '../accounts/tables';
import { memberships } from '../members/tables';
import type { AttachmentType } from './attachment-type';
import { attachmentTypes } from './registry';
import { mediaFiles, type MediaRow } from './tables';

const PHOTO_BATCH_SIZE = 500;

const isActiveOwner = and(eq(users.id, mediaFiles.ownerId), isNull(users.deletionRequestedAt));

/** Excludes the photos of users who await deletion or have been erased. */
const isAvailable = and(
  eq(mediaFiles.status, 'stored'),
  sql`(${mediaFiles.purpose} = 'document' or exists (select from ${users} where ${isActiveOwner}))`,
);

export function serializeMedia({ id, mimeType, sizeBytes, width, height }: MediaRow): MediaFile {
  return { url: getMediaUrl(id), mimeType, sizeBytes, width, height };
}

export function matchExistingRecord({ recordIdColumn }: AttachmentType): SQL {
  return sql`exists (select from ${recordIdColumn.table} where ${eq(recordIdColumn, mediaFiles.recordId)})`;
}

/** A select field for a query on the records' table: the URLs of each record's available files. */
export function selectMediaUrls(type: AttachmentType): SQL<string[]> {
  const condition = and(
    eq(mediaFiles.recordId, type.recordIdColumn),
    eq(mediaFiles.attachmentType, type.name),
    isAvailable,
  );
  return sql`array(select ${MEDIA_URL_PREFIX}::text || ${mediaFiles.id} from ${mediaFiles} where ${condition} order by ${mediaFiles.sortIndex})`;
}

const availableMediaQuery = definePreparedQuery(
  'find_available_media',
  (db, { mediaId, viewerId }: Placeholders<{ mediaId: string; viewerId: string }>) => {
    const recordConditions = attachmentTypes.map((type) =>
      and(eq(mediaFiles.attachmentType, type.name), matchExistingRecord(type)),
    );
    return db
      .select({ media: mediaFiles, viewerRole: memberships.role })
      .from(mediaFiles)
      .leftJoin(
        memberships,
        and(
          eq(memberships.buildingId, mediaFiles.buildingId),
          eq(memberships.userId, viewerId),
          eq(memberships.status, 'active'),
        ),
      )
      .where(
        and(
          eq(mediaFiles.id, mediaId),
          isAvailable,
          or(isNull(mediaFiles.recordId), ...recordConditions),
        ),
      );
  },
);

/**
 * Omits a file whose record is gone. Also returns the role of `viewerId`, if they are an active
 * member of the file's building.
 */
export async function findAvailableMedia(
  db: Database,
  mediaId: string,
  viewerId: string,
): Promise<{ media: MediaRow; viewerRole: Role | null } | undefined> {
  const [row] = await availableMediaQuery(db, { mediaId, viewerId });
  return row;
}

export function matchUserPhotos(userId: string): SQL {
  return sql`${eq(mediaFiles.ownerId, userId)} and ${eq(mediaFiles.purpose, 'photo')}`;
}

/** Yields every stored photo of the user, hidden ones included, reading one batch at a time. */
export async function* iterateUserPhotos(db: Database, userId: string): AsyncGenerator<MediaRow> {
  let lastId: string | undefined;
  do {
    const rows = await db
      .select()
      .from(mediaFiles)
      .where(
        and(
          matchUserPhotos(userId),
          eq(mediaFiles.status, 'stored'),
          lastId ? gt(mediaFiles.id, lastId) : undefined,
        ),
      )
      .orderBy(mediaFiles.id)
      .limit(PHOTO_BATCH_SIZE);
    yield* rows;
    lastId = rows.at(-1)?.id;
  } while (lastId);
}
