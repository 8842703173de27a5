export const home = {
  title: 'Home',
  account: 'Your account',
  quickActions: 'Quick actions',
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  book: { room: 'Book a room', office: 'Book an office', parking: 'Book parking' },
};
