import {
  ALL_ROWS,
  declareDeletedRows,
  selectName,
  type PersonalData,
} from '../../personal-data/declaration';
import { buildings } from '../buildings/tables';
import { memberships } from './tables';

export const memberPersonalData: PersonalData = {
  tables: [
    declareDeletedRows(memberships, {
      owner: memberships.userId,
      exported: ['buildingId', 'role', 'status', 'joinedAt'],
      exportedLabels: { buildingName: selectName(buildings, memberships.buildingId) },
      internal: ['userId'],
      counts: { memberships: ALL_ROWS },
    }),
  ],
};
