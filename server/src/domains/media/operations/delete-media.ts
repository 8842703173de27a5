import { emptySchema } from '@lintel/core/contract/schemas';
import { inArray, sql, type SQL } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../../context';
import { enqueueJob, type JobType } from '../../../queue/job';
import { removeMediaDirectory } from '../storage';
import { mediaFiles } from '../tables';

const DELETION_BATCH_SIZE = 100;

export const deleteDiscardedMediaJob: JobType<object> = {
  name: 'delete_discarded_media',
  payloadSchema: emptySchema,
};

/** Stops serving the matching files at the commit; a job then removes them from the disk. */
export async function discardMedia(transaction: Transaction, condition: SQL): Promise<void> {
  const { rowCount } = await transaction.db
    .update(mediaFiles)
    .set({ status: 'discarded' })
    .where(condition);
  if (rowCount) await enqueueJob(transaction, deleteDiscardedMediaJob, {});
}

/** Removes the matching files from the disk, then their rows. Safe to repeat and to run twice at once. */
export async function deleteMedia(
  { db, config }: Pick<ServerContext, 'db' | 'config'>,
  condition: SQL,
): Promise<void> {
  for (;;) {
    const rows = await db
      .select({ id: mediaFiles.id, ownerId: mediaFiles.ownerId })
      .from(mediaFiles)
      .where(condition)
      .limit(DELETION_BATCH_SIZE);
    if (rows.length === 0) return;
    const mediaIds = rows.map((row) => row.id);
    await Promise.all(rows.map((row) => removeMediaDirectory(config, row)));
    await db.delete(mediaFiles).where(inArray(mediaFiles.id, mediaIds));
  }
}

export function deleteDiscardedMedia(context: ServerContext): Promise<void> {
  return deleteMedia(context, sql`${mediaFiles.status} = 'discarded'`);
}
