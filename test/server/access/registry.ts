import type { AccessSamples } from './sample';
import { accountSecuritySamples } from './samples/account-security';
import { accountSamples } from './samples/accounts';
import { activitySamples } from './samples/activity';
import { boardSamples } from './samples/board';
import { bookingExportSamples } from './samples/booking-export';
import { bookingSamples } from './samples/bookings';
import { buildingSamples } from './samples/buildings';
import { calendarSamples } from './samples/calendars';
import { chatSamples } from './samples/chat';
import { closureSamples } from './samples/closures';
import { deletionSamples } from './samples/deletion';
import { documentSamples } from './samples/documents';
import { feedbackSamples } from './samples/feedback';
import { floorPlanSamples } from './samples/floor-plans';
import { healthSamples } from './samples/health';
import { helpSamples } from './samples/help';
import { homeSamples } from './samples/home';
import { mediaSamples } from './samples/media';
import { memberSamples } from './samples/members';
import { newsSamples } from './samples/news';
import { notificationSamples } from './samples/notifications';
import { resourceImportSamples } from './samples/resource-import';
import { resourceSamples } from './samples/resources';
import { serviceSamples } from './samples/services';
import { timeZoneSamples } from './samples/time-zones';
import { usageSamples } from './samples/usage';

export const accessSamples: AccessSamples = {
  ...accountSamples,
  ...bookingSamples,
  ...buildingSamples,
  ...healthSamples,
  ...memberSamples,
  ...resourceSamples,
  ...notificationSamples,
  ...mediaSamples,
  ...deletionSamples,
  ...accountSecuritySamples,
  ...calendarSamples,
  ...chatSamples,
  ...newsSamples,
  ...serviceSamples,
  ...feedbackSamples,
  ...helpSamples,
  ...documentSamples,
  ...floorPlanSamples,
  ...usageSamples,
  ...bookingExportSamples,
  ...resourceImportSamples,
  ...activitySamples,
  ...homeSamples,
  ...closureSamples,
  ...boardSamples,
  ...timeZoneSamples,
};
