import type { ParsedInput } from '@lintel/core/contract/api';
import type { MembershipRecord } from '@lintel/core/contract/members';
import { and, eq, inArray } from 'drizzle-orm';
import type { BuildingTransaction, Transaction } from '../../context';
import { targetManagers, targetUsers } from '../../socket/audience';
import { findMembership, upsertMembership, type MembershipKey } from './queries';
import { memberships } from './tables';

export function publishMembershipChange(
  { publishEvent }: Transaction,
  buildingId: string,
  userIds: string[],
): void {
  publishEvent(targetUsers(userIds), 'membership:changed', { buildingId });
  publishEvent(targetManagers(buildingId), 'members:changed', { buildingId });
}

/** Makes the user a pending employee, unless they are already pending or active. */
export async function requestMembership(
  transaction: BuildingTransaction,
  key: MembershipKey,
): Promise<MembershipRecord> {
  const { db, clock } = transaction;
  const existing = await findMembership(db, key);
  if (existing && existing.status !== 'removed') return existing;

  publishMembershipChange(transaction, key.buildingId, [key.userId]);
  return upsertMembership(db, {
    ...key,
    role: 'employee',
    status: 'pending',
    joinedAt: clock.now(),
  });
}

/** Skips users who are no longer pending, since another manager may have decided first. */
export async function reviewJoinRequests(
  transaction: BuildingTransaction,
  { buildingId, userIds, status }: ParsedInput<'reviewJoinRequests'>,
): Promise<{ userIds: string[] }> {
  const reviewed = await transaction.db
    .update(memberships)
    .set({ status, joinedAt: transaction.clock.now() })
    .where(
      and(
        eq(memberships.buildingId, buildingId),
        inArray(memberships.userId, userIds),
        eq(memberships.status, 'pending'),
      ),
    )
    .returning();
  const reviewedUserIds = reviewed.map((membership) => membership.userId);
  publishMembershipChange(transaction, buildingId, reviewedUserIds);
  return { userIds: reviewedUserIds };
}
