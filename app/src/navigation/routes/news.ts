import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    NewsList: undefined;
    NewsPost: { postId: string };
    NewsEditor: { postId?: string } | undefined;
  }
}

export const newsRoutes = {
  NewsList: {
    path: 'news',
    component: deferScreen('NewsListScreen'),
    access: 'member',
    parent: 'Home',
    paletteItem: { labelKey: 'news.title', icon: 'megaphone-outline' },
  },
  NewsEditor: {
    path: 'news/write',
    component: deferScreen('NewsEditorScreen'),
    access: 'manager',
    paletteItem: { labelKey: 'news.write', icon: 'create-outline' },
    parent: 'NewsList',
  },
  NewsPost: {
    path: 'news/:postId',
    component: deferScreen('NewsPostScreen'),
    access: 'member',
    parent: 'NewsList',
  },
} satisfies RouteTable;
