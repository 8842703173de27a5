import { ALL_ROWS, declareDeletedRows, type PersonalData } from '../../personal-data/declaration';
import { calendarFeeds } from './tables';

export const calendarPersonalData: PersonalData = {
  tables: [
    declareDeletedRows(calendarFeeds, {
      owner: calendarFeeds.userId,
      exported: ['buildingId', 'createdAt'],
      internal: ['userId', 'tokenHash'],
      counts: { calendarFeeds: ALL_ROWS },
    }),
  ],
};
