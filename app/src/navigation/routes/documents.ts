import { DocumentScreen } from '../../screens/documents/DocumentScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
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
    component: DocumentsScreen,
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'documents.title', icon: 'folder-open-outline' },
  },
  Document: {
    path: 'documents/:documentId',
    component: DocumentScreen,
    access: 'member',
    parent: 'Documents',
  },
} satisfies RouteTable;
