import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageFields,
} from './schemas';
import { SERVICE_KINDS } from './services';

export const SERVICE_REQUEST_STATUSES = ['open', 'done', 'cancelled'] as const;
export type ServiceRequestStatus = (typeof SERVICE_REQUEST_STATUSES)[number];
const statusSchema = z.enum(SERVICE_REQUEST_STATUSES);

export const MAX_SERVICE_REQUEST_LENGTH = 500;
export const serviceRequestTextSchema = createTextSchema(MAX_SERVICE_REQUEST_LENGTH);

const serviceRequestSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  serviceId: idSchema,
  serviceName: z.string(),
  serviceKind: z.enum(SERVICE_KINDS),
  /** Null while the requester awaits deletion. */
  userId: idSchema.nullable(),
  userName: z.string(),
  userPhotoUrl: z.string().nullable(),
  text: z.string(),
  status: statusSchema,
  /** Whether a manager, rather than the requester, cancelled it. */
  declined: z.boolean(),
  reply: z.string().nullable(),
  createdAt: instantSchema,
});
export type ServiceRequest = z.input<typeof serviceRequestSchema>;
export type ServiceRequestRecord = z.output<typeof serviceRequestSchema>;

const requestScopeSchema = buildingScopeSchema.extend({ requestId: idSchema });
export type ServiceRequestScope = z.infer<typeof requestScopeSchema>;

export const serviceRequestEndpoints = {
  createServiceRequest: {
    summary: 'Sends a request to a service and notifies the managers.',
    method: 'POST',
    path: '/buildings/:buildingId/service-requests',
    status: 201,
    access: 'member',
    input: buildingScopeSchema.extend({
      id: idSchema.optional(),
      serviceId: idSchema,
      text: serviceRequestTextSchema.min(1),
    }),
    output: serviceRequestSchema,
    errors: ['not_found', 'id_conflict', 'requests_not_accepted', 'try_later'],
  },
  listOwnServiceRequests: {
    summary: "Lists the caller's service requests, newest first.",
    method: 'GET',
    path: '/buildings/:buildingId/service-requests/mine',
    access: 'member',
    input: buildingScopeSchema.extend(pageFields),
    output: createPageSchema(serviceRequestSchema),
  },
  cancelServiceRequest: {
    summary: "Cancels the caller's open request and notifies the managers.",
    method: 'POST',
    path: '/buildings/:buildingId/service-requests/:requestId/cancel',
    access: 'member',
    input: requestScopeSchema,
    output: serviceRequestSchema,
    errors: ['not_found', 'service_request_closed'],
  },
  listServiceRequests: {
    summary: 'Lists the requests of one status: open ones oldest first, others newest first.',
    method: 'GET',
    path: '/buildings/:buildingId/service-requests',
    access: 'manager',
    input: buildingScopeSchema.extend({ status: statusSchema.default('open'), ...pageFields }),
    output: createPageSchema(serviceRequestSchema),
  },
  countOpenServiceRequests: {
    summary: "Counts the building's open service requests.",
    method: 'GET',
    path: '/buildings/:buildingId/service-requests/open-count',
    access: 'manager',
    input: buildingScopeSchema,
    output: z.object({ count: z.int() }),
  },
  closeServiceRequest: {
    summary: 'Completes or declines an open request and notifies its requester.',
    method: 'PATCH',
    path: '/buildings/:buildingId/service-requests/:requestId',
    access: 'manager',
    input: requestScopeSchema.extend({
      status: statusSchema.exclude(['open']),
      reply: serviceRequestTextSchema.optional(),
    }),
    output: serviceRequestSchema,
    errors: ['not_found', 'service_request_closed'],
  },
} as const satisfies EndpointTable;
