import { MIN_PASSWORD_LENGTH } from '@lintel/core/contract/accounts';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormFieldProps } from '../ui/FormTextField';
import type { TextFieldProps } from '../ui/TextField';

type AccountFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Partial<TextFieldProps>;

export function NameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('accounts.name')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('accounts.email')}
      placeholder={t('accounts.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: AccountFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('accounts.password')}
      hint={isNew ? t('accounts.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
      icon="lock-closed-outline"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
