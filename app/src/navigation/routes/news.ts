import { NewsEditorScreen } from '../../screens/news/NewsEditorScreen';
import { NewsListScreen } from '../../screens/news/NewsListScreen';
import { NewsPostScreen } from '../../screens/news/NewsPostScreen';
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
    component: NewsListScreen,
    access: 'member',
    parent: 'Home',
    paletteItem: { labelKey: 'news.title', icon: 'megaphone-outline' },
  },
  NewsEditor: {
    path: 'news/write',
    component: NewsEditorScreen,
    access: 'manager',
    paletteItem: { labelKey: 'news.write', icon: 'create-outline' },
    parent: 'NewsList',
  },
  NewsPost: {
    path: 'news/:postId',
    component: NewsPostScreen,
    access: 'member',
    parent: 'NewsList',
  },
} satisfies RouteTable;
