import type { NotificationCategory } from '@lintel/core/notifications/categories';
import type { ReactNode } from 'react';
import { subjectTones } from '../../theme/colors';
import { IconTile, type IconTileProps } from '../ui/IconTile';

const TILE_BY_CATEGORY: Record<NotificationCategory, IconTileProps> = {
  bookings: { icon: 'calendar-outline', tone: subjectTones.room },
  waitingList: { icon: 'car-outline', tone: subjectTones.parking },
  reminders: { icon: 'alarm-outline', tone: subjectTones.room },
  helpRequests: { icon: 'help-buoy-outline', tone: subjectTones.help },
  serviceRequests: { icon: 'cafe-outline', tone: 'success' },
  directMessages: { icon: 'chatbubble-outline', tone: 'accent' },
  channelMessages: { icon: 'chatbubbles-outline', tone: 'info' },
  news: { icon: 'megaphone-outline', tone: 'pink' },
  membership: { icon: 'business-outline', tone: 'success' },
  joinRequests: { icon: 'person-add-outline', tone: 'warning' },
  moderation: { icon: 'flag-outline', tone: 'danger' },
};

export function CategoryIcon({ category }: { category: NotificationCategory }): ReactNode {
  // A newer server can send a category that this version of the app does not know.
  return <IconTile {...(TILE_BY_CATEGORY[category] ?? { icon: 'notifications-outline' })} />;
}
