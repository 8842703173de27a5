import { defineNotificationKind } from '../kind';

const getQueuePath = (): string => 'admin/service-requests';
const getOwnRequestsPath = (): string => 'services/requests';

export const serviceNotificationKinds = {
  service_requested: defineNotificationKind<{ serviceName: string }>({
    category: 'serviceRequests',
    isForManagers: true,
    text: { title: 'New service request', body: '{{actor}} sent a request to {{serviceName}}.' },
    getPath: getQueuePath,
  }),
  service_request_cancelled: defineNotificationKind<{ serviceName: string }>({
    category: 'serviceRequests',
    isForManagers: true,
    text: {
      title: 'A request was cancelled',
      body: '{{actor}} cancelled their request to {{serviceName}}.',
    },
    getPath: () => `${getQueuePath()}?status=cancelled`,
  }),
  service_request_done: defineNotificationKind<{ serviceName: string }>({
    category: 'serviceRequests',
    text: {
      title: 'Your request is done',
      body: '{{actor}} completed your request to {{serviceName}}.',
    },
    getPath: getOwnRequestsPath,
  }),
  service_request_declined: defineNotificationKind<{ serviceName: string }>({
    category: 'serviceRequests',
    text: {
      title: 'Your request was declined',
      body: '{{actor}} declined your request to {{serviceName}}.',
    },
    getPath: getOwnRequestsPath,
  }),
};
