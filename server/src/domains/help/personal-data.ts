import { eq, inArray } from 'drizzle-orm';
import {
  ALL_ROWS,
  declareAnonymizedRows,
  type PersonalData,
} from '../../personal-data/declaration';
import {
  notifyOfDeletedRequester,
  retractDeletedRequesterNotifications,
} from './operations/help-events';
import { helpRequests, helpStatusChanges } from './tables';

export const helpPersonalData: PersonalData = {
  tables: [
    declareAnonymizedRows(helpRequests, {
      owner: helpRequests.userId,
      exported: [
        'id',
        'buildingId',
        'category',
        'location',
        'description',
        'status',
        'createdAt',
        'updatedAt',
        'resolvedAt',
      ],
      erased: { userId: null, location: '', description: '' },
      kept: ['id', 'buildingId', 'category', 'status', 'createdAt', 'updatedAt', 'resolvedAt'],
      counts: { helpRequests: ALL_ROWS },
    }),
    declareAnonymizedRows(helpRequests, {
      owner: helpRequests.assigneeId,
      exported: [],
      erased: { assigneeId: null },
      kept: [],
    }),
    declareAnonymizedRows(helpStatusChanges, {
      owner: helpStatusChanges.actorId,
      exported: ['requestId', 'status', 'note', 'createdAt'],
      erased: { actorId: null, note: null },
      kept: ['id', 'requestId', 'status', 'automatic', 'createdAt'],
    }),
  ],

  onRequest: async (transaction, { userId, buildingIds }) => {
    for (const buildingId of buildingIds) {
      await notifyOfDeletedRequester(transaction, { buildingId, userId });
    }
  },

  onCancellation: async (transaction, { userId, buildingIds }) => {
    for (const buildingId of buildingIds) {
      await retractDeletedRequesterNotifications(transaction, { buildingId, userId });
    }
  },

  // Managers' notes answer the requester, so they can name the person or repeat their text.
  onErasure: async ({ db }, { userId }) => {
    const requestIds = db
      .select({ id: helpRequests.id })
      .from(helpRequests)
      .where(eq(helpRequests.userId, userId));
    await db
      .update(helpStatusChanges)
      .set({ note: null })
      .where(inArray(helpStatusChanges.requestId, requestIds));
  },
};
