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
  joinBuilding: { allowed: 'signed_in', createInput: ({ inviteCode }) => ({ code: inviteCode! }) },
  regenerateInviteCode: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  'building:subscribe': { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
};
