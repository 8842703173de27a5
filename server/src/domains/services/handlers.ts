import type { Handlers } from '@lintel/core/contract/handlers';
import type { serviceRequestEndpoints } from '@lintel/core/contract/service-requests';
import type { serviceEndpoints } from '@lintel/core/contract/services';
import { secondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/counters';
import {
  cancelServiceRequest,
  closeServiceRequest,
  createServiceRequest,
} from './operations/requests';
import { createService, updateService } from './operations/services';
import {
  countOpenServiceRequests,
  listOwnServiceRequests,
  listServiceRequests,
} from './queries/requests';
import { listServices } from './queries/services';

const REQUESTS_PER_USER: RateLimit = {
  name: 'service_requests',
  maxAttempts: 60,
  windowSeconds: secondsInHour,
};

export const serviceHandlers: Handlers<ServerContext, typeof serviceEndpoints> = {
  listServices: ({ db }, caller, input) => listServices(db, caller, input),
  createService: (context, _caller, input) => createService(context, input),
  updateService: (context, _caller, input) => updateService(context, input),
};

export const serviceRequestHandlers: Handlers<ServerContext, typeof serviceRequestEndpoints> = {
  createServiceRequest: async (context, caller, input) => {
    await consumeRateLimit(context, REQUESTS_PER_USER, caller.userId);
    return runTransaction(context, (transaction) =>
      createServiceRequest(transaction, caller, input),
    );
  },

  listOwnServiceRequests: ({ db }, caller, input) => listOwnServiceRequests(db, caller, input),

  cancelServiceRequest: (context, caller, input) =>
    runTransaction(context, (transaction) => cancelServiceRequest(transaction, caller, input)),

  listServiceRequests: ({ db }, _caller, input) => listServiceRequests(db, input),

  countOpenServiceRequests: async ({ db }, { buildingId }) => ({
    count: await countOpenServiceRequests(db, buildingId),
  }),

  closeServiceRequest: (context, caller, input) =>
    runTransaction(context, (transaction) => closeServiceRequest(transaction, caller, input)),
};
