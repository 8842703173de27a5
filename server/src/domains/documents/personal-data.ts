import {
  ALL_ROWS,
  declareAnonymizedRows,
  type PersonalData,
} from '../../personal-data/declaration';
import { documents } from './tables';

export const documentPersonalData: PersonalData = {
  tables: [
    declareAnonymizedRows(documents, {
      owner: documents.uploaderId,
      exported: ['id', 'buildingId', 'folder', 'title', 'uploadedAt'],
      erased: { uploaderId: null },
      kept: ['id', 'buildingId', 'folder', 'title', 'searchTitle', 'uploadedAt'],
      counts: { publications: ALL_ROWS },
    }),
  ],
};
