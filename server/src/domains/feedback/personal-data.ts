import { isNotNull } from 'drizzle-orm';
import {
  ALL_ROWS,
  declareAnonymizedRows,
  selectName,
  type PersonalData,
} from '../../personal-data/declaration';
import { zones } from '../zones/tables';
import { feedback } from './tables';

export const feedbackPersonalData: PersonalData = {
  tables: [
    declareAnonymizedRows(feedback, {
      owner: feedback.userId,
      exported: ['id', 'buildingId', 'zoneId', 'topic', 'rating', 'comment', 'createdAt'],
      exportedLabels: { zoneName: selectName(zones, feedback.zoneId) },
      erased: { userId: null, comment: null },
      kept: ['id', 'buildingId', 'zoneId', 'topic', 'rating', 'createdAt'],
      counts: { ratings: ALL_ROWS, feedbackComments: isNotNull(feedback.comment) },
    }),
  ],
};
