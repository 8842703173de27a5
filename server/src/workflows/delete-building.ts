import { ApiError } from '@lintel/core/contract/errors';
import { and, eq, ne } from 'drizzle-orm';
import type { BuildingTransaction } from '../context';
import { buildings } from '../domains/buildings/tables';
import { listBuildingIdsWithoutOtherMember } from '../domains/deletion/queries/buildings';
import { discardMedia } from '../domains/media/operations/delete-media';
import { mediaFiles } from '../domains/media/tables';
import { publishMembershipChange } from '../domains/members/operations';
import type { MembershipKey } from '../domains/members/queries';
import { memberships } from '../domains/members/tables';

/** Deletes every row of the building, and discards its files. */
export async function deleteBuilding(
  transaction: BuildingTransaction,
  buildingId: string,
): Promise<void> {
  const { db } = transaction;
  const members = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.buildingId, buildingId), ne(memberships.status, 'removed')));
  // This waits for transactions that are adding a record, so their files are discarded too.
  await db.delete(buildings).where(eq(buildings.id, buildingId));
  await discardMedia(transaction, eq(mediaFiles.buildingId, buildingId));
  publishMembershipChange(
    transaction,
    buildingId,
    members.map(({ userId }) => userId),
  );
}

export async function deleteBuildingAsOnlyMember(
  transaction: BuildingTransaction,
  { buildingId, userId }: MembershipKey,
): Promise<void> {
  const deletableIds = await listBuildingIdsWithoutOtherMember(transaction.db, userId);
  if (!deletableIds.includes(buildingId)) {
    throw new ApiError('has_other_members', `Building ${buildingId} has another active member`);
  }
  await deleteBuilding(transaction, buildingId);
}
