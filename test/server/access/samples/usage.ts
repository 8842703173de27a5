import type { AccessSamples } from '../sample';

export const usageSamples: AccessSamples = {
  getUsage: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({ buildingId, from: '2027-06-01', to: '2027-06-07' }),
  },
};
