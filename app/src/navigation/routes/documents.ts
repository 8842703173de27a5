import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Documents: { folder?: string } | undefined;
    Document: { documentId: string };
  }
}

export const documentRoutes = {
  Documents: {
    path: 'documents',
    component: deferScreen('DocumentsScreen'),
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'documents.title', icon: 'folder-open-outline' },
  },
  Document: {
    path: 'documents/:documentId',
    component: deferScreen('DocumentScreen'),
    access: 'member',
    parent: 'Documents',
  },
} satisfies RouteTable;
