import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Closures: undefined;
    BuildingSettings: undefined;
  }
}

export const buildingRuleRoutes = {
  Closures: {
    path: 'admin/closures',
    component: deferScreen('ClosuresScreen'),
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'closures.title', icon: 'ban-outline' },
  },
  BuildingSettings: {
    path: 'admin/building',
    component: deferScreen('BuildingSettingsScreen'),
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'buildingSettings.title', icon: 'settings-outline' },
  },
} satisfies RouteTable;
