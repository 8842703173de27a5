import {
  fileHelpRequest,
  getRequestScope,
  HELP_FIELDS,
  resolveHelpRequest,
} from '../../../support/help';
import type { AccessSamples } from '../sample';

export const helpSamples: AccessSamples = {
  listHelpRequests: { allowed: 'members', createInput: ({ buildingId }) => ({ buildingId }) },
  countHelpRequests: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  listHelpAssignees: { allowed: 'managers', createInput: ({ buildingId }) => ({ buildingId }) },
  createHelpRequest: {
    allowed: 'members',
    createInput: ({ buildingId }) => ({ buildingId, ...HELP_FIELDS }),
  },
  getHelpRequest: {
    allowed: 'members',
    createInput: async ({ caller, buildingId }) =>
      getRequestScope(await fileHelpRequest(caller, buildingId)),
    refusals: { employee: 'not_found' },
  },
  updateHelpRequest: {
    allowed: 'members',
    createInput: async ({ caller, manager, buildingId }) => {
      const request = await resolveHelpRequest(manager, await fileHelpRequest(caller, buildingId));
      return { ...getRequestScope(request), status: 'open' };
    },
    refusals: { employee: 'not_found', manager: 'invalid_transition' },
  },
};
