import type { BoardParams } from '../../hooks/useBoardView';
import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    DayBoard: BoardParams | undefined;
    ManagerBoard: BoardParams | undefined;
    ParkingList: undefined;
  }
}

export const boardRoutes = {
  DayBoard: {
    path: 'board',
    component: deferScreen('DayBoardScreen'),
    access: 'member',
    parent: 'Book',
    paletteItem: { labelKey: 'board.title', icon: 'calendar-number-outline' },
  },
  ManagerBoard: {
    path: 'admin/bookings',
    component: deferScreen('ManagerBoardScreen'),
    access: 'manager',
    parent: 'Admin',
    menuItem: {
      labelKey: 'board.managerTitle',
      icon: 'calendar-number-outline',
      activeIcon: 'calendar-number',
    },
  },
  ParkingList: {
    path: 'admin/parking',
    component: deferScreen('ParkingListScreen'),
    access: 'manager',
    parent: 'ManagerBoard',
    paletteItem: { labelKey: 'board.parkingList.title', icon: 'car-outline' },
  },
} satisfies RouteTable;
