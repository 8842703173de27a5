import type { ActivityAction } from '@lintel/core/contract/activity';
import { ApiError } from '@lintel/core/contract/errors';
import type { MembershipRecord } from '@lintel/core/contract/members';
import {
  applyMembershipChange,
  isActiveManager,
  type MembershipState,
} from '@lintel/core/rules/membership-rules';
import type { BuildingTransaction } from '../context';
import { recordActivity } from '../domains/activity/operations';
import { cancelFutureBookings } from '../domains/bookings/operations/cancel-booking';
import { propagateMembershipChange } from '../domains/members/operations';
import {
  countActiveManagers,
  findMembership,
  updateMembership,
  type MembershipKey,
} from '../domains/members/queries';

function listActions(current: MembershipState, next: MembershipState): ActivityAction[] {
  if (current.status === 'removed') return [];
  if (next.status === 'removed') {
    return [current.status === 'pending' ? 'member_rejected' : 'member_removed'];
  }

  const actions: ActivityAction[] = [];
  if (current.status !== next.status) actions.push('member_approved');
  if (current.role !== next.role) {
    actions.push(next.role === 'manager' ? 'member_promoted' : 'member_demoted');
  }
  return actions;
}

/**
 * Approves, rejects, removes, promotes or demotes a member. Leaving is a removal too.
 * With `manager`, the change is recorded in the activity log as theirs.
 */
export async function changeMembership(
  transaction: BuildingTransaction,
  key: MembershipKey,
  change: Partial<MembershipState>,
  manager?: MembershipKey,
): Promise<MembershipRecord> {
  const { db, clock } = transaction;
  const current = await findMembership(db, key);
  if (!current) {
    throw new ApiError(
      'not_found',
      `User ${key.userId} has no membership in building ${key.buildingId}`,
    );
  }

  const next = applyMembershipChange(current, change);
  if (!next) {
    throw new ApiError(
      'invalid_transition',
      `A ${current.status} membership cannot change to ${JSON.stringify(change)}`,
    );
  }
  const losesManagerRole = isActiveManager(current) && !isActiveManager(next);
  if (losesManagerRole && (await countActiveManagers(db, key.buildingId, key.userId)) === 0) {
    throw new ApiError('last_manager', `User ${key.userId} is the building's last manager`);
  }

  const isApproval = current.status === 'pending' && next.status === 'active';
  const membership = await updateMembership(db, key, {
    ...next,
    joinedAt: isApproval ? clock.now() : current.joinedAt,
  });
  if (next.status === 'removed') await cancelFutureBookings(transaction, key);
  await propagateMembershipChange(transaction, current, membership, manager?.userId);
  if (manager) {
    const activities = listActions(current, next).map((action) => ({
      action,
      memberId: key.userId,
    }));
    await recordActivity(transaction, manager, activities);
  }
  return membership;
}
