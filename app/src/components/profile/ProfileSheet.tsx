import { plateSchema } from '@lintel/core/contract/accounts';
import { nameSchema } from '@lintel/core/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateProfile } from '../../services/accounts';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { NameField } from '../accounts/AccountFields';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

const profileSchema = z.object({ displayName: nameSchema, plate: plateSchema });

export function ProfileSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { displayName, plate } = useUser();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName, plate: plate ?? '' },
    onSubmit: async (values) => {
      await updateProfile(values);
      showToast(t('profile.saved'));
      onClose();
    },
  });

  return (
    <FormSheet title={t('profile.edit')} form={form} onClose={onClose}>
      <NameField form={form} name="displayName" />
      <FormTextField
        form={form}
        name="plate"
        label={t('profile.plate')}
        hint={t('profile.plateHint')}
        icon="car-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
