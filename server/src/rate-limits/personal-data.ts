import { declareUnownedTable, type PersonalData } from '../personal-data/declaration';
import { deleteRateLimits } from './counters';
import { rateLimits } from './tables';

export const rateLimitPersonalData: PersonalData = {
  tables: [
    declareUnownedTable(rateLimits, {
      reason: 'Deleted by onErasure, which can compute the keyed hashes.',
      columns: ['key', 'attemptCount', 'expiresAtMs'],
    }),
  ],
  onErasure: (transaction, { userId, email }) => deleteRateLimits(transaction, [userId, email]),
};
