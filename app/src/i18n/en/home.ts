export const home = {
  title: 'Home',
  account: 'Your account',
  quickActions: 'Quick actions',
  greeting: {
    morning: 'Good morning, {{name}}',
    // Also for afternoons: "Good afternoon" and a name do not fit on one line of a phone.
    short: 'Hello, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  roomNow: 'Room now',
  help: { title: 'Your help requests', action: 'All requests' },
  news: {
    title: 'Latest news',
    action: 'See all',
    empty: {
      title: 'Nothing posted so far',
      employee: "What's happening in the building will appear here.",
      manager: 'Write a welcome for your colleagues.',
    },
  },
  setup: {
    title: 'Get started · {{completedCount}} of {{stepCount}}',
    hide: 'Hide',
    steps: {
      resources: { title: 'List what can be booked', detail: 'Rooms, desks and parking spaces' },
      services: { title: 'Describe your services', detail: 'Canteen, concierge, sport and more' },
      zones: { title: 'Name your zones', detail: 'The areas that people can rate' },
      documents: { title: 'Share safety instructions', detail: 'Plans and manuals go here too' },
      members: { title: 'Invite your colleagues', detail: 'Send them the code or its link' },
    },
  },
};
