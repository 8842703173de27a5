import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    FloorPlans: { floor?: string } | undefined;
  }
}

export const floorPlanRoutes = {
  FloorPlans: {
    path: 'admin/floor-plans',
    component: deferScreen('FloorPlansScreen'),
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'floorPlans.title', icon: 'location-outline' },
  },
} satisfies RouteTable;
