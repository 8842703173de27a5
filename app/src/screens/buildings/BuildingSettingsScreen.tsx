import { buildingSettingsSchema, type BuildingSettings } from '@lintel/core/contract/buildings';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OpeningHoursSection } from '../../components/building-settings/OpeningHoursSection';
import { ParkingLimitSection } from '../../components/building-settings/ParkingLimitSection';
import { TimeZoneField } from '../../components/building-settings/TimeZoneField';
import { DeleteBuildingButton } from '../../components/buildings/DeleteBuildingButton';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { Section } from '../../components/ui/Section';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { Text } from '../../components/ui/Text';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateBuilding } from '../../services/buildings';
import { useIsOnlyMember } from '../../services/members';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';

/** Sending only these keeps what another manager has saved since the form was opened. */
function pickChanges(values: BuildingSettings, saved: BuildingSettings): Partial<BuildingSettings> {
  const changedFields = buildingSettingsSchema
    .keyof()
    .options.filter((field) => JSON.stringify(values[field]) !== JSON.stringify(saved[field]));
  return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
}

export function BuildingSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { name, addressLabel, timezone, openingHours, maxParkingDaysPerWeek } = building;
  const isOnlyMember = useIsOnlyMember(building);
  const [savedSettings, setSavedSettings] = useState<BuildingSettings>({
    name,
    addressLabel,
    timezone,
    openingHours,
    maxParkingDaysPerWeek,
  });

  const form = useSchemaForm({
    schema: buildingSettingsSchema,
    defaultValues: savedSettings,
    onSubmit: async (values) => {
      await updateBuilding({ buildingId: building.id, ...pickChanges(values, savedSettings) });
      setSavedSettings(values);
      form.reset(values);
      showToast(t('buildingSettings.saved'));
    },
  });

  return (
    <Screen title={t('buildingSettings.title')} subtitle={name} parent="Admin">
      <SplitColumns>
        <Section title={t('buildingSettings.details')}>
          <Card>
            <FormTextField form={form} name="name" label={t('buildings.name')} />
            <FormTextField form={form} name="addressLabel" label={t('buildings.address')} />
            <Controller
              control={form.control}
              name="timezone"
              render={({ field }) => (
                <TimeZoneField value={field.value} onChange={field.onChange} />
              )}
            />
          </Card>
        </Section>
        <>
          <Controller
            control={form.control}
            name="openingHours"
            render={({ field }) => (
              <OpeningHoursSection value={field.value} onChange={field.onChange} />
            )}
          />
          <Controller
            control={form.control}
            name="maxParkingDaysPerWeek"
            render={({ field }) => (
              <ParkingLimitSection value={field.value} onChange={field.onChange} />
            )}
          />
          <SubmitButton form={form} label={t('common.save')} />
          <Text variant="detail" isCentered>
            {t('buildingSettings.rulesHint')}
          </Text>
          {isOnlyMember && <DeleteBuildingButton building={building} />}
        </>
      </SplitColumns>
      <UnsavedChangesGuard isEnabled={form.isDirty} />
    </Screen>
  );
}
