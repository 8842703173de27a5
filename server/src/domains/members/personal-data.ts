import { ALL_ROWS, declareDeletedRows, type PersonalData } from '../../personal-data/declaration';
import { memberships } from './tables';

export const memberPersonalData: PersonalData = {
  tables: [
    declareDeletedRows(memberships, {
      owner: memberships.userId,
      exported: ['buildingId', 'role', 'status', 'joinedAt'],
      internal: ['userId'],
      counts: { memberships: ALL_ROWS },
    }),
  ],
};
