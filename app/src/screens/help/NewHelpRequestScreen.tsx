import {
  HELP_CATEGORIES,
  helpRequestFieldsSchema,
  MAX_HELP_PHOTOS,
} from '@lintel/core/contract/help';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../components/help/help-summary';
import { LocationSuggestions } from '../../components/help/LocationSuggestions';
import { Screen } from '../../components/layout/Screen';
import { PhotoField } from '../../components/media/PhotoField';
import { Button } from '../../components/ui/Button';
import { ChoiceTiles } from '../../components/ui/ChoiceTiles';
import { FormChoiceField } from '../../components/ui/FormChoiceField';
import { FormTextField } from '../../components/ui/FormTextField';
import { Column } from '../../components/ui/Stack';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import { useFormPhotos } from '../../hooks/useFormPhotos';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { queueHelpRequest } from '../../services/help';
import { replaceScreen, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';

export function NewHelpRequestScreen({ route }: ScreenProps<'NewHelpRequest'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { photos, setPhotos, takePhotos } = useFormPhotos();
  const [isQueued, setIsQueued] = useState(false);
  const { category = '', location = '', description = '' } = route.params ?? {};
  const form = useSchemaForm({
    schema: helpRequestFieldsSchema,
    defaultValues: { category, location, description },
    onSubmit: async (fields) => {
      if (isQueued) return;
      queueHelpRequest(building.id, fields, takePhotos());
      setIsQueued(true);
    },
  });

  // In an effect, so that the guard has been disabled by then.
  useEffect(() => {
    if (isQueued) replaceScreen('HelpRequests');
  }, [isQueued]);

  return (
    <Screen
      isNarrow
      title={t('help.form.title')}
      subtitle={t('help.form.subtitle')}
      parent="HelpRequests"
      offlineMessage={t('help.offline')}
    >
      <Column gap="lg">
        <FormChoiceField
          form={form}
          name="category"
          label={t('help.form.category')}
          requiredMessage={t('help.form.categoryRequired')}
        >
          {(control) => (
            <ChoiceTiles
              {...control}
              options={HELP_CATEGORIES.map((value) => ({
                value,
                label: t(`help.categories.${value}`),
                icon: CATEGORY_ICONS[value],
              }))}
            />
          )}
        </FormChoiceField>
        <Column gap="xs">
          <FormTextField
            form={form}
            name="location"
            label={t('help.form.location')}
            placeholder={t('help.form.locationExample')}
            autoComplete="off"
          />
          <Controller
            control={form.control}
            name="location"
            render={({ field }) => (
              <LocationSuggestions text={field.value} onSelect={field.onChange} />
            )}
          />
        </Column>
        <FormTextField
          multiline
          form={form}
          name="description"
          label={t('help.form.description')}
          placeholder={t('help.form.descriptionExample')}
        />
        <PhotoField
          label={t('help.form.photos', { maxCount: MAX_HELP_PHOTOS })}
          photos={photos}
          maxCount={MAX_HELP_PHOTOS}
          onChange={setPhotos}
        />
        <Button label={t('help.form.send')} onPress={form.submit} />
      </Column>
      <UnsavedChangesGuard isEnabled={!isQueued && (form.isDirty || photos.length > 0)} />
    </Screen>
  );
}
