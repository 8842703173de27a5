/** How a user is told about a notification, besides its entry in the inbox. */
export interface Delivery {
  /** A push notification or a toast. */
  alert: boolean;
  email: boolean;
}

interface CategoryDefinition {
  defaults: Delivery;
  /** Users who have turned on neither alerts nor e-mail get no inbox entry either. */
  isOptIn?: true;
  /** Offered to managers only, and deleted from the inbox of a demoted manager. */
  isForManagers?: true;
}

const definitions = {
  bookings: { defaults: { alert: true, email: true } },
  waitingList: { defaults: { alert: true, email: true } },
  reminders: { defaults: { alert: true, email: false } },
  helpRequests: { defaults: { alert: true, email: true } },
  serviceRequests: { defaults: { alert: true, email: false } },
  directMessages: { defaults: { alert: true, email: false } },
  channelMessages: { defaults: { alert: false, email: false }, isOptIn: true },
  news: { defaults: { alert: true, email: false } },
  membership: { defaults: { alert: true, email: true } },
  joinRequests: { defaults: { alert: true, email: false }, isForManagers: true },
  moderation: { defaults: { alert: true, email: false }, isForManagers: true },
} satisfies Record<string, CategoryDefinition>;

/** A row of the notification settings. */
export type NotificationCategory = keyof typeof definitions;

export const notificationCategories: Record<NotificationCategory, CategoryDefinition> = definitions;

export const CATEGORY_NAMES = Object.keys(definitions) as NotificationCategory[];
