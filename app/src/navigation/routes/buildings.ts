import { BuildingChoiceScreen } from '../../screens/buildings/BuildingChoiceScreen';
import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    BuildingChoice: undefined;
    CreateBuilding: undefined;
    JoinBuilding: { code?: string } | undefined;
    Waiting: undefined;
  }
}

export const buildingRoutes = {
  BuildingChoice: {
    path: 'buildings',
    component: BuildingChoiceScreen,
    access: 'user',
    paletteItem: { labelKey: 'buildings.choice.title', icon: 'swap-horizontal-outline' },
  },
  CreateBuilding: {
    path: 'buildings/new',
    component: deferScreen('CreateBuildingScreen'),
    access: 'user',
  },
  JoinBuilding: {
    path: 'join/:code?',
    component: deferScreen('JoinBuildingScreen'),
    access: 'user',
  },
  Waiting: { path: 'waiting', component: deferScreen('WaitingScreen'), access: 'pending' },
} satisfies RouteTable;
