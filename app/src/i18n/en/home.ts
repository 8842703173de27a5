export const home = {
  title: 'Home',
  account: 'Your account',
  quickActions: 'Quick actions',
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  roomNow: 'Room now',
  book: { room: 'Rooms', office: 'Offices', parking: 'Parking' },
};
