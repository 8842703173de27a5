import type { Endpoints, SocketCommands } from '@lintel/core/contract/api';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from './context';
import { accountHandlers, accountSecurityHandlers } from './domains/accounts/handlers';
import { activityHandlers } from './domains/activity/handlers';
import { boardHandlers } from './domains/board/handlers';
import { bookingExportHandlers } from './domains/booking-export/handlers';
import {
  bookingHandlers,
  seriesHandlers,
  parkingHandlers,
  availabilityCommandHandlers,
} from './domains/bookings/handlers';
import { buildingCommandHandlers, buildingHandlers } from './domains/buildings/handlers';
import { calendarHandlers } from './domains/calendars/handlers';
import { chatHandlers, chatModerationHandlers, chatCommandHandlers } from './domains/chat/handlers';
import { closureHandlers } from './domains/closures/handlers';
import { deletionHandlers } from './domains/deletion/handlers';
import { documentHandlers } from './domains/documents/handlers';
import { feedbackHandlers } from './domains/feedback/handlers';
import { floorPlanHandlers } from './domains/floor-plans/handlers';
import { healthHandlers } from './domains/health/handlers';
import { helpHandlers } from './domains/help/handlers';
import { homeHandlers } from './domains/home/handlers';
import { mediaHandlers } from './domains/media/handlers';
import { memberHandlers } from './domains/members/handlers';
import { newsHandlers } from './domains/news/handlers';
import { notificationHandlers } from './domains/notifications/handlers';
import { resourceHandlers, resourceImportHandlers } from './domains/resources/handlers';
import { serviceHandlers, serviceRequestHandlers } from './domains/services/handlers';
import { timeZoneHandlers } from './domains/time-zones/handlers';
import { usageHandlers } from './domains/usage/handlers';
import { zoneHandlers } from './domains/zones/handlers';
import type { SocketContext } from './socket/types';

export const endpointHandlers: Handlers<ServerContext, Endpoints> = {
  ...accountHandlers,
  ...bookingHandlers,
  ...buildingHandlers,
  ...healthHandlers,
  ...memberHandlers,
  ...resourceHandlers,
  ...notificationHandlers,
  ...mediaHandlers,
  ...seriesHandlers,
  ...parkingHandlers,
  ...deletionHandlers,
  ...accountSecurityHandlers,
  ...calendarHandlers,
  ...chatHandlers,
  ...chatModerationHandlers,
  ...newsHandlers,
  ...serviceHandlers,
  ...serviceRequestHandlers,
  ...feedbackHandlers,
  ...helpHandlers,
  ...zoneHandlers,
  ...documentHandlers,
  ...floorPlanHandlers,
  ...usageHandlers,
  ...bookingExportHandlers,
  ...resourceImportHandlers,
  ...activityHandlers,
  ...homeHandlers,
  ...closureHandlers,
  ...boardHandlers,
  ...timeZoneHandlers,
};

export const commandHandlers: Handlers<SocketContext, SocketCommands> = {
  ...buildingCommandHandlers,
  ...availabilityCommandHandlers,
  ...chatCommandHandlers,
};
