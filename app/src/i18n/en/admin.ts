export const admin = {
  title: 'Admin',
  overview: 'Overview',
  needsYou: 'Needs you',
  noResources: { title: 'Set up your building', detail: 'It has no rooms, offices or parking yet' },
  waitingForApproval: 'Waiting for approval',
  daily: 'Day to day',
  setUp: 'Set up',
  history: 'Looking back',
  usageDetail: 'What gets booked, and when',
  added: '{{name}} was added',
  saved: '{{name}} was saved',
  deactivate: {
    label: 'Deactivate',
    title: 'Deactivate {{name}}?',
    done: '{{name}} was deactivated',
  },
  reactivate: 'Reactivate',
};
