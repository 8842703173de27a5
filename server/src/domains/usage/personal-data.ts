import { declareUnownedTable, type PersonalData } from '../../personal-data/declaration';
import { unmetParkingDemand } from './tables';

export const usagePersonalData: PersonalData = {
  tables: [
    declareUnownedTable(unmetParkingDemand, {
      reason: 'A count per building and date that records no requester.',
      columns: ['buildingId', 'date', 'requestCount'],
    }),
  ],
};
