import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MailedCodeFlow } from '../../components/accounts/MailedCodeFlow';
import { ResetPasswordForm } from '../../components/accounts/ResetPasswordForm';
import { requestPasswordReset } from '../../services/accounts';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MailedCodeFlow
      screenName="ResetPassword"
      title={t('accounts.reset.title')}
      requestCode={requestPasswordReset}
      renderCodeForm={(email) => <ResetPasswordForm email={email} />}
    />
  );
}
