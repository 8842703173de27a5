import { SUBJECT_BY_ACTION } from '@lintel/core/contract/activity';
import type { Transaction } from '../../context';
import { targetManagers } from '../../socket/audience';
import type { MembershipKey } from '../members/queries';
import { activityEntries } from './tables';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;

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
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await db.insert(activityEntries).values(rows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
  publishEvent(targetManagers(buildingId), 'activity:changed', { buildingId });
}
