import { DEFAULT_TIME_ZONE } from '../../../support/time';
import type { AccessSamples } from '../sample';

export const buildingSamples: AccessSamples = {
  listBuildings: { allowed: 'signed_in', createInput: () => ({}) },
  createBuilding: {
    allowed: 'signed_in',
    createInput: () => ({ name: 'Elm Court', addressLabel: '', timezone: DEFAULT_TIME_ZONE }),
  },
  updateBuilding: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({ buildingId, name: 'Elm Court' }),
  },
  deleteBuilding: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({ buildingId }),
    preparePermittedCall: ({ server, buildingId, caller }) =>
      server.context.pool.query(
        "UPDATE memberships SET status = 'removed' WHERE building_id = $1 AND user_id <> $2",
        [buildingId, caller.id],
      ),
  },
  joinBuilding: { allowed: 'signed_in', createInput: ({ inviteCode }) => ({ code: inviteCode! }) },
  regenerateInviteCode: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  'building:subscribe': { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
};
