import { FeedbackResultsScreen } from '../../screens/feedback/FeedbackResultsScreen';
import { FeedbackScreen } from '../../screens/feedback/FeedbackScreen';
import { ZoneFeedbackScreen } from '../../screens/feedback/ZoneFeedbackScreen';
import { ZonesScreen } from '../../screens/zones/ZonesScreen';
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
    component: FeedbackScreen,
    access: 'member',
    parent: 'More',
    paletteItem: { labelKey: 'feedback.title', icon: 'thermometer-outline' },
  },
  FeedbackResults: {
    path: 'admin/feedback',
    component: FeedbackResultsScreen,
    access: 'manager',
    parent: 'Admin',
    menuItem: {
      labelKey: 'feedback.results.title',
      icon: 'thermometer-outline',
      activeIcon: 'thermometer',
    },
  },
  ZoneFeedback: {
    path: 'admin/feedback/:zoneId',
    component: ZoneFeedbackScreen,
    access: 'manager',
    parent: 'FeedbackResults',
  },
  Zones: {
    path: 'admin/zones',
    component: ZonesScreen,
    access: 'manager',
    parent: 'Admin',
    paletteItem: { labelKey: 'zones.title', icon: 'map-outline' },
  },
} satisfies RouteTable;
