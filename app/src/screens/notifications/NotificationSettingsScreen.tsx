import {
  CATEGORY_GROUPS,
  CATEGORY_NAMES,
  notificationCategories,
} from '@lintel/core/notifications/categories';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { PushDeniedBanner } from '../../components/notifications/PushDeniedBanner';
import { SettingsGroup } from '../../components/notifications/SettingsGroup';
import { Grid } from '../../components/ui/Grid';
import { Text } from '../../components/ui/Text';
import { useNotificationSettings } from '../../services/notification-settings';
import { useBuilding } from '../../stores/building';
import { sizes } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  const query = useNotificationSettings();
  const columnCount = useLayout().contentWidth > sizes.narrowContent ? 2 : 1;
  const groups = CATEGORY_GROUPS.filter((group) => group !== 'managing' || role === 'manager');

  return (
    <Screen title={t('notifications.settings.title')} parent="More">
      <Text color="secondary">{t('notifications.settings.explanation')}</Text>
      <PushDeniedBanner />
      <AccountBanners />
      <QueryContent query={query}>
        {(settings) => (
          <Grid columnCount={columnCount}>
            {groups.map((group) => (
              <SettingsGroup
                key={group}
                title={t(`notifications.settings.groups.${group}`)}
                categories={CATEGORY_NAMES.filter(
                  (name) => notificationCategories[name].group === group,
                )}
                settings={settings}
              />
            ))}
          </Grid>
        )}
      </QueryContent>
    </Screen>
  );
}
