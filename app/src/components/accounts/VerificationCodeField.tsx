import { VERIFICATION_CODE_LENGTH } from '@lintel/core/contract/accounts';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../ui/CodeField';
import type { FormFieldProps } from '../ui/FormTextField';

export function VerificationCodeField<Values extends FieldValues, Output>({
  form,
  name,
  onComplete,
}: FormFieldProps<Values, Output> & { onComplete(): void }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <CodeField
      label={t('accounts.code.label')}
      length={VERIFICATION_CODE_LENGTH}
      value={value}
      error={error?.message}
      onChange={(code) => {
        onChange(code);
        if (code.length === VERIFICATION_CODE_LENGTH && code !== value) onComplete();
      }}
    />
  );
}
