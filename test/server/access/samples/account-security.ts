import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../../support/factories';
import type { AccessSamples } from '../sample';

export const accountSecuritySamples: AccessSamples = {
  setPassword: {
    allowed: 'signed_in',
    createInput: () => ({ currentPassword: PASSWORD, password: PASSWORD }),
  },
  listSessions: { allowed: 'signed_in', createInput: () => ({}) },
  describeDevice: { allowed: 'signed_in', createInput: () => ({ type: 'phone', name: 'iPhone' }) },
  endSession: { allowed: 'signed_in', createInput: () => ({ sessionId: randomUUID() }) },
  endOtherSessions: { allowed: 'signed_in', createInput: () => ({}) },
};
