export const members = {
  title: 'Members',
  search: 'Search by name or e-mail',
  statusFilter: 'Members to show',
  unnamed: 'No name yet',
  emailConfirmed: 'e-mail confirmed',
  emailNotConfirmed: 'e-mail not confirmed',
  managerRights: 'Managers set up the building, approve people and can make others managers.',
  select: 'Select {{name}}',
  selectAll: 'Select all',
  selectedCount: '{{count}} selected',
  picker: {
    noMatches: 'Nobody matches that name.',
    searchForMore: 'Search to find other members.',
  },
  roles: { employee: 'Employee', manager: 'Manager' },
  statuses: { active: 'Members', pending: 'Waiting' },
  columns: {
    active: { status: 'Role', date: 'Joined' },
    pending: { status: 'Address', date: 'Asked' },
  },
  noRequests: {
    title: 'Nobody is waiting',
    message: 'Invite your colleagues, and their requests to join appear here.',
  },
  approve: {
    label: 'Approve',
    named: 'Approve {{name}}',
    done_one: '{{name}} was approved',
    done_other: '{{count}} people approved',
  },
  reject: {
    label: 'Reject',
    named: 'Reject {{name}}',
    title_one: 'Reject the request from {{name}}?',
    title_other: 'Reject {{count}} requests?',
    message: 'They can ask again with the invite code.',
    done_one: 'The request from {{name}} was rejected',
    done_other: '{{count}} requests rejected',
  },
  promote: { label: 'Make manager', done: '{{name}} is now a manager' },
  demote: {
    label: 'Make employee',
    title: 'Make {{name}} an employee?',
    message: 'They keep their bookings and lose access to Admin.',
    done: '{{name}} is now an employee',
  },
  remove: {
    label: 'Remove from building',
    title: 'Remove {{name}}?',
    message: 'They lose access at once, and their upcoming bookings are cancelled.',
    done: '{{name}} was removed',
  },
};

export const memberErrors = {
  invalid_transition: 'Someone changed this a moment ago, so that is no longer possible.',
  last_manager: 'A building needs a manager. Make someone else a manager first.',
};
