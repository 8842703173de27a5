export const more = {
  title: 'More',
  workplace: 'Workplace',
  building: 'Building',
  account: 'Account',
  privacy: 'Your data',
  bookingsDetail: 'Rooms, offices and parking',
  adminDetail: 'Members, resources and invites',
  leaveDetail: 'Your account stays',
  deletionDetail: 'You can download a copy first',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
};
