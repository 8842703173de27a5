import { declareUnownedTable, type PersonalData } from '../../personal-data/declaration';
import { resources } from './tables';

export const resourcePersonalData: PersonalData = {
  tables: [
    declareUnownedTable(resources, {
      reason: 'Belongs to the building and records no author.',
      columns: [
        'id',
        'buildingId',
        'type',
        'name',
        'floor',
        'capacity',
        'equipment',
        'active',
        'createdAt',
      ],
    }),
  ],
};
