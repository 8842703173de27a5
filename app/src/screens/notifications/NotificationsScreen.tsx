import { getLocalDate } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeZoneNote } from '../../components/buildings/TimeZoneNote';
import { ListScreen } from '../../components/layout/ListScreen';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { SectionHeader } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { navigateTo } from '../../services/navigation';
import {
  markNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../services/notifications';
import { useBuilding } from '../../stores/building';
import { formatRelativeDate } from '../../utils/format-time';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useAction(() => markNotificationsRead());

  const today = getLocalDate(now, timezone);
  const entries = (query.data ?? []).map((notification) => ({
    notification,
    date: getLocalDate(new Date(notification.createdAt), timezone),
  }));
  const markAllAction = { label: t('notifications.markAllRead'), onPress: markAllRead.run };

  return (
    <ListScreen
      title={t('notifications.title')}
      subtitle={
        unreadCount === undefined
          ? undefined
          : t('notifications.unreadCount', { count: unreadCount })
      }
      parent="Home"

      actions={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings.title')}
          onPress={() => navigateTo('NotificationSettings')}
        />
      }
      controls={<TimeZoneNote instants={[now]} />}
      query={query}
      items={entries}
      getKey={({ notification }) => notification.id}
      renderCard={({ notification, date }, index) => (
        <Column gap="sm">
          {date !== entries[index - 1]?.date && (
            <SectionHeader
              title={formatRelativeDate(date, today, 'longDate')}
              action={index === 0 && unreadCount ? markAllAction : undefined}
            />
          )}
          <NotificationCard notification={notification} />
        </Column>
      )}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      }
    />
  );
}
