import { deferScreen } from '../defer-screen';
import type { RouteTable } from '../route';

declare global {
  interface ScreenParams {
    Feedback: { view?: string } | undefined;
    FeedbackResults: undefined;
    ZoneFeedback: { zoneId: string; topic?: string };
    Zones: undefined;
  }
}

export const feedbackRoutes = {
  Feedback: {
    path: 'feedback',
    component: deferScreen('FeedbackScreen'),
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'feedback.title', icon: 'thermometer-outline' },
  },
  FeedbackResults: {
    path: 'admin/feedback',
    component: deferScreen('FeedbackResultsScreen'),
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'feedback.results.title', icon: 'thermometer-outline' },
  },
  ZoneFeedback: {
    path: 'admin/feedback/:zoneId',
    component: deferScreen('ZoneFeedbackScreen'),
    access: 'manager',
    parent: 'FeedbackResults',
  },
  Zones: {
    path: 'admin/zones',
    component: deferScreen('ZonesScreen'),
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'zones.title', icon: 'map-outline' },
  },
} satisfies RouteTable;
