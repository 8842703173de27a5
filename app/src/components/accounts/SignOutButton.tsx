import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../services/client/session';
import { useOutboxStore } from '../../services/outbox/queue';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function SignOutButton({ isPlain }: { isPlain?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useOutboxStore(({ items }) => items.length);
  const warning = unsentCount > 0 ? `${t('outbox.signOutWarning', { count: unsentCount })} ` : '';
  return (
    <>
      <Button
        variant={isPlain ? 'plain' : 'dangerOutline'}
        isSmall={isPlain}
        icon={isPlain ? undefined : 'log-out-outline'}
        label={t('accounts.signOut.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('accounts.signOut.title')}
          message={warning + t('accounts.signOut.message')}
          confirmLabel={t('accounts.signOut.label')}
          onConfirm={() => void signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
