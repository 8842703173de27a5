import type { DataCategory } from '@lintel/core/contract/deletion';

export const deletion = {
  title: 'Request data deletion',
  subtitle: 'Deletes your account',
  offline: "You're offline. A deletion request needs a connection.",
  sections: {
    endedAtRequest: 'Right away',
    erased: 'Erased on {{date}}',
    kept: 'Kept, shown as “Deleted user”',
    actions: 'Before you go',
  },
  gracePeriod:
    'Take a copy of your records and photos if you want one. After the request you have {{dayCount}} days to change your mind.',
  signedOut: 'You are signed out',
  deviceCount_one: '{{count}} device',
  deviceCount_other: '{{count}} devices',
  hidden: 'Your name and photos are hidden',
  profile: 'Profile, e-mail and number plate',
  erasedBuilding: '{{name}} and everything in it, as it has no other members',
  categories: {
    upcomingBookings: 'Upcoming bookings are cancelled',
    waitingListEntries: 'Places on waiting lists are given up',
    openServiceRequests: 'Open service requests are cancelled',
    calendarFeeds: 'Calendar links stop working',
    memberships: 'Building memberships',
    photos: 'Photos you uploaded',
    notifications: 'Notifications',
    bookingTitles: 'Titles of your bookings',
    helpRequests: 'Text of your help requests',
    serviceRequests: 'Service requests',
    feedbackComments: 'Feedback comments',
    messages: 'Messages',
    pastBookings: 'Past bookings',
    ratings: 'Ratings',
    publications: 'News and documents you published',
  } satisfies Record<Exclude<DataCategory, 'devices'>, string>,
  eraseMessages: 'Also erase the text of my messages',
  successor: {
    title: 'Who takes over from you',
    role: 'Becomes manager of {{name}}',
    change: 'Change',
    choose: 'Choose the new manager',
    reason: "You're the only manager of {{name}}.",
    search: 'Search members',
  },
  download: {
    label: 'Download my data',
    first: 'Download my data first',
  },
  confirm: {
    title: 'Delete your account?',
    message:
      'You will be signed out now, and the account {{email}} will be erased on {{date}}. Until then you can sign in and keep it, but what was cancelled does not come back.',
    submit: 'Delete my account',
  },
  requested: {
    title: 'Deletion requested',
    subtitle:
      'You are signed out. Your data will be erased on {{date}}. To keep your account, sign in before then.',
  },
  erasing: {
    title: 'Your data is being erased',
    subtitle: 'You are signed out. There is nothing more to do.',
  },
  pending: {
    days_one: 'Your data will be erased in {{count}}\u00a0day',
    days_other: 'Your data will be erased in {{count}}\u00a0days',
    hours_one: 'Your data will be erased within an hour',
    hours_other: 'Your data will be erased in {{count}}\u00a0hours',
    subtitle: 'Until then you can still change your mind.',
    keep: 'Keep my account',
    kept: 'Welcome back. Your account stays.',
  },
  eraseNow: {
    label: 'Erase now',
    title: 'Erase your data now?',
    message: 'This cannot be undone. If you want a copy of your data, download it first.',
    submit: 'Erase for good',
  },
  steps: {
    requested: 'Requested',
    hidden: 'Hidden from your buildings',
    hiddenDetail: 'Nobody can find or message you',
    erased: 'Erased for good',
    erasedDetail: '{{time}}. We will e-mail you a receipt.',
  },
  publicPage: {
    link: 'Delete my data',
    explanation:
      "To delete your Lintel account, enter its address and we'll e-mail you a code. You will see what is erased before you confirm.",
    submit: 'Continue',
  },
};

export const deletionErrors = {
  erasure_started: 'Your data is already being erased, so the account cannot be kept.',
};
