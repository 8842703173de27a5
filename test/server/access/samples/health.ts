import type { AccessSamples } from '../sample';

export const healthSamples: AccessSamples = {
  getHealth: { allowed: 'anyone', createInput: () => ({}) },
};
