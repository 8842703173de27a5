import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../services/client/session';
import { useOutboxStore } from '../../services/outbox/queue';
import { ConfirmButton } from '../layout/ConfirmButton';

export function SignOutButton({ isPlain }: { isPlain?: boolean }): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useOutboxStore(({ items }) => items.length);
  const warning = unsentCount > 0 ? `${t('outbox.signOutWarning', { count: unsentCount })} ` : '';
  return (
    <ConfirmButton
      variant={isPlain ? 'plain' : 'dangerOutline'}
      isSmall={isPlain}
      icon={isPlain ? undefined : 'log-out-outline'}
      label={t('accounts.signOut.label')}
      confirmation={{
        title: t('accounts.signOut.title'),
        message: warning + t('accounts.signOut.message'),
        confirmLabel: t('accounts.signOut.label'),
      }}
      onConfirm={signOut}
    />
  );
}
