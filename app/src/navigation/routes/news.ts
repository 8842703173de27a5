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
  NewsList: { path: 'news', component: NewsListScreen, access: 'member', parent: 'Home' },
  NewsEditor: {
    path: 'news/write',
    component: NewsEditorScreen,
    access: 'manager',
    parent: 'NewsList',
  },
  NewsPost: {
    path: 'news/:postId',
    component: NewsPostScreen,
    access: 'member',
    parent: 'NewsList',
  },
} satisfies RouteTable;
