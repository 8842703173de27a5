import { declareDeletedRows, selectName, type PersonalData } from '../../personal-data/declaration';
import { resources } from '../resources/tables';
import { closures } from './tables';

export const closurePersonalData: PersonalData = {
  tables: [
    // A closure records no author, so only a hold is personal.
    declareDeletedRows(closures, {
      owner: closures.heldForUserId,
      exported: ['id', 'buildingId', 'resourceId', 'start', 'end', 'reason', 'note'],
      exportedLabels: { resourceName: selectName(resources, closures.resourceId) },
      internal: ['floor', 'heldForUserId', 'notificationId'],
    }),
  ],
};
