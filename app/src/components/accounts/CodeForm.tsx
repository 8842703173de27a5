import { endpoints } from '@lintel/core/contract/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { SubmitButton } from '../ui/SubmitButton';
import { VerificationCodeField } from './VerificationCodeField';

interface CodeFormProps {
  submitLabel: string;
  onSubmit(code: string): Promise<void>;
}

/** Submits as soon as the last digit is entered. */
export function CodeForm({ submitLabel, onSubmit }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: endpoints.confirmEmail.input,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
    fieldErrors: { invalid_credentials: { field: 'code', message: t('accounts.code.wrong') } },
  });
  return (
    <>
      <VerificationCodeField form={form} name="code" onComplete={form.submit} />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
