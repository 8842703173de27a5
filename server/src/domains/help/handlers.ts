import type { Handlers } from '@lintel/core/contract/handlers';
import type { helpEndpoints } from '@lintel/core/contract/help';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { secondsInHour } from 'date-fns/constants';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/counters';
import { createHelpRequest } from './operations/create-request';
import { updateHelpRequest } from './operations/update-request';
import { listAssignees } from './queries/assignees';
import { countHelpRequests, getHelpRequest, listHelpRequests } from './queries/requests';

/** Each request notifies every manager. */
const REQUESTS_PER_USER: RateLimit = {
  name: 'help_requests',
  maxAttempts: 100,
  windowSeconds: secondsInHour,
};

export const helpHandlers: Handlers<ServerContext, typeof helpEndpoints> = {
  listHelpRequests: ({ db }, caller, input) => listHelpRequests(db, caller, input),

  countHelpRequests: ({ db }, caller, input) => countHelpRequests(db, caller, input),

  listHelpAssignees: async ({ db }, { buildingId }) => ({
    assignees: await listAssignees(db, buildingId),
  }),

  getHelpRequest: ({ db }, caller, { requestId }) => getHelpRequest(db, caller, requestId),

  createHelpRequest: async (context, caller, input) => {
    await consumeRateLimit(context, REQUESTS_PER_USER, caller.userId);
    return runTransaction(context, (transaction) => createHelpRequest(transaction, caller, input));
  },

  updateHelpRequest: (context, caller, input) =>
    runTransaction(context, (transaction) => updateHelpRequest(transaction, caller, input)),
};
