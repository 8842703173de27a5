import { accountSecurityMarkers } from './account-security';
import { accountMarkers } from './accounts';
import { activityMarkers } from './activity';
import { boardMarkers } from './board';
import { bookingMarkers } from './bookings';
import { buildingMarkers } from './buildings';
import { calendarMarkers } from './calendars';
import { chatMarkers } from './chat';
import { closureMarkers } from './closures';
import { documentMarkers } from './documents';
import { feedbackMarkers } from './feedback';
import { floorPlanMarkers } from './floor-plans';
import { helpMarkers } from './help';
import type { MarkerSource } from './marker-source';
import { mediaMarkers } from './media';
import { newsMarkers } from './news';
import { notificationMarkers } from './notifications';
import { serviceMarkers } from './services';
import { usageMarkers } from './usage';

export const markerSources: MarkerSource[] = [
  accountMarkers,
  buildingMarkers,
  notificationMarkers,
  bookingMarkers,
  mediaMarkers,
  accountSecurityMarkers,
  calendarMarkers,
  chatMarkers,
  newsMarkers,
  serviceMarkers,
  feedbackMarkers,
  helpMarkers,
  documentMarkers,
  floorPlanMarkers,
  usageMarkers,
  activityMarkers,
  closureMarkers,
  boardMarkers,
];
