import type { AccessSamples } from '../sample';

export const homeSamples: AccessSamples = {
  getHome: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
};
