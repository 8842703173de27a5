import {
  ALL_ROWS,
  declareAnonymizedRows,
  type PersonalData,
} from '../../personal-data/declaration';
import { newsPosts } from './tables';

export const newsPersonalData: PersonalData = {
  tables: [
    declareAnonymizedRows(newsPosts, {
      owner: newsPosts.authorId,
      exported: ['id', 'buildingId', 'title', 'body', 'publishedAt', 'editedAt'],
      erased: { authorId: null },
      kept: ['id', 'buildingId', 'title', 'body', 'notificationId', 'publishedAt', 'editedAt'],
      counts: { publications: ALL_ROWS },
    }),
  ],
};
