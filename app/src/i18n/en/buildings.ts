export const buildings = {
  name: 'Building name',
  address: 'Address (optional)',
  switch: 'Switch building',
  switchFrom: '{{name}}, switch building',
  timeZoneNote: "Times are in the building's time zone, {{timeZone}}.",
  membershipEnded: "You're no longer a member of {{name}}.",
  requestEnded: "Your request to join {{name}} wasn't approved.",
  choice: {
    title: 'Your buildings',
    subtitle: 'Choose where you are working.',
    current: 'Current',
    empty: 'Join your workplace with its invite code, or set one up as its manager.',
  },
  create: {
    title: 'Create building',
    subtitle: "You'll be its manager, and can invite everyone else.",
    timeZone: 'Time zone: {{timeZone}}, as on this device.',
  },
  join: {
    title: 'Join with code',
    subtitle: "Your building's manager has the 8-character invite code.",
    fromLink: 'The code from your invite is filled in.',
    submit: 'Ask to join',
    unknownCode: 'No building has this code. Ask a manager for the current one.',
  },
  waiting: {
    title: 'Waiting for approval',
    subtitle:
      'A manager of {{name}} has your request. Lintel opens by itself once they approve it.',
  },
  withdraw: {
    label: 'Withdraw request',
    title: 'Withdraw your request?',
    message: 'You can ask again with the invite code.',
    done: 'Your request to join {{name}} was withdrawn',
  },
  leave: {
    label: 'Leave building',
    title: 'Leave {{name}}?',
    message:
      'Your upcoming bookings are cancelled. To come back, you need the invite code and a new approval.',
    successor: '{{name}} becomes manager in your place.',
    done: 'You left {{name}}',
    onlyMember: {
      title: 'Nobody can take over yet',
      message:
        "{{name}} needs a manager, and you're its only member. Invite someone who can take over, or delete the building.",
    },
  },
  delete: {
    label: 'Delete building',
    title: 'Delete {{name}}?',
    message:
      'Its rooms, bookings, news, documents and messages are erased, and open requests to join end. This cannot be undone. Your account stays.',
    confirm: 'Delete for good',
    done: '{{name}} was deleted',
  },
  invite: {
    label: 'Invite',
    title: 'Invite code',
    copyCode: 'Copy invite code',
    showLink: 'Show invite link and QR code',
    linkTitle: 'Invite people',
    linkSubtitle: 'They scan the code or open the link; you approve them.',
    qrCode: 'QR code of the invite link',
    copyMessage: 'Copy invitation',
    share: 'Share invitation',
    message:
      'Join {{name}} on Lintel to book rooms, desks and parking: {{link}}\nOr enter the invite code {{inviteCode}} in the app.',
    regenerate: 'Regenerate code',
    regenerateTitle: 'Regenerate the invite code?',
    regenerateMessage:
      'The current code, link and QR code stop working. Members and open requests are not affected.',
    regenerated: 'The new invite code is ready',
  },
};
