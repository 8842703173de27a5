import { addService, CONCIERGE_FIELDS, requestService } from '../../../support/services';
import type { AccessSamples, SampleContext } from '../sample';

function getBuildingScope({ buildingId }: SampleContext) {
  return { buildingId };
}

async function createServiceScope(context: SampleContext) {
  return { buildingId: context.buildingId, serviceId: (await addService(context)).id };
}

async function createRequestScope(context: SampleContext) {
  const request = await requestService(context.caller, await addService(context));
  return { buildingId: context.buildingId, requestId: request.id };
}

export const serviceSamples: AccessSamples = {
  listServices: { allowed: 'members', createInput: getBuildingScope },
  createService: {
    allowed: 'managers',
    createInput: ({ buildingId }) => ({ buildingId, ...CONCIERGE_FIELDS }),
  },
  updateService: {
    allowed: 'managers',
    createInput: async (context) => ({ ...(await createServiceScope(context)), active: false }),
  },
  createServiceRequest: {
    allowed: 'members',
    createInput: async (context) => ({ ...(await createServiceScope(context)), text: 'A taxi' }),
  },
  listOwnServiceRequests: { allowed: 'members', createInput: getBuildingScope },
  cancelServiceRequest: {
    allowed: 'members',
    createInput: createRequestScope,
    refusals: { employee: 'not_found', manager: 'not_found' },
  },
  listServiceRequests: { allowed: 'managers', createInput: getBuildingScope },
  countOpenServiceRequests: { allowed: 'managers', createInput: getBuildingScope },
  closeServiceRequest: {
    allowed: 'managers',
    createInput: async (context) => ({ ...(await createRequestScope(context)), status: 'done' }),
  },
};
