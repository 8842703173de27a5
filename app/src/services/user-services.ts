import type { User } from '@lintel/core/contract/accounts';
import type { Unsubscribe } from '../ports';
import { accountSecurityEventHandlers, startDeviceDescriptionService } from './account-security';
import { accountEventHandlers } from './accounts';
import { activityEventHandlers } from './activity';
import { availabilityEventHandlers } from './availability';
import { boardEventHandlers, startBoardService } from './board';
import { bookingEventHandlers } from './bookings';
import { buildingEventHandlers, startBuildingListService } from './buildings';
import { startChatDraftService } from './chat/drafts';
import { chatEventHandlers } from './chat/messages';
import { moderationEventHandlers } from './chat/moderation';
import { openSocket, type EventHandlers } from './client/socket';
import { closureEventHandlers } from './closures';
import { offlineCopyEventHandlers, startOfflineCopyService } from './documents/offline-copies';
import { documentEventHandlers } from './documents/records';
import { feedbackEventHandlers } from './feedback';
import { startFileCleanupService } from './files';
import { floorPlanEventHandlers } from './floor-plans';
import { helpEventHandlers } from './help';
import { startHelpDraftService } from './help-drafts';
import { startHiddenSetupService } from './hidden-setup';
import { homeEventHandlers } from './home';
import { memberEventHandlers } from './members';
import { startNewsDraftService } from './news/drafts';
import { newsEventHandlers } from './news/posts';
import { alertEventHandlers } from './notification-alerts';
import { notificationEventHandlers, startStoredInboxService } from './notifications';
import { startOutboxService } from './outbox/service';
import { parkingEventHandlers } from './parking';
import { personalDataEventHandlers, startPersonalDataService } from './personal-data-revisions';
import { startPushService } from './push';
import { resourceEventHandlers } from './resources';
import { watchConnection } from './resynchronization';
import { serviceEventHandlers } from './services';
import { zoneEventHandlers } from './zones';

const EVENT_HANDLERS: EventHandlers[] = [
  accountEventHandlers,
  bookingEventHandlers,
  buildingEventHandlers,
  memberEventHandlers,
  resourceEventHandlers,
  alertEventHandlers,
  notificationEventHandlers,
  accountSecurityEventHandlers,
  personalDataEventHandlers,
  chatEventHandlers,
  moderationEventHandlers,
  availabilityEventHandlers,
  parkingEventHandlers,
  newsEventHandlers,
  serviceEventHandlers,
  offlineCopyEventHandlers,
  documentEventHandlers,
  floorPlanEventHandlers,
  feedbackEventHandlers,
  helpEventHandlers,
  zoneEventHandlers,
  activityEventHandlers,
  homeEventHandlers,
  boardEventHandlers,
  closureEventHandlers,
];

/** Background work for an account that has no pending deletion. */
const ACTIVE_ACCOUNT_SERVICES: (() => Unsubscribe)[] = [
  startBuildingListService,
  startPushService,
  startFileCleanupService,
  startDeviceDescriptionService,
  startPersonalDataService,
  startChatDraftService,
  startOutboxService,
  startNewsDraftService,
  startHelpDraftService,
  startOfflineCopyService,
  startHiddenSetupService,
  startBoardService,
  startStoredInboxService,
];

/** Starts what runs for as long as `user` is signed in. */
export function startUserServices(user: User): Unsubscribe {
  const subscriptions = [watchConnection(), openSocket(EVENT_HANDLERS)];
  if (!user.deletionRequestedAt) {
    subscriptions.push(...ACTIVE_ACCOUNT_SERVICES.map((startService) => startService()));
  }
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
