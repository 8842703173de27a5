import { accountPersonalData } from '../domains/accounts/personal-data';
import { activityPersonalData } from '../domains/activity/personal-data';
import { bookingPersonalData } from '../domains/bookings/personal-data';
import { buildingPersonalData } from '../domains/buildings/personal-data';
import { calendarPersonalData } from '../domains/calendars/personal-data';
import { chatPersonalData } from '../domains/chat/personal-data';
import { closurePersonalData } from '../domains/closures/personal-data';
import { deletionPersonalData } from '../domains/deletion/personal-data';
import { documentPersonalData } from '../domains/documents/personal-data';
import { feedbackPersonalData } from '../domains/feedback/personal-data';
import { floorPlanPersonalData } from '../domains/floor-plans/personal-data';
import { helpPersonalData } from '../domains/help/personal-data';
import { mediaPersonalData } from '../domains/media/personal-data';
import { memberPersonalData } from '../domains/members/personal-data';
import { newsPersonalData } from '../domains/news/personal-data';
import { notificationPersonalData } from '../domains/notifications/personal-data';
import { resourcePersonalData } from '../domains/resources/personal-data';
import { servicePersonalData } from '../domains/services/personal-data';
import { usagePersonalData } from '../domains/usage/personal-data';
import { zonePersonalData } from '../domains/zones/personal-data';
import { queuePersonalData } from '../queue/personal-data';
import { rateLimitPersonalData } from '../rate-limits/personal-data';
import type { PersonalData } from './declaration';

/** Drives the preview, the export, the request, erasure and the receipt. */
export const personalDataMap: PersonalData[] = [
  rateLimitPersonalData,
  accountPersonalData,
  buildingPersonalData,
  memberPersonalData,
  resourcePersonalData,
  queuePersonalData,
  notificationPersonalData,
  bookingPersonalData,
  mediaPersonalData,
  deletionPersonalData,
  calendarPersonalData,
  chatPersonalData,
  newsPersonalData,
  servicePersonalData,
  feedbackPersonalData,
  helpPersonalData,
  zonePersonalData,
  documentPersonalData,
  floorPlanPersonalData,
  usagePersonalData,
  activityPersonalData,
  closurePersonalData,
];
