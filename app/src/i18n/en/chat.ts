export const chat = {
  title: 'Chat',
  conversations: 'Conversations',
  messages: 'Messages',
  direct: 'Direct conversation',
  directMessages: 'Direct messages',
  everyone_one: 'Everyone · {{count}} member',
  everyone_other: 'Everyone · {{count}} members',
  offline: "You're offline. Messages will send later.",
  preview: '{{name}}: {{content}}',
  ownPreview: 'You: {{content}}',
  draftPreview: 'Draft: {{content}}',
  unreadCount: '{{count}} unread',
  newMessages: 'New messages',
  goToLatest: 'Go to the latest message',
  loadEarlier: 'Load earlier messages',
  noMessages: {
    title: 'No messages yet',
    building: 'Say hello. Everyone in the building can read this chat.',
    direct: 'Say hello. Only the two of you can read this conversation.',
  },
  noDirectConversations: {
    title: 'Message a colleague',
    message: 'Find anyone in the building by name and write to them in private.',
  },
  missing: {
    title: "This conversation isn't here",
    message: 'It may belong to another building or account.',
    action: 'Go to Chat',
  },
  directory: {
    title: 'New message',
    subtitle: 'Choose who to write to',
    open: 'Find someone',
    search: 'Search by name',
    alone: {
      title: "You're the only member so far",
      message: 'People appear here once a manager has approved them.',
    },
  },
  composer: {
    label: 'Message',
    send: 'Send',
    addPhoto: 'Add a photo',
    tooLong_one: 'This message is {{count}} character too long.',
    tooLong_other: 'This message is {{count}} characters too long.',
  },
  message: {
    actions: 'Message options',
    own: 'Your message',
    copy: 'Copy text',
    deleted: 'Message deleted',
    photo: 'Photo',
    photoFrom: 'Photo from {{name}}',
    photoRemoved: 'Photo removed',
  },
  delete: {
    label: 'Delete message',
    title: 'Delete this message?',
    message: "It will be removed for everyone, and can't be brought back.",
    done: 'Deleted for everyone',
  },
  report: {
    label: 'Report message',
    explanation:
      "The building's managers will see this one message and your name, not the rest of the conversation.",
    reason: "What's wrong with it?",
    reasons: {
      harassment: 'Harassment',
      inappropriate: 'Inappropriate',
      spam: 'Spam',
      other: 'Something else',
    },
    submit: 'Send report',
    done: 'Reported to the managers',
  },
  block: {
    label: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      "Neither of you will be able to write here until you unblock them. You'll still see each other in the building's chat.",
    confirm: 'Block',
    undo: 'Unblock',
  },
  alerts: {
    turnOn: 'Notify me of new messages',
    turnOff: 'Stop notifying me of new messages',
    turnedOn: "You'll be notified of messages in building chats",
    turnedOff: "You won't be notified of messages in building chats",
  },
};

export const moderation = {
  title: 'Reported messages',
  subtitle: 'Review, delete or mute',
  view: 'Show',
  reports: 'Reports',
  muted: 'Muted',
  reportedBy: 'Reported by {{name}}',
  source: { building: 'Building chat', direct: 'Direct conversation' },
  dismissed: 'Report dismissed',
  mute: {
    label: 'Mute sender',
    title: 'Mute {{name}}?',
    message:
      "They can still read, but can't send any message in this building until a manager unmutes them.",
    confirm: 'Mute',
    done: '{{name}} is muted',
  },
  unmute: { label: 'Unmute', labelFor: 'Unmute {{name}}', done: '{{name}} can write again' },
  noReports: {
    title: 'Nothing reported',
    message: 'When a member reports a message, it waits here for your decision.',
  },
  noMutes: {
    title: 'Nobody is muted',
    message: "To mute someone, open the options of one of their messages in the building's chat.",
  },
};

export const chatErrors = {
  muted: "A manager has muted you, so you can't send messages in this building.",
  not_sender: 'You can only delete your own messages.',
  recipient_blocked: 'You blocked this person.',
  recipient_unavailable: "This person can't receive your messages.",
};
