import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { usePushStore } from '../../stores/push';
import { Banner } from '../ui/Banner';

export function PushDeniedBanner(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushStore((state) => state.permission);
  if (permission !== 'denied') return null;

  // A page cannot open the browser's settings.
  if (Platform.OS === 'web') {
    return <Banner icon="notifications-off-outline" text={t('notifications.denied.browser')} />;
  }
  return (
    <Banner
      icon="notifications-off-outline"
      text={t('notifications.denied.phone')}
      action={{
        label: t('common.openSettings'),
        onPress: () => void Linking.openSettings(),
      }}
    />
  );
}
