import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    ResourceImport: undefined;
  }
}

export const resourceImportRoutes = {
  ResourceImport: {
    path: 'admin/resources/import',
    component: deferScreen('ResourceImportScreen'),
    access: 'manager',
    parent: 'Resources',
    paletteItem: { labelKey: 'resourceImport.title', icon: 'cloud-upload-outline' },
  },
} satisfies RouteTable;
