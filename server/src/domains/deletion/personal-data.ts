import {
  declareDeletedRows,
  declareUnownedTable,
  type PersonalData,
} from '../../personal-data/declaration';
import { deletionRequests, deletionRetryTokens, erasureReceipts } from './tables';

export const deletionPersonalData: PersonalData = {
  tables: [
    declareDeletedRows(deletionRequests, {
      owner: deletionRequests.userId,
      exported: ['requestedAt', 'eraseAt', 'eraseMessages'],
      internal: ['id', 'userId', 'successors'],
    }),
    declareUnownedTable(deletionRetryTokens, {
      reason: 'Deleted with its request.',
      columns: ['tokenHash', 'sessionId', 'requestId'],
    }),
    declareUnownedTable(erasureReceipts, {
      reason: 'Written by erasure, and deleted when it has been mailed or after 72 hours.',
      columns: [
        'id',
        'email',
        'erasedAt',
        'timezone',
        'counts',
        'eraseMessages',
        'erasedBuildingCount',
      ],
    }),
  ],
};
