import { ResourceImportScreen } from '../../screens/resources/ResourceImportScreen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    ResourceImport: undefined;
  }
}

export const resourceImportRoutes = {
  ResourceImport: {
    path: 'admin/resources/import',
    component: ResourceImportScreen,
    access: 'manager',
    parent: 'Resources',
    paletteItem: { labelKey: 'resourceImport.title', icon: 'cloud-upload-outline' },
  },
} satisfies RouteTable;
