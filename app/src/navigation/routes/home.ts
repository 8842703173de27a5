import { HomeScreen } from '../../screens/home/HomeScreen';
import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Home: undefined;
    More: undefined;
  }
}

export const homeRoutes = {
  Home: {
    path: '',
    component: HomeScreen,
    access: 'member',
    menuItem: { labelKey: 'home.title', icon: 'home-outline', activeIcon: 'home' },
  },
  More: {
    path: 'more',
    component: deferScreen('MoreScreen'),
    access: 'member',
    menuItem: { labelKey: 'more.title', icon: 'grid-outline', activeIcon: 'grid' },
  },
} satisfies RouteTable;
