import type { NotificationCategory } from '@lintel/core/notifications/categories';
import { notificationTexts } from '@lintel/core/notifications/text';

export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount_zero: "You're all caught up",
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'Nothing new',
    message: 'Changes to your bookings, answers to your requests and news will appear here.',
  },
  missing: {
    title: 'This notification is gone',
    message:
      'Someone may have dealt with it already. Otherwise it is too old, or meant for another account.',
  },
  kinds: notificationTexts,
  unknownKind: { title: 'New in {{building}}', body: 'Update Lintel to read this.' },
  denied: {
    phone: 'Notifications are turned off for Lintel.',
    browser: "Notifications are turned off. Allow them in your browser's settings for this site.",
  },
  settings: {
    title: 'Notification settings',
    detail: 'Choose your alerts and e-mails',
    explanation:
      'Alerts pop up while Lintel is open. E-mail also reaches you when it is closed. What you turn off here still goes to your notifications.',
    groups: { booking: 'Booking', building: 'Building', chat: 'Chat', managing: 'Managing' },
    methods: { alert: 'Alert', email: 'E-mail' },
    toggleLabel: '{{category}}: {{method}}',
  },
  categories: {
    bookings: { title: 'Booking changes', detail: 'Cancelled, moved or no longer available' },
    waitingList: { title: 'Waiting list', detail: 'When you get a parking space' },
    reminders: { title: 'Reminders', detail: 'Before a room booking starts' },
    helpRequests: { title: 'Help requests', detail: 'New requests and their progress' },
    serviceRequests: { title: 'Service requests', detail: 'New requests and their answers' },
    directMessages: { title: 'Direct messages', detail: 'When someone writes to you' },
    channelMessages: { title: 'Building channel', detail: 'Left out unless you turn it on' },
    news: { title: 'News', detail: 'New posts in your building' },
    membership: { title: 'Membership', detail: 'Changes to your membership or role' },
    joinRequests: { title: 'Requests to join', detail: 'People waiting for approval' },
    moderation: { title: 'Reported messages', detail: 'Messages that need a review' },
  } satisfies Record<NotificationCategory, { title: string; detail: string }>,
};
