export const admin = {
  title: 'Admin',
  overview: 'Overview',
  needsYou: 'Needs you',
  waitingForApproval: 'Waiting for approval',
  setUp: 'Set up',
};
