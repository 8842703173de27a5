import type { z } from 'zod';
import { accountSecurityEndpoints } from './account-security';
import { accountEndpoints, type AccountEvents } from './accounts';
import { activityEndpoints, type ActivityEvents } from './activity';
import { availabilityCommands, type AvailabilityEvents } from './availability';
import { boardEndpoints, type BoardEvents } from './board';
import { bookingExportEndpoints } from './booking-export';
import { seriesEndpoints } from './booking-series';
import { bookingEndpoints, type BookingEvents } from './bookings';
import { buildingCommands, buildingEndpoints, type BuildingEvents } from './buildings';
import { calendarEndpoints } from './calendars';
import { chatEndpoints, chatCommands, type ChatEvents } from './chat';
import { chatModerationEndpoints, type ChatModerationEvents } from './chat-moderation';
import { closureEndpoints, type ClosureEvents } from './closures';
import { deletionEndpoints, type DeletionEvents } from './deletion';
import { documentEndpoints, type DocumentEvents } from './documents';
import { feedbackEndpoints, type FeedbackEvents } from './feedback';
import { floorPlanEndpoints, type FloorPlanEvents } from './floor-plans';
import { healthEndpoints } from './health';
import { helpEndpoints, type HelpEvents } from './help';
import { homeEndpoints } from './home';
import { mediaEndpoints } from './media';
import { memberEndpoints, type MemberEvents } from './members';
import { newsEndpoints, type NewsEvents } from './news';
import { notificationEndpoints, type NotificationEvents } from './notifications';
import { parkingEndpoints, type ParkingEvents } from './parking';
import { resourceImportEndpoints } from './resource-import';
import { resourceEndpoints, type ResourceEvents } from './resources';
import { serviceRequestEndpoints } from './service-requests';
import { serviceEndpoints, type ServiceEvents } from './services';
import { timeZoneEndpoints } from './time-zones';
import { usageEndpoints } from './usage';
import { zoneEndpoints, type ZoneEvents } from './zones';

export const endpoints = {
  ...accountEndpoints,
  ...bookingEndpoints,
  ...buildingEndpoints,
  ...healthEndpoints,
  ...memberEndpoints,
  ...resourceEndpoints,
  ...notificationEndpoints,
  ...mediaEndpoints,
  ...seriesEndpoints,
  ...parkingEndpoints,
  ...deletionEndpoints,
  ...accountSecurityEndpoints,
  ...calendarEndpoints,
  ...chatModerationEndpoints,
  ...chatEndpoints,
  ...newsEndpoints,
  ...serviceRequestEndpoints,
  ...serviceEndpoints,
  ...feedbackEndpoints,
  ...helpEndpoints,
  ...zoneEndpoints,
  ...documentEndpoints,
  ...floorPlanEndpoints,
  ...usageEndpoints,
  ...bookingExportEndpoints,
  ...resourceImportEndpoints,
  ...activityEndpoints,
  ...homeEndpoints,
  ...closureEndpoints,
  ...boardEndpoints,
  ...timeZoneEndpoints,
};

/** Socket.IO events from client to server. Each is acknowledged with its output or an error. */
export const socketCommands = {
  ...buildingCommands,
  ...availabilityCommands,
  ...chatCommands,
};

/** Payloads of the Socket.IO events from server to client. */
export type SocketEvents = AccountEvents &
  BookingEvents &
  BuildingEvents &
  MemberEvents &
  ResourceEvents &
  NotificationEvents &
  DeletionEvents &
  AvailabilityEvents &
  ParkingEvents &
  ChatModerationEvents &
  ChatEvents &
  NewsEvents &
  ServiceEvents &
  FeedbackEvents &
  HelpEvents &
  ZoneEvents &
  DocumentEvents &
  FloorPlanEvents &
  ActivityEvents &
  ClosureEvents &
  BoardEvents;

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type SocketCommands = typeof socketCommands;
export type SocketCommandName = keyof SocketCommands;
export type SocketEventName = keyof SocketEvents;

type Procedures = Endpoints & SocketCommands;

/** What a client sends. */
export type RequestInput<Name extends keyof Procedures> = z.input<Procedures[Name]['input']>;
/** What a handler receives. */
export type ParsedInput<Name extends keyof Procedures> = z.output<Procedures[Name]['input']>;
/** What a handler returns. */
export type HandlerResult<Name extends keyof Procedures> = z.output<Procedures[Name]['output']>;
/** What a client receives. */
export type ResponseBody<Name extends keyof Procedures> = z.input<Procedures[Name]['output']>;

export type DeclaredErrorCode = Extract<
  Procedures[keyof Procedures],
  { errors: unknown }
>['errors'][number];
