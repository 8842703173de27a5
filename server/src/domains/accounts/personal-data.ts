import { eq } from 'drizzle-orm';
import {
  ALL_ROWS,
  declareDeletedRows,
  declareUnownedTable,
  type PersonalData,
} from '../../personal-data/declaration';
import { hashEmail } from './operations/code-attempts';
import { accessTokens, sessions, users, verificationCodes, verificationFailures } from './tables';

export const accountPersonalData: PersonalData = {
  tables: [
    declareDeletedRows(users, {
      owner: users.id,
      exported: [
        'id',
        'email',
        'emailConfirmed',
        'displayName',
        'photoUrl',
        'plate',
        'createdAt',
        'deletionRequestedAt',
      ],
      internal: ['passwordHash', 'searchName'],
    }),
    declareDeletedRows(sessions, {
      owner: sessions.userId,
      exported: ['device', 'createdAt', 'refreshedAt'],
      internal: ['id', 'userId', 'familyHash', 'refreshTokenHash', 'recentRotations'],
      counts: { devices: ALL_ROWS },
    }),
    declareUnownedTable(accessTokens, {
      reason: 'Deleted with its session.',
      columns: ['tokenHash', 'sessionId', 'expiresAt'],
    }),
    declareDeletedRows(verificationCodes, {
      owner: ({ email }) => eq(verificationCodes.email, email),
      exported: [],
      internal: ['id', 'email', 'purpose', 'codeHash', 'failureCount', 'expiresAt'],
    }),
    declareUnownedTable(verificationFailures, {
      reason: 'Deleted by onErasure, which can compute the keyed hash.',
      columns: ['emailHash', 'failedAt'],
    }),
  ],
  // A code that is still queued would be mailed after the request.
  onRequest: async ({ db }, { email }) => {
    await db.delete(verificationCodes).where(eq(verificationCodes.email, email));
  },
  onErasure: async ({ db, config }, { email }) => {
    const emailHash = hashEmail(config, email);
    await db.delete(verificationFailures).where(eq(verificationFailures.emailHash, emailHash));
  },
};
