import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useUnreadNotificationCount } from '../../services/notifications';
import { IconButton } from '../ui/IconButton';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const badgeCount = useUnreadNotificationCount();
  const label = t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      label={badgeCount ? t('common.labelWithBadge', { label, badgeCount }) : label}
      badgeCount={badgeCount}
      onPress={() => navigateTo('Notifications')}
    />
  );
}
