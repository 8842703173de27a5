import { BuildingSettingsScreen } from '../../screens/buildings/BuildingSettingsScreen';
import { ClosuresScreen } from '../../screens/closures/ClosuresScreen';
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
    component: ClosuresScreen,
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'closures.title', icon: 'ban-outline' },
  },
  BuildingSettings: {
    path: 'admin/building',
    component: BuildingSettingsScreen,
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'buildingSettings.title', icon: 'settings-outline' },
  },
} satisfies RouteTable;
