import { declareUnownedTable, type PersonalData } from '../personal-data/declaration';
import { deleteRateLimits } from '../rate-limit';
import { rateLimits } from './tables';

export const rateLimitPersonalData: PersonalData = {
  tables: [
    declareUnownedTable(rateLimits, {
      reason: 'Deleted by onErasure, which can compute the keyed hashes.',
      columns: ['key', 'points', 'expire'],
    }),
  ],
  onErasure: (transaction, { userId, email }) => deleteRateLimits(transaction, [userId, email]),
};
