export const more = {
  title: 'More',
  workplace: 'Workplace',
  building: 'Building',
  account: 'Account',
  bookingsDetail: 'Rooms, offices and parking',
  adminDetail: 'Members, resources and the invite code',
  leaveDetail: 'Your account stays',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
};
