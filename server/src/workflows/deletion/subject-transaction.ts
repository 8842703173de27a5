import { inArray, sql } from 'drizzle-orm';
import type { BuildingTransaction, Database, ServerContext } from '../../context';
import { lockCodeAttempts } from '../../domains/accounts/operations/code-attempts';
import { getUser, lockUser } from '../../domains/accounts/queries';
import { runBuildingTransaction } from '../../domains/bookings/operations/building-transaction';
import { buildings } from '../../domains/buildings/tables';
import { listBuildingIds } from '../../domains/deletion/queries/buildings';
import type { DataSubject } from '../../personal-data/declaration';
import { targetMembers } from '../../socket/audience';

/** Throws `signed_out` if the user has been erased. */
export async function getDataSubject(db: Database, userId: string): Promise<DataSubject> {
  const { email } = await getUser(db, userId);
  return { userId, email, buildingIds: await listBuildingIds(db, userId) };
}

/**
 * Runs `operation` with the locks of the user's buildings, codes and row, taken in the order that
 * other transactions use. No booking, join, sign-in or other deletion step of the user can run
 * beside it. Throws `signed_out` if the user has been erased.
 */
export async function runSubjectTransaction<Result>(
  context: ServerContext,
  userId: string,
  operation: (transaction: BuildingTransaction, subject: DataSubject) => Promise<Result>,
): Promise<Result> {
  const { email, buildingIds } = await getDataSubject(context.db, userId);
  const outcome = await runBuildingTransaction(context, buildingIds, async (transaction) => {
    await lockCodeAttempts(transaction, email);
    await lockUser(transaction.db, userId);
    const subject = await getDataSubject(transaction.db, userId);
    const holdsEveryLock = subject.buildingIds.every((id) => buildingIds.includes(id));
    return holdsEveryLock ? { result: await operation(transaction, subject) } : null;
  });
  // Without an outcome, the user joined or created a building while this waited for the locks.
  return outcome ? outcome.result : runSubjectTransaction(context, userId, operation);
}

/** Makes other members' apps drop what they have cached of the person's buildings. */
export async function publishPersonalDataChange(
  { db, publishEvent }: BuildingTransaction,
  { buildingIds }: DataSubject,
): Promise<void> {
  await db
    .update(buildings)
    .set({ personalDataRevision: sql`${buildings.personalDataRevision} + 1` })
    .where(inArray(buildings.id, buildingIds));
  for (const buildingId of buildingIds) {
    publishEvent(targetMembers(buildingId), 'personal-data:changed', { buildingId });
  }
}
