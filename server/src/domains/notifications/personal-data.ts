import { sql } from 'drizzle-orm';
import {
  ALL_ROWS,
  declareAnonymizedRows,
  declareDeletedRows,
  type PersonalData,
} from '../../personal-data/declaration';
import { deviceTokens, notifications, notificationSettings } from './tables';

export const notificationPersonalData: PersonalData = {
  tables: [
    declareDeletedRows(notifications, {
      owner: notifications.userId,
      exported: ['id', 'buildingId', 'kind', 'facts', 'count', 'createdAt', 'readAt'],
      internal: ['userId', 'actorId'],
      counts: { notifications: ALL_ROWS },
    }),
    declareAnonymizedRows(notifications, {
      owner: notifications.actorId,
      exported: [],
      erased: { actorId: null, facts: sql`${notifications.facts} - 'note'` },
      kept: [],
    }),
    declareDeletedRows(notificationSettings, {
      owner: notificationSettings.userId,
      exported: ['category', 'alert', 'email'],
      internal: ['userId'],
    }),
    declareDeletedRows(deviceTokens, {
      owner: deviceTokens.userId,
      exported: ['platform', 'updatedAt'],
      internal: ['token', 'sessionId', 'userId'],
    }),
  ],
};
