import { declareUnownedTable, type PersonalData } from '../../personal-data/declaration';
import { zones } from './tables';

export const zonePersonalData: PersonalData = {
  tables: [
    declareUnownedTable(zones, {
      reason: 'Belongs to the building and records no author.',
      columns: ['id', 'buildingId', 'name', 'floor', 'active'],
    }),
  ],
};
