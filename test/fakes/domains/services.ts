import { randomUUID } from 'node:crypto';
import { ApiError } from '@lintel/core/contract/errors';
import type {
  serviceRequestEndpoints,
  ServiceRequestRecord,
} from '@lintel/core/contract/service-requests';
import type { Service, serviceEndpoints } from '@lintel/core/contract/services';
import { defineState, type FakeContext, type FakeHandlers } from '../context';
import { createPage } from '../pagination';
import { getUser } from './accounts';

type RequestFields = Partial<ServiceRequestRecord>;

const getServices = defineState(() => new Map<string, Service>());
const getRequests = defineState(() => new Map<string, ServiceRequestRecord>());

function getService(context: FakeContext, buildingId: string, serviceId: string) {
  const service = getServices(context).get(serviceId);
  if (service?.buildingId !== buildingId) {
    throw new ApiError('not_found', `Building ${buildingId} has no service ${serviceId}`);
  }
  return service;
}

/** Oldest first. */
function listRequests(context: FakeContext, filter: RequestFields) {
  return [...getRequests(context).values()].filter((request) =>
    Object.entries(filter).every(([field, value]) => request[field] === value),
  );
}

function saveRecord<Item extends Service | ServiceRequestRecord>(
  context: FakeContext,
  records: Map<string, Item>,
  record: Item,
) {
  const { id, buildingId } = record;
  records.set(id, record);
  context.publishEvent({ buildingId }, 'services:changed', { buildingId });
  return record;
}

function recordOutcome(context: FakeContext, filter: RequestFields, outcome: RequestFields) {
  const [request] = listRequests(context, filter);
  if (!request) throw new ApiError('not_found', `No service request has the id ${filter.id}`);
  const isRepeat = listRequests(context, { ...filter, ...outcome }).length > 0;
  if (request.status !== 'open' && !isRepeat) {
    throw new ApiError('service_request_closed', `The request is ${request.status}`);
  }
  return saveRecord(context, getRequests(context), { ...request, ...outcome });
}

export const fakeServiceHandlers: FakeHandlers<typeof serviceEndpoints> = {
  listServices: (context, { buildingId, userId, role }, { include, ...page }) => {
    const services = [...getServices(context).values()]
      .filter((service) => service.buildingId === buildingId)
      .filter((service) => service.active || (role === 'manager' && include === 'all'))
      .sort((a, b) => a.name.localeCompare(b.name))
      .map((service) => {
        const requests = listRequests(context, { serviceId: service.id, userId, status: 'open' });
        return { ...service, ownOpenRequestCount: requests.length };
      });
    return createPage(services, page);
  },

  createService: (context, _caller, { id = randomUUID(), info = '', active = true, ...fields }) =>
    saveRecord(context, getServices(context), { id, info, active, ...fields }),

  updateService: (context, { buildingId }, { serviceId, ...changes }) => {
    const service = getService(context, buildingId, serviceId);
    return saveRecord(context, getServices(context), { ...service, ...changes });
  },
};

export const fakeServiceRequestHandlers: FakeHandlers<typeof serviceRequestEndpoints> = {
  createServiceRequest: (context, { userId }, { id = randomUUID(), ...fields }) => {
    const service = getService(context, fields.buildingId, fields.serviceId);
    if (!service.active || !service.acceptsRequests) {
      throw new ApiError('requests_not_accepted', `Service ${service.id} does not accept requests`);
    }
    const user = getUser(context, userId);
    return saveRecord(context, getRequests(context), {
      ...fields,
      id,
      serviceName: service.name,
      serviceKind: service.kind,
      userId,
      userName: user.displayName,
      userPhotoUrl: user.photoUrl,
      status: 'open',
      declined: false,
      reply: null,
      createdAt: context.clock.now(),
    });
  },

  listOwnServiceRequests: (context, { buildingId, userId }, page) =>
    createPage(listRequests(context, { buildingId, userId }).reverse(), page),

  listServiceRequests: (context, { buildingId }, { status, ...page }) => {
    const requests = listRequests(context, { buildingId, status });
    return createPage(status === 'open' ? requests : requests.reverse(), page);
  },

  countOpenServiceRequests: (context, { buildingId }) => ({
    count: listRequests(context, { buildingId, status: 'open' }).length,
  }),

  cancelServiceRequest: (context, { buildingId, userId }, { requestId: id }) =>
    recordOutcome(context, { id, buildingId, userId }, { status: 'cancelled', declined: false }),

  closeServiceRequest: (context, { buildingId }, { requestId: id, status, reply }) =>
    recordOutcome(
      context,
      { id, buildingId },
      { status, declined: status === 'cancelled', reply: reply || null },
    ),
};
