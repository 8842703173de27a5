export const admin = {
  title: 'Admin',
  overview: 'Overview',
  needsYou: 'Needs you',
  waitingForApproval: 'Waiting for approval',
  daily: 'Day to day',
  setUp: 'Set up',
};
