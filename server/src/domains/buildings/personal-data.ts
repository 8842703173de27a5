import {
  declareAnonymizedRows,
  declareUnownedTable,
  type PersonalData,
} from '../../personal-data/declaration';
import { buildingHistory, buildings } from './tables';

export const buildingPersonalData: PersonalData = {
  tables: [
    declareAnonymizedRows(buildings, {
      owner: buildings.createdBy,
      exported: ['id', 'name', 'addressLabel', 'timezone'],
      erased: { createdBy: null },
      kept: [
        'id',
        'name',
        'addressLabel',
        'inviteCode',
        'timezone',
        'openingHours',
        'maxParkingDaysPerWeek',
        'personalDataRevision',
      ],
    }),
    declareUnownedTable(buildingHistory, {
      reason: 'Earlier settings of a building. It does not record who changed them.',
      columns: ['buildingId', 'validUntil', 'timezone', 'openingHours'],
    }),
  ],
};
