import { endpoints } from '@lintel/core/contract/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardScreen } from '../../components/layout/CardScreen';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { joinBuilding } from '../../services/buildings';
import { goBack, openBuilding, type ScreenProps } from '../../services/navigation';

function JoinForm({ linkCode }: { linkCode: string }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: endpoints.joinBuilding.input,
    defaultValues: { code: linkCode },
    fieldErrors: { not_found: { field: 'code', message: t('buildings.join.unknownCode') } },
    onSubmit: async (values) => {
      const building = await joinBuilding(values);
      if (building) openBuilding(building);
      else goBack('BuildingChoice');
    },
  });
  return (
    <>
      <FormTextField
        form={form}
        name="code"
        label={t('buildings.invite.title')}
        icon="key-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        autoFocus={!linkCode}
      />
      <SubmitButton form={form} label={t('buildings.join.submit')} />
    </>
  );
}

export function JoinBuildingScreen({ route }: ScreenProps<'JoinBuilding'>): ReactNode {
  const { t } = useTranslation();
  const linkCode = route.params?.code ?? '';
  return (
    <CardScreen
      icon="enter-outline"
      title={t('buildings.join.title')}
      subtitle={t(linkCode ? 'buildings.join.fromLink' : 'buildings.join.subtitle')}
    >
      <JoinForm key={linkCode} linkCode={linkCode} />
      <Button
        variant="plain"
        isSmall
        label={t('common.cancel')}
        onPress={() => goBack('BuildingChoice')}
      />
    </CardScreen>
  );
}
