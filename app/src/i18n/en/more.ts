export const more = {
  title: 'More',
  building: 'Building',
  adminDetail: 'Members, resources and the invite code',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
};
