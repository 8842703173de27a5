import { defineNotificationKind } from '../kind';

function getConversationPath({ conversationId }: { conversationId: string }): string {
  return `chat/${conversationId}`;
}

export const chatNotificationKinds = {
  direct_message: defineNotificationKind({
    category: 'directMessages',
    text: {
      title: '{{actor}}',
      body_one: 'Sent you a message.',
      body_other: 'Sent you {{count}} messages.',
    },
    getPath: getConversationPath,
  }),
  channel_message: defineNotificationKind({
    category: 'channelMessages',
    text: {
      title: '{{building}} chat',
      body_one: '{{actor}} sent a message.',
      body_other: '{{count}} new messages, most recently from {{actor}}.',
    },
    getPath: getConversationPath,
  }),
  message_reported: defineNotificationKind({
    category: 'moderation',
    text: { title: 'A message was reported', body: '{{actor}} asked a manager to look at it.' },
    getPath: () => 'admin/chat',
  }),
};
