import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { replaceScreen, type ScreenProps } from '../../services/navigation';
import { openNotification, useNotification } from '../../services/notifications';
import { getActiveBuildingId, useBuildingStore } from '../../stores/building';
import { showErrorToast } from '../../stores/toast';
import { isMissingRecordError } from '../../utils/errors';

/** The target of a mail's link. It forwards to the screen that the notification is about. */
export function NotificationLinkScreen({ route }: ScreenProps<'NotificationLink'>): ReactNode {
  const { t } = useTranslation();
  const query = useNotification(route.params.notificationId);
  const notification = query.data;
  const isMember = useBuildingStore(getActiveBuildingId) !== null;
  const parent = isMember ? 'Notifications' : 'BuildingChoice';

  useEffect(() => {
    if (notification) openNotification(notification).catch(showErrorToast);
  }, [notification]);

  return (
    <Screen title={t('notifications.title')} parent={parent}>
      {isMissingRecordError(query.error) ? (
        <EmptyState
          icon="notifications-off-outline"
          tone="neutral"
          title={t('notifications.missing.title')}
          message={t('notifications.missing.message')}
          action={{ label: t('common.continue'), onPress: () => replaceScreen(parent) }}
        />
      ) : (
        <QueryPlaceholder query={query} skeletonRowCount={1} />
      )}
    </Screen>
  );
}
