import { boardNotificationKinds } from './kinds/board';
import { bookingNotificationKinds } from './kinds/bookings';
import { chatNotificationKinds } from './kinds/chat';
import { closureNotificationKinds } from './kinds/closures';
import { helpNotificationKinds } from './kinds/help';
import { memberNotificationKinds } from './kinds/members';
import { newsNotificationKinds } from './kinds/news';
import { serviceNotificationKinds } from './kinds/services';

/** The keys are stored in the database, so renaming one needs a migration. */
export const notificationKinds = {
  ...memberNotificationKinds,
  ...bookingNotificationKinds,
  ...chatNotificationKinds,
  ...newsNotificationKinds,
  ...serviceNotificationKinds,
  ...helpNotificationKinds,
  ...closureNotificationKinds,
  ...boardNotificationKinds,
};

export type NotificationKindName = keyof typeof notificationKinds;

export type FactsOf<Name extends NotificationKindName> = Parameters<
  (typeof notificationKinds)[Name]['getPath']
>[0];

export const KIND_NAMES = Object.keys(notificationKinds) as NotificationKindName[];
