import { setMembership } from '../../../support/stored-users';
import type { AccessSamples } from '../sample';

export const memberSamples: AccessSamples = {
  listMembers: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  countMembers: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  updateMember: {
    allowed: 'managers',
    createInput: async ({ buildingId, addApplicant }) => {
      const applicant = await addApplicant();
      return { buildingId, userId: applicant.id, status: 'active' };
    },
  },
  reviewJoinRequests: {
    allowed: 'managers',
    ignoresForeignIds: true,
    createInput: async ({ buildingId, addApplicant }) => {
      const applicant = await addApplicant();
      return { buildingId, userIds: [applicant.id], status: 'active' };
    },
  },
  leaveBuilding: {
    allowed: 'signed_in',
    refusals: { stranger: 'not_found', otherBuildingManager: 'not_found' },
    createInput: async ({ server, buildingId, caller }) => {
      await setMembership(server, buildingId, caller.id, { status: 'pending' });
      return { buildingId };
    },
  },
};
