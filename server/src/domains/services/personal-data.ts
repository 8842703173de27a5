import {
  ALL_ROWS,
  declareDeletedRows,
  declareUnownedTable,
  selectName,
  type PersonalData,
} from '../../personal-data/declaration';
import { cancelUserServiceRequests } from './operations/requests';
import { isOpenRequest } from './queries/requests';
import { serviceRequests, services } from './tables';

export const servicePersonalData: PersonalData = {
  tables: [
    declareDeletedRows(serviceRequests, {
      owner: serviceRequests.userId,
      exported: [
        'id',
        'buildingId',
        'serviceId',
        'text',
        'status',
        'declined',
        'reply',
        'createdAt',
      ],
      exportedLabels: { serviceName: selectName(services, serviceRequests.serviceId) },
      internal: ['userId', 'notificationId'],
      counts: { openServiceRequests: isOpenRequest, serviceRequests: ALL_ROWS },
    }),
    declareUnownedTable(services, {
      reason: 'Belongs to the building and records no author.',
      columns: [
        'id',
        'buildingId',
        'kind',
        'name',
        'description',
        'hours',
        'info',
        'acceptsRequests',
        'active',
      ],
    }),
  ],

  onRequest: cancelUserServiceRequests,
};
