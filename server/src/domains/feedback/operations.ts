import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { FeedbackRecord } from '@lintel/core/contract/feedback';
import { getRemainingCooldownSeconds } from '@lintel/core/rules/ratings';
import type { Transaction } from '../../context';
import { insertIdempotently } from '../../db/idempotent-insert';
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

  const now = clock.now();
  const zone = await getZone(db, buildingId, zoneId);
  const lastRatedAt = await findLastRatingTime(db, userId, fields);
  const values = { ...fields, id, userId, comment: comment || null, createdAt: now };
  const { row, isRetry } = await insertIdempotently(db, feedback, values, ['buildingId', 'userId']);
  if (isRetry) return { ...row, userId };

  if (!zone.active) throw new ApiError('zone_inactive', `Zone ${zoneId} is deactivated`);
  const retryAfterSeconds = lastRatedAt ? getRemainingCooldownSeconds(lastRatedAt, now) : 0;
  if (retryAfterSeconds > 0) {
    throw new ApiError(
      'try_later',
      `The caller rated ${topic} in zone ${zoneId} less than an hour ago`,
      { retryAfterSeconds },
    );
  }

  publishEvent(targetManagers(buildingId), 'feedback:changed', { buildingId });
  return { ...row, userId };
}
