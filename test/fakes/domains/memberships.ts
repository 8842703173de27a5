import type { MembershipRecord } from '@lintel/core/contract/members';
import { defineState, type FakeContext } from '../context';

export type MembershipKey = Pick<MembershipRecord, 'buildingId' | 'userId'>;

const getMemberships = defineState(() => new Map<string, MembershipRecord>());

export function findMembership(context: FakeContext, { buildingId, userId }: MembershipKey) {
  return getMemberships(context).get(`${buildingId}:${userId}`);
}

/** The active and pending memberships of all buildings. */
export function listMemberships(context: FakeContext) {
  return [...getMemberships(context).values()].filter(({ status }) => status !== 'removed');
}

export function saveMembership(context: FakeContext, membership: MembershipRecord) {
  const { buildingId, userId } = membership;
  getMemberships(context).set(`${buildingId}:${userId}`, membership);
  context.publishEvent({ userIds: [userId] }, 'membership:changed', { buildingId });
  context.publishEvent({ buildingId, managersOnly: true }, 'members:changed', { buildingId });
  return membership;
}
