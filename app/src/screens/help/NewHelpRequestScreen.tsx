import { HELP_CATEGORIES, MAX_HELP_PHOTOS } from '@lintel/core/contract/help';
import { useEffect, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../components/help/help-summary';
import { LocationSuggestions } from '../../components/help/LocationSuggestions';
import { Screen } from '../../components/layout/Screen';
import { PhotoField } from '../../components/media/PhotoField';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ChoiceTiles } from '../../components/ui/ChoiceTiles';
import { FormChoiceField } from '../../components/ui/FormChoiceField';
import { FormTextField } from '../../components/ui/FormTextField';
import { Column } from '../../components/ui/Stack';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import { useHelpForm } from '../../hooks/useHelpForm';
import { replaceScreen, type ScreenProps } from '../../services/navigation';

export function NewHelpRequestScreen({ route }: ScreenProps<'NewHelpRequest'>): ReactNode {
  const { t } = useTranslation();
  const { form, photos, isRestored, hasUnsentChanges, isQueued, discardChanges } = useHelpForm(
    route.params,
  );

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
        {isRestored && (
          <Banner
            tone="info"
            text={t('help.form.restored')}
            action={{ label: t('help.form.startOver'), onPress: discardChanges }}
          />
        )}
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
          onChange={(nextPhotos) => form.setValue('photos', nextPhotos)}
        />
        <Button label={t('help.form.send')} onPress={form.submit} />
      </Column>
      <UnsavedChangesGuard isEnabled={hasUnsentChanges} hasDraft onDiscard={discardChanges} />
    </Screen>
  );
}
