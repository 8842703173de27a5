import { declareAnonymizedRows, type PersonalData } from '../../personal-data/declaration';
import { buildings } from './tables';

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
  ],
};
