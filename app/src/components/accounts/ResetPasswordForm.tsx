import { endpoints } from '@lintel/core/contract/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { resetPassword } from '../../services/accounts';
import { showToast } from '../../stores/toast';
import { SubmitButton } from '../ui/SubmitButton';
import { PasswordField } from './AccountFields';
import { VerificationCodeField } from './VerificationCodeField';

export function ResetPasswordForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: endpoints.resetPassword.input,
    defaultValues: { email, code: '', password: '' },
    fieldErrors: { invalid_credentials: { field: 'code', message: t('accounts.code.wrong') } },
    onSubmit: async (values) => {
      await resetPassword(values);
      showToast(t('accounts.reset.done'));
    },
  });
  return (
    <>
      <VerificationCodeField form={form} name="code" onComplete={() => form.setFocus('password')} />
      <PasswordField form={form} name="password" label={t('accounts.newPassword')} isNew />
      <SubmitButton form={form} label={t('accounts.reset.submit')} />
    </>
  );
}
