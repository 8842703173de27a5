import { endpoints } from '@lintel/core/contract/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardScreen } from '../../components/layout/CardScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createBuilding } from '../../services/buildings';
import { goBack, openBuilding } from '../../services/navigation';
import { formatTimeZone, getDeviceTimeZone } from '../../utils/time-zones';

export function CreateBuildingScreen(): ReactNode {
  const { t } = useTranslation();
  const timezone = getDeviceTimeZone();
  const form = useSchemaForm({
    schema: endpoints.createBuilding.input,
    defaultValues: { name: '', addressLabel: '', timezone },
    onSubmit: async (values) => openBuilding(await createBuilding(values)),
  });

  return (
    <CardScreen
      icon="business-outline"
      title={t('buildings.create.title')}
      subtitle={t('buildings.create.subtitle')}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('buildings.name')}
        autoCapitalize="words"
        autoFocus
      />
      <FormTextField
        form={form}
        name="addressLabel"
        label={t('buildings.address')}
        autoComplete="street-address"
      />
      <Banner
        tone="info"
        icon="globe-outline"
        text={t('buildings.create.timeZone', { timeZone: formatTimeZone(timezone) })}
      />
      <SubmitButton form={form} label={t('buildings.create.title')} />
      <Button
        variant="plain"
        isSmall
        label={t('common.cancel')}
        onPress={() => goBack('BuildingChoice')}
      />
    </CardScreen>
  );
}
