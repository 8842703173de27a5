import { nameSchema } from '@lintel/core/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NameField } from '../../components/accounts/AccountFields';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { CardScreen } from '../../components/layout/CardScreen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateProfile } from '../../services/accounts';

const formSchema = z.object({ displayName: nameSchema });

export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { displayName: '' },
    onSubmit: updateProfile,
  });
  return (
    <CardScreen
      icon="happy-outline"
      title={t('accounts.askName.title')}
      subtitle={t('accounts.askName.subtitle')}
    >
      <NameField form={form} name="displayName" autoFocus />
      <SubmitButton form={form} label={t('common.continue')} />
      <SignOutButton isPlain />
    </CardScreen>
  );
}
