import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { IconTile } from '../ui/IconTile';
import { GroupRow } from '../ui/RowGroup';

export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupRow
      leading={<IconTile icon="notifications-outline" tone="warning" />}
      title={t('notifications.settings.title')}
      detail={t('notifications.settings.detail')}
      onPress={() => navigateTo('NotificationSettings')}
    />
  );
}
