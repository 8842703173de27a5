import { ApiError } from '@lintel/core/contract/errors';
import type {
  memberEndpoints,
  MemberRecord,
  MembershipRecord,
  Role,
} from '@lintel/core/contract/members';
import {
  applyMembershipChange,
  isActiveManager,
  type MembershipState,
} from '@lintel/core/rules/membership-rules';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import type { FakeContext, FakeHandlers } from '../context';
import { createPage } from '../pagination';
import { getUser } from './accounts';
import { cancelFutureBookings } from './bookings';
import { findMembership, listMemberships, saveMembership, type MembershipKey } from './memberships';
import { sendNotification } from './notifications';

/** Leaves out users who have asked for deletion. */
function listVisibleMemberships(context: FakeContext, buildingId: string) {
  return listMemberships(context).filter(
    (membership) =>
      membership.buildingId === buildingId &&
      !getUser(context, membership.userId).deletionRequestedAt,
  );
}

function serializeMember(
  context: FakeContext,
  membership: MembershipRecord,
  viewerRole: Role,
): MemberRecord {
  const { displayName, photoUrl, email, emailConfirmed } = getUser(context, membership.userId);
  const member = { ...membership, displayName, photoUrl };
  return viewerRole === 'manager' ? { ...member, email, emailConfirmed } : member;
}

function matchesSearch({ displayName, email = '' }: MemberRecord, search: string) {
  return [displayName, email].some((text) =>
    normalizeSearchText(text).includes(normalizeSearchText(search)),
  );
}

function changeMembership(
  context: FakeContext,
  key: MembershipKey,
  change: Partial<MembershipState>,
) {
  const current = findMembership(context, key);
  if (!current) throw new ApiError('not_found', `User ${key.userId} has no membership`);
  const next = applyMembershipChange(current, change);
  if (!next) {
    throw new ApiError('invalid_transition', `A ${current.status} membership cannot change so`);
  }

  const managers = listVisibleMemberships(context, key.buildingId).filter(isActiveManager);
  if (isActiveManager(current) && !isActiveManager(next) && managers.length === 1) {
    throw new ApiError('last_manager', `User ${key.userId} is the building's last manager`);
  }

  if (next.status === 'removed') cancelFutureBookings(context, key);
  const isApproval = current.status === 'pending' && next.status === 'active';
  const isPromotion = current.role === 'employee' && next.role === 'manager';
  if (isApproval) sendNotification(context, key, 'membership_approved');
  else if (isPromotion) sendNotification(context, key, 'member_promoted');
  const joinedAt = isApproval ? context.clock.now() : current.joinedAt;
  return saveMembership(context, { ...current, ...next, joinedAt });
}

export const fakeMemberHandlers: FakeHandlers<typeof memberEndpoints> = {
  listMembers: (context, { buildingId, role }, { status, search = '', ...page }) => {
    if (status === 'pending' && role !== 'manager') {
      throw new ApiError('manager_only', 'status=pending requires the manager role');
    }
    const statusFilter = role === 'manager' ? status : 'active';
    const members = listVisibleMemberships(context, buildingId)
      .filter((membership) => !statusFilter || membership.status === statusFilter)
      .map((membership) => serializeMember(context, membership, role))
      .filter((member) => matchesSearch(member, search))
      .sort((a, b) => a.displayName.localeCompare(b.displayName));
    return createPage(members, page);
  },

  countMembers: (context, { buildingId }) => {
    const memberships = listVisibleMemberships(context, buildingId);
    return {
      active: memberships.filter(({ status }) => status === 'active').length,
      pending: memberships.filter(({ status }) => status === 'pending').length,
    };
  },

  updateMember: (context, { buildingId }, { userId, status, role }) =>
    changeMembership(context, { buildingId, userId }, { status, role }),

  reviewJoinRequests: (context, { buildingId }, { userIds, status }) => {
    const pendingUserIds = userIds.filter(
      (userId) => findMembership(context, { buildingId, userId })?.status === 'pending',
    );
    for (const userId of pendingUserIds) {
      changeMembership(context, { buildingId, userId }, { status });
    }
    return { userIds: pendingUserIds };
  },

  leaveBuilding: (context, { userId }, { buildingId }) =>
    changeMembership(context, { buildingId, userId }, { status: 'removed' }),
};
