import type { AccessSamples } from '../sample';

export const activitySamples: AccessSamples = {
  listActivity: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
};
