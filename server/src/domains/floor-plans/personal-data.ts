import { declareUnownedTable, type PersonalData } from '../../personal-data/declaration';
import { floorPlanPins, floorPlans } from './tables';

export const floorPlanPersonalData: PersonalData = {
  tables: [
    declareUnownedTable(floorPlans, {
      reason: 'Belongs to the building and records no author.',
      columns: ['id', 'buildingId', 'floor', 'width', 'height'],
    }),
    declareUnownedTable(floorPlanPins, {
      reason: 'Positions a resource and records no author.',
      columns: ['resourceId', 'planId', 'x', 'y'],
    }),
  ],
};
