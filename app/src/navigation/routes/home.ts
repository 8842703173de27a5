import { HomeScreen } from '../../screens/home/HomeScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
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
    component: MoreScreen,
    access: 'member',
    menuItem: { labelKey: 'more.title', icon: 'grid-outline', activeIcon: 'grid' },
  },
} satisfies RouteTable;
