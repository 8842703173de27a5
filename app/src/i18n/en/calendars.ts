export const calendars = {
  addBooking: 'Add to calendar',
  accessDenied: 'Lintel has no access to your calendar',
  allowAccess: 'Tap to allow it in Settings.',
  title: 'Calendar sync',
  detail: 'Your bookings in Outlook, Google or Apple',
  introduction:
    'Subscribe with a private link, and your calendar follows the bookings you make, move and cancel in {{name}}.',
  delay: 'Calendars check for changes on their own schedule, which can take up to a day.',
  createLink: 'Create my link',
  linkWarning: 'This link is shown only now. Anyone who has it can see your bookings.',
  activeSince: 'Your link has been on since {{date}}.',
  replace: {
    label: 'Create a new link',
    title: 'Create a new link?',
    message: 'Your current link stops working, so subscribe again with the new one.',
  },
  turnOff: {
    label: 'Turn off',
    title: 'Turn off calendar sync?',
    message:
      'Your link stops working. To clear the bookings that your calendar has already copied, remove the subscription there.',
  },
  turnedOff: 'Calendar sync is off',
  appChoice: 'Your calendar',
  apps: {
    outlook: {
      name: 'Outlook',
      steps: 'In Calendar, choose Add calendar, then Subscribe from web, and paste the link.',
    },
    google: {
      name: 'Google',
      steps:
        'Open Google Calendar on a computer. Beside Other calendars, choose +, then From URL, and paste the link.',
    },
    apple: {
      name: 'Apple',
      steps:
        'On an iPhone, open Calendars, Add Calendar, Add Subscription Calendar. On a Mac, choose File, New Calendar Subscription. Then paste the link.',
    },
  },
};
