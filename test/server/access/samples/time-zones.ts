import type { AccessSamples } from '../sample';

export const timeZoneSamples: AccessSamples = {
  listTimeZones: { allowed: 'signed_in', createInput: () => ({}) },
};
