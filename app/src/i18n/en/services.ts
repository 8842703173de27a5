export const services = {
  title: 'Services',
  manage: 'Manage services',
  add: 'Add a service',
  edit: 'Edit service',
  kind: 'Kind',
  kinds: { canteen: 'Canteen', concierge: 'Concierge', sport: 'Sport', other: 'Other' },
  name: 'Name',
  hours: 'Hours',
  hoursExample: 'Mon–Fri, 08:00–18:00',
  description: 'Description',
  menu: 'Menu',
  info: 'Good to know',
  infoHint: 'One item on each line.',
  moreLines: 'Show {{count}} more',
  acceptsRequests: 'Accepts requests',
  requests: 'Requests',
  requestsOn: 'Accepted',
  requestsOff: 'Not accepted',
  none: {
    title: 'No services yet',
    manager: 'Add the canteen, the concierge or anything else that the building offers.',
    employee: 'Once a manager adds them, you will find their hours and menus here.',
  },
  deactivationMessage:
    'It leaves the Services tab until you reactivate it. Open requests stay in the queue.',
  reactivated: '{{name}} is available again',
};

export const serviceRequests = {
  request: 'Request',
  requestFrom: 'Request from {{name}}',
  text: 'What do you need?',
  textHint: 'Only you and the managers see this. Up to {{limit}} characters.',
  send: 'Send request',
  sent: 'Your request was sent',
  openCount_one: '{{count}} open request',
  openCount_other: '{{count}} open requests',
  status: 'Status',
  statuses: { open: 'Open', done: 'Done', cancelled: 'Cancelled', declined: 'Declined' },
  reply: 'Reply',
  optionalReply: 'Reply (optional)',
  replyHint: '{{name}} is notified and can read your reply.',
  mine: {
    title: 'My requests',
    moreDetail: 'To the concierge and other services',
    emptyAction: 'See the services',
    empty: {
      title: 'No requests yet',
      message: 'Choose Request on a service, then follow it here.',
    },
  },
  cancel: {
    label: 'Cancel request',
    title: 'Cancel this request?',
    message: 'The managers are told that you no longer need it.',
    keep: 'Keep request',
    done: 'Your request was cancelled',
  },
  close: {
    done: { label: 'Mark as done', title: 'Mark this request as done', toast: 'Marked as done' },
    cancelled: { label: 'Decline', title: 'Decline this request?', toast: 'Request declined' },
  },
  queue: {
    title: 'Service requests',
    empty: {
      open: { title: 'No open requests', message: 'New requests appear here, oldest first.' },
      done: { title: 'Nothing done yet', message: 'Requests that you mark as done are kept here.' },
      cancelled: {
        title: 'Nothing cancelled',
        message: 'Cancelled and declined requests are kept here.',
      },
    },
  },
};

export const serviceErrors = {
  requests_not_accepted: "This service isn't taking requests at the moment.",
  service_request_closed: 'This request has already been closed.',
};
