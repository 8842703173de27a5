import {
  declareAnonymizedRows,
  selectName,
  type PersonalData,
} from '../../personal-data/declaration';
import { resources } from '../resources/tables';
import { activityEntries } from './tables';

export const activityPersonalData: PersonalData = {
  tables: [
    declareAnonymizedRows(activityEntries, {
      owner: activityEntries.memberId,
      exported: ['id', 'buildingId', 'action', 'resourceId', 'facts', 'createdAt'],
      exportedLabels: { resourceName: selectName(resources, activityEntries.resourceId) },
      erased: { memberId: null },
      kept: [
        'id',
        'sequence',
        'buildingId',
        'subject',
        'action',
        'resourceId',
        'previousResourceId',
        'facts',
        'createdAt',
      ],
    }),
    declareAnonymizedRows(activityEntries, {
      owner: activityEntries.actorId,
      exported: [],
      erased: { actorId: null },
      kept: [],
    }),
  ],
};
