import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lte, not } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { matchExistingRecord } from '../queries';
import { attachmentTypes } from '../registry';
import { mediaFiles } from '../tables';
import { deleteDiscardedMedia } from './delete-media';

const UNATTACHED_TTL_HOURS = 24;

/** Deletes expired uploads, photos without an owner, and files whose record is gone. */
export async function sweepMedia(context: ServerContext): Promise<void> {
  const expiryCutoff = subHours(context.clock.now(), UNATTACHED_TTL_HOURS);
  const conditions = [
    and(isNull(mediaFiles.recordId), lte(mediaFiles.createdAt, expiryCutoff)),
    and(isNull(mediaFiles.ownerId), eq(mediaFiles.purpose, 'photo')),
    ...attachmentTypes.map((type) =>
      and(eq(mediaFiles.attachmentType, type.name), not(matchExistingRecord(type))),
    ),
  ];
  // Marking comes first: its row lock decides a race with a transaction that attaches the file.
  for (const condition of conditions) {
    await context.db.update(mediaFiles).set({ status: 'discarded' }).where(condition);
  }
  await deleteDiscardedMedia(context);
}
