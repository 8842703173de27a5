/** The name that the API gives for a person who has requested deletion or been erased. */
export const DELETED_USER_NAME = 'Deleted user';

/** What the preview and the receipt count, grouped by what deletion does to it. */
export const DATA_CATEGORIES = {
  endedAtRequest: ['devices', 'upcomingBookings', 'waitingListEntries', 'calendarFeeds'],
  erased: [
    'memberships',
    'photos',
    'notifications',
    'bookingTitles',
    'helpRequests',
    'serviceRequests',
    'feedbackComments',
  ],
  kept: ['messages', 'pastBookings', 'ratings', 'publications'],
} as const;
export type DataCategory = (typeof DATA_CATEGORIES)[keyof typeof DATA_CATEGORIES][number];

export interface DeletionEvents {
  /**
   * To a building's members when a person requests deletion, cancels the request or is erased.
   * Clients drop what they have cached of the building, since it can show that person.
   */
  'personal-data:changed': { buildingId: string };
}
