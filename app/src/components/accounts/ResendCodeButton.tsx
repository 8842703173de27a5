import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../stores/toast';
import { Button } from '../ui/Button';

export function ResendCodeButton({ requestCode }: { requestCode(): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const resend = useAction(async () => {
    await requestCode();
    showToast(t('accounts.code.resent'));
  });
  return (
    <Button
      variant="soft"
      label={t('accounts.code.resend')}
      isBusy={resend.isPending}
      onPress={resend.run}
    />
  );
}
