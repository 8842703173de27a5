import type { ParsedInput } from '@lintel/core/contract/api';
import type { MembershipRecord } from '@lintel/core/contract/members';
import { and, eq, inArray } from 'drizzle-orm';
import type { BuildingTransaction, Transaction } from '../../context';
import { enqueueBulkJobs } from '../../queue/job';
import { targetManagers, targetUsers } from '../../socket/audience';
import { recordActivity } from '../activity/operations';
import { deleteMemberFeed } from '../calendars/queries/feeds';
import {
  deleteMemberNotifications,
  MANAGER_KINDS,
  retractNotification,
} from '../notifications/operations/inbox';
import { mailRemovalJob } from '../notifications/operations/mail-removal';
import { sendNotification } from '../notifications/operations/send-notification';
import { countMembers, findMembership, upsertMembership, type MembershipKey } from './queries';
import { memberships } from './tables';

export function publishMembershipChange(
  { publishEvent }: Transaction,
  buildingId: string,
  userIds: string[],
): void {
  publishEvent(targetUsers(userIds), 'membership:changed', { buildingId });
  publishEvent(targetManagers(buildingId), 'members:changed', { buildingId });
}

/** Once every request has been decided, no manager needs the notification about them. */
async function retractDecidedRequests(transaction: Transaction, buildingId: string): Promise<void> {
  const { pending } = await countMembers(transaction.db, buildingId);
  if (pending === 0) await retractNotification(transaction, buildingId);
}

/** Notifies the member of a new status or role, and withdraws what the previous one gave them. */
export async function propagateMembershipChange(
  transaction: Transaction,
  previous: MembershipRecord,
  current: MembershipRecord,
  managerId?: string,
): Promise<void> {
  const { buildingId, userId } = current;
  const notification = { buildingId, to: [userId], facts: {} };
  const isByOtherPerson = managerId !== undefined && managerId !== userId;
  if (current.status === 'removed') {
    await deleteMemberNotifications(transaction, current);
    await deleteMemberFeed(transaction.db, current);
    if (isByOtherPerson && previous.status !== 'removed') {
      const wasPending = previous.status === 'pending';
      await enqueueBulkJobs(transaction, mailRemovalJob, [{ buildingId, userId, wasPending }]);
    }
  } else if (previous.status === 'pending' && current.status === 'active') {
    await sendNotification(transaction, { ...notification, kind: 'membership_approved' });
  } else if (previous.role === 'employee' && current.role === 'manager') {
    await deleteMemberNotifications(transaction, current, ['member_demoted']);
    await sendNotification(transaction, { ...notification, kind: 'member_promoted' });
  } else if (previous.role === 'manager' && current.role === 'employee') {
    await deleteMemberNotifications(transaction, current, [...MANAGER_KINDS, 'member_promoted']);
    if (isByOtherPerson) {
      await sendNotification(transaction, { ...notification, kind: 'member_demoted' });
    }
  }
  if (previous.status === 'pending') await retractDecidedRequests(transaction, buildingId);
  publishMembershipChange(transaction, buildingId, [userId]);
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
  await sendNotification(transaction, {
    kind: 'join_requested',
    // One entry per building, so that a whole office signing up does not flood the inbox.
    id: key.buildingId,
    buildingId: key.buildingId,
    to: 'managers',
    actorId: key.userId,
    facts: {},
  });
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
  manager: MembershipKey,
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
  await retractDecidedRequests(transaction, buildingId);
  if (status === 'active') {
    await sendNotification(transaction, {
      kind: 'membership_approved',
      buildingId,
      to: reviewedUserIds,
      facts: {},
    });
  } else {
    const rejections = reviewedUserIds.map((userId) => ({ buildingId, userId, wasPending: true }));
    await enqueueBulkJobs(transaction, mailRemovalJob, rejections);
  }
  const action = status === 'active' ? 'member_approved' : 'member_rejected';
  await recordActivity(
    transaction,
    manager,
    reviewedUserIds.map((memberId) => ({ action, memberId })),
  );
  return { userIds: reviewedUserIds };
}
