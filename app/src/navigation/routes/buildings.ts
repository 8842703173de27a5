import { BuildingChoiceScreen } from '../../screens/buildings/BuildingChoiceScreen';
import { CreateBuildingScreen } from '../../screens/buildings/CreateBuildingScreen';
import { JoinBuildingScreen } from '../../screens/buildings/JoinBuildingScreen';
import { WaitingScreen } from '../../screens/buildings/WaitingScreen';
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
  CreateBuilding: { path: 'buildings/new', component: CreateBuildingScreen, access: 'user' },
  JoinBuilding: { path: 'join/:code?', component: JoinBuildingScreen, access: 'user' },
  Waiting: { path: 'waiting', component: WaitingScreen, access: 'pending' },
} satisfies RouteTable;
