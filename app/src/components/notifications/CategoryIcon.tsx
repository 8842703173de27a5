import type { NotificationCategory } from '@lintel/core/notifications/categories';
import type { ReactNode } from 'react';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { subjectIcons } from '../ui/subject-icons';

const TILE_BY_CATEGORY: Record<NotificationCategory, IconTileProps> = {
  bookings: subjectIcons.bookings,
  waitingList: subjectIcons.parking,
  reminders: { icon: 'alarm-outline', tone: subjectIcons.room.tone },
  helpRequests: subjectIcons.help,
  serviceRequests: subjectIcons.serviceRequests,
  directMessages: { icon: 'chatbubble-outline', tone: subjectIcons.chat.tone },
  channelMessages: subjectIcons.chat,
  news: subjectIcons.news,
  membership: subjectIcons.members,
  joinRequests: subjectIcons.joinRequests,
  moderation: subjectIcons.messageReports,
};

export function CategoryIcon({ category }: { category: NotificationCategory }): ReactNode {
  // A newer server can send a category that this version of the app does not know.
  return <IconTile {...(TILE_BY_CATEGORY[category] ?? { icon: 'notifications-outline' })} />;
}
