import { endpoints } from '@lintel/core/contract/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { setPassword } from '../../services/account-security';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { PasswordField } from '../accounts/AccountFields';
import { FormSheet } from '../ui/FormSheet';

export function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const form = useSchemaForm({
    schema: endpoints.setPassword.input,
    defaultValues: { currentPassword: hasPassword ? '' : undefined, password: '' },
    fieldErrors: {
      invalid_credentials: { field: 'currentPassword', message: t('profile.password.wrong') },
    },
    onSubmit: async (values) => {
      await setPassword(values);
      showToast(t('profile.password.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')}
      subtitle={t('profile.password.consequence')}
      form={form}
      onClose={onClose}
    >
      {hasPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('profile.password.current')}
          hint={t('profile.password.currentHint')}
          onSubmitEditing={() => form.setFocus('password')}
          returnKeyType="next"
        />
      )}
      <PasswordField isNew form={form} name="password" label={t('accounts.newPassword')} />
    </FormSheet>
  );
}
