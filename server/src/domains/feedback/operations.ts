import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { FeedbackRecord } from '@lintel/core/contract/feedback';
import { getRemainingCooldownSeconds } from '@lintel/core/rules/ratings';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../context';
import { targetManagers } from '../../socket/audience';
import { lockActiveUser } from '../accounts/queries';
import { getZone } from '../zones/queries';
import { findLastRatingTime } from './queries';
import { feedback } from './tables';

export async function createFeedback(
  { db, clock, publishEvent }: Transaction,
  userId: string,
  { id = randomUUID(), comment, ...fields }: ParsedInput<'createFeedback'>,
): Promise<FeedbackRecord> {
  const { buildingId, zoneId, topic } = fields;
  // One user's calls run in turn, so that each sees the rating that the previous one stored.
  await lockActiveUser(db, userId);

  const [storedRow] = await db.select().from(feedback).where(eq(feedback.id, id));
  if (storedRow?.userId === userId && storedRow.buildingId === buildingId) {
    return { ...storedRow, userId };
  }
  if (storedRow) throw new ApiError('id_conflict', `Other feedback has the id ${id}`);

  const zone = await getZone(db, buildingId, zoneId);
  if (!zone.active) throw new ApiError('zone_inactive', `Zone ${zoneId} is deactivated`);

  const now = clock.now();
  const lastRatedAt = await findLastRatingTime(db, userId, fields);
  const retryAfterSeconds = lastRatedAt ? getRemainingCooldownSeconds(lastRatedAt, now) : 0;
  if (retryAfterSeconds > 0) {
    throw new ApiError(
      'try_later',
      `The caller rated ${topic} in zone ${zoneId} less than an hour ago`,
      { retryAfterSeconds },
    );
  }

  const record = { ...fields, id, userId, comment: comment || null, createdAt: now };
  await db.insert(feedback).values(record);
  publishEvent(targetManagers(buildingId), 'feedback:changed', { buildingId });
  return record;
}
