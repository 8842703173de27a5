import type { ScreenName } from '../services/navigation';
import type { RouteDefinition, RouteTable } from './route';
import { accountRoutes } from './routes/accounts';
import { activityRoutes } from './routes/activity';
import { adminRoutes } from './routes/admin';
import { boardRoutes } from './routes/board';
import { bookingRoutes } from './routes/bookings';
import { buildingRuleRoutes } from './routes/building-rules';
import { buildingRoutes } from './routes/buildings';
import { chatRoutes } from './routes/chat';
import { deletionRoutes } from './routes/deletion';
import { documentRoutes } from './routes/documents';
import { feedbackRoutes } from './routes/feedback';
import { floorPlanRoutes } from './routes/floor-plans';
import { helpRoutes } from './routes/help';
import { homeRoutes } from './routes/home';
import { newsRoutes } from './routes/news';
import { notificationRoutes } from './routes/notifications';
import { resourceImportRoutes } from './routes/resource-import';
import { serviceRoutes } from './routes/services';
import { usageRoutes } from './routes/usage';

/** The first route of each access level is the screen on which that level opens. */
const typedRoutes = {
  ...homeRoutes,
  ...buildingRoutes,
  ...accountRoutes,
  ...bookingRoutes,
  ...adminRoutes,
  ...notificationRoutes,
  ...deletionRoutes,
  ...chatRoutes,
  ...newsRoutes,
  ...serviceRoutes,
  ...documentRoutes,
  ...resourceImportRoutes,
  ...floorPlanRoutes,
  ...usageRoutes,
  ...feedbackRoutes,
  ...helpRoutes,
  ...activityRoutes,
  ...boardRoutes,
  ...buildingRuleRoutes,
} satisfies Required<RouteTable>;

export const routes = typedRoutes as Record<ScreenName, RouteDefinition>;

export const routeNames = Object.keys(routes) as ScreenName[];

/** The route itself, then its parents. */
export function listRouteAncestry(name: ScreenName | undefined): ScreenName[] {
  return name ? [name, ...listRouteAncestry(routes[name].parent)] : [];
}
