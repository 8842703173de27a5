/** How a user is told about a notification, besides its entry in the inbox. */
export interface Delivery {
  /** A push notification or a toast. */
  alert: boolean;
  email: boolean;
}

/** The sections of the settings screen. Only managers see, and keep, what is in "managing". */
export const CATEGORY_GROUPS = ['booking', 'building', 'chat', 'managing'] as const;

interface CategoryDefinition {
  group: (typeof CATEGORY_GROUPS)[number];
  defaults: Delivery;
  /** Users who have turned on neither alerts nor e-mail get no inbox entry either. */
  isOptIn?: true;
}

const definitions = {
  bookings: { group: 'booking', defaults: { alert: true, email: true } },
  waitingList: { group: 'booking', defaults: { alert: true, email: true } },
  reminders: { group: 'booking', defaults: { alert: true, email: false } },
  helpRequests: { group: 'building', defaults: { alert: true, email: true } },
  serviceRequests: { group: 'building', defaults: { alert: true, email: false } },
  news: { group: 'building', defaults: { alert: true, email: false } },
  membership: { group: 'building', defaults: { alert: true, email: true } },
  directMessages: { group: 'chat', defaults: { alert: true, email: false } },
  channelMessages: { group: 'chat', defaults: { alert: false, email: false }, isOptIn: true },
  joinRequests: { group: 'managing', defaults: { alert: true, email: true } },
  moderation: { group: 'managing', defaults: { alert: true, email: false } },
} satisfies Record<string, CategoryDefinition>;

/** A row of the notification settings. */
export type NotificationCategory = keyof typeof definitions;

export const notificationCategories: Record<NotificationCategory, CategoryDefinition> = definitions;

export const CATEGORY_NAMES = Object.keys(definitions) as NotificationCategory[];
