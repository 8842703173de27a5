import { endpoints } from '@lintel/core/contract/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateProfile } from '../../services/accounts';
import { useUser } from '../../stores/session';
import { sizes } from '../../theme/metrics';
import { FieldCell } from '../ui/FieldRow';
import { FieldTile } from '../ui/FieldTile';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

const plateFormSchema = endpoints.updateProfile.input.pick({ plate: true });

function PlateSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: plateFormSchema,
    defaultValues: { plate: useUser().plate ?? '' },
    onSubmit: async ({ plate }) => {
      await updateProfile({ plate: plate || null });
      onClose();
    },
  });
  return (
    <FormSheet title={t('parking.plate.title')} form={form} onClose={onClose}>
      <FormTextField
        form={form}
        name="plate"
        label={t('profile.plate')}
        hint={t('parking.plate.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

/** Shows and edits the plate of the user's profile. A cell for a row. */
export function PlateField(): ReactNode {
  const { t } = useTranslation();
  const { plate } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <FieldCell minWidth={sizes.wideField}>
      <FieldTile
        label={t('parking.plate.label')}
        value={plate || t('common.add')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <PlateSheet onClose={() => setIsEditing(false)} />}
    </FieldCell>
  );
}
