export const help = {
  title: 'Help requests',
  moreDetail: 'Report a problem and follow it',
  offline: "You're offline. New requests will send later.",
  erasedText: 'Text erased with its sender’s account',
  categories: {
    all: 'All',
    it: 'IT',
    maintenance: 'Maintenance',
    cleaning: 'Cleaning',
    other: 'Other',
  },
  statuses: { open: 'Open', in_progress: 'In progress', resolved: 'Resolved', closed: 'Closed' },
  form: {
    title: 'Get help',
    subtitle: 'Only you and the managers see this',
    category: 'Category',
    categoryRequired: 'Choose a category.',
    location: 'Location',
    locationExample: 'A room, a zone or a floor',
    suggestions: 'Suggested locations',
    description: 'Description',
    descriptionExample: 'What is wrong, and since when?',
    photos: 'Photos (optional, up to {{maxCount}})',
    send: 'Send request',
    sent: 'The managers have your help request',
    restored: "You started this request earlier, and haven't sent it.",
    startOver: 'Start over',
  },
  mine: {
    subtitle: 'Sent by you',
    add: 'New help request',
    none: {
      title: 'No help requests yet',
      message: 'Something broken, dirty or not working? Tell the managers, and follow it here.',
    },
  },
  detail: {
    title: 'Help request',
    problem: 'Problem',
    progress: 'Progress',
    reopened: 'Reopened',
    nobody: 'Nobody',
    assignee: 'Assigned to',
    assigned: 'Assigned to {{name}}',
    reopenWindow: 'You can reopen it for {{count}} days',
    reopenUntil: 'Not fixed? You can reopen it until {{deadline}}.',
    closedAutomatically: 'Automatically',
    parking: { title: 'Their booking of {{name}}', detail: 'Open it to find them another space' },
    missing: {
      title: "This request isn't available",
      message: 'It belongs to someone else or to another building.',
    },
  },
  change: {
    note: 'Note (optional)',
    noteHint: 'The sender and the managers can read it.',
    open: {
      action: 'Reopen request',
      noteExample: 'What is still wrong?',
      done: 'Request reopened',
    },
    in_progress: {
      action: 'Mark in progress',
      noteExample: 'What happens next, and when?',
      done: 'Marked in progress',
    },
    resolved: { action: 'Mark resolved', noteExample: 'What was done?', done: 'Marked resolved' },
    closed: { action: 'Close request', noteExample: 'Anything to add?', done: 'Request closed' },
    closeWarning:
      "A closed request can't be reopened. Left alone, it closes {{count}} days after it was resolved.",
  },
  queue: {
    title: 'Help queue',
    adminRow: 'Open help requests',
    status: 'Status',
    statusWithCount: '{{status}} {{count}}',
    statusWithMinCount: '{{status}} {{count}}+',
    assignee: 'Assignee',
    assignees: { all: 'All', me: 'Me', none: 'Unassigned' },
    requests: 'Requests',
    selectedRequest: 'Selected request',
    noMatches: 'No request with this status matches your filters.',
    none: {
      open: {
        title: 'No open requests',
        message: "You'll be notified when someone asks for help.",
      },
      in_progress: {
        title: 'Nothing in progress',
        message: 'Pick an open request to start on it.',
      },
      resolved: {
        title: 'No resolved requests',
        message: 'A resolved request stays here while its sender can reopen it.',
      },
      closed: { title: 'No closed requests', message: 'Finished requests are kept here.' },
    },
  },
  booking: {
    problem: { title: 'Report a problem', detail: 'Something is broken, missing or dirty' },
    occupied: {
      title: 'Someone is in my space',
      detail: 'Tell the managers',
      description: 'Someone is in {{name}}, which I booked for {{time}}.',
    },
  },
};

export const helpErrors = {
  invalid_assignee: 'That person is no longer a manager. Choose someone else.',
};
