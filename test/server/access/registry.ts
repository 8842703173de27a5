import type { AccessSamples } from './sample';
import { accountSecuritySamples } from './samples/account-security';
import { accountSamples } from './samples/accounts';
import { bookingSamples } from './samples/bookings';
import { buildingSamples } from './samples/buildings';
import { calendarSamples } from './samples/calendars';
import { chatSamples } from './samples/chat';
import { deletionSamples } from './samples/deletion';
import { healthSamples } from './samples/health';
import { mediaSamples } from './samples/media';
import { memberSamples } from './samples/members';
import { notificationSamples } from './samples/notifications';
import { resourceSamples } from './samples/resources';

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
};
