import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSessionState } from '../../services/client/session';
import { navigateTo } from '../../services/navigation';
import { useSessionStore, useUser } from '../../stores/session';
import { Banner } from '../ui/Banner';

/** What the user should know about their account: a dropped password, or an unconfirmed address. */
export function AccountBanners(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const passwordRemoved = useSessionStore((state) => state.passwordRemoved);

  if (passwordRemoved) {
    return (
      <Banner
        text={t('accounts.passwordRemoved')}
        action={{
          label: t('common.dismiss'),
          onPress: () => void updateSessionState({ passwordRemoved: false }),
        }}
      />
    );
  }
  if (user.emailConfirmed) return null;
  return (
    <Banner
      tone="info"
      icon="mail-unread-outline"
      text={t('accounts.confirm.banner')}
      action={{ label: t('accounts.confirm.open'), onPress: () => navigateTo('ConfirmEmail') }}
    />
  );
}
