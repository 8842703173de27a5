import { SUBJECT_BY_ACTION } from '@lintel/core/contract/activity';
import type { Transaction } from '../../context';
import { insertInBatches } from '../../db/batch-insert';
import { targetManagers } from '../../socket/audience';
import type { MembershipKey } from '../members/queries';
import { activityEntries } from './tables';

type Activity = Pick<
  typeof activityEntries.$inferInsert,
  'action' | 'memberId' | 'resourceId' | 'previousResourceId' | 'facts'
>;

/** Call it in the transaction of the change, so that both are stored or neither is. */
export async function recordActivity(
  { db, clock, publishEvent }: Transaction,
  { buildingId, userId: actorId }: MembershipKey,
  activities: Activity[],
): Promise<void> {
  if (activities.length === 0) return;
  const createdAt = clock.now();
  const rows = activities.map((activity) => ({
    ...activity,
    subject: SUBJECT_BY_ACTION[activity.action],
    buildingId,
    actorId,
    createdAt,
  }));
  await insertInBatches(db, activityEntries, rows);
  publishEvent(targetManagers(buildingId), 'activity:changed', { buildingId });
}
