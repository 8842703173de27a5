import { declareUnownedTable, type PersonalData } from '../../personal-data/declaration';
import { resourceHistory, resources } from './tables';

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
    declareUnownedTable(resourceHistory, {
      reason: 'Earlier values of a resource. It does not record who changed them.',
      columns: ['resourceId', 'validUntil', 'type', 'floor', 'active'],
    }),
  ],
};
