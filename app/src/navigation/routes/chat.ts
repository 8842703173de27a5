import { useUnreadMessageCount } from '../../services/chat/conversations';
import { useReportCount } from '../../services/chat/moderation';
import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Chat: undefined;
    Directory: undefined;
    Conversation: { conversationId: string };
    ChatReports: { view?: string } | undefined;
  }
}

export const chatRoutes = {
  Chat: {
    path: 'chat',
    component: deferScreen('ChatScreen'),
    access: 'member',
    menuItem: {
      labelKey: 'chat.title',
      icon: 'chatbubbles-outline',
      activeIcon: 'chatbubbles',
      useBadgeCount: useUnreadMessageCount,
    },
  },
  Directory: {
    path: 'chat/new',
    component: deferScreen('DirectoryScreen'),
    access: 'member',
    parent: 'Chat',
    paletteItem: { labelKey: 'chat.directory.title', icon: 'create-outline' },
  },
  Conversation: {
    path: 'chat/:conversationId',
    component: deferScreen('ConversationScreen'),
    access: 'member',
    parent: 'Chat',
    hidesTabBar: true,
  },
  ChatReports: {
    path: 'admin/chat',
    component: deferScreen('ChatReportsScreen'),
    access: 'manager',
    parent: 'Admin',
    menuItem: {
      labelKey: 'moderation.title',
      icon: 'flag-outline',
      activeIcon: 'flag',
      useBadgeCount: useReportCount,
    },
  },
} satisfies RouteTable;
