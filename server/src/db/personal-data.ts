import { declareUnownedTable, type PersonalData } from '../personal-data/declaration';
import { deleteRateLimits } from '../rate-limit';
import { rateLimits, socketAttachments } from './tables';

export const libraryPersonalData: PersonalData = {
  tables: [
    declareUnownedTable(rateLimits, {
      reason: 'Deleted by onErasure, which can compute the keyed hashes.',
      columns: ['key', 'points', 'expire'],
    }),
    declareUnownedTable(socketAttachments, {
      reason: 'Events hold ids and times only, and the adapter deletes them within a minute.',
      columns: ['id', 'createdAt', 'payload'],
    }),
  ],
  onErasure: (transaction, { userId, email }) => deleteRateLimits(transaction, [userId, email]),
};
