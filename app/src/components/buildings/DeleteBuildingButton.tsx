import type { Building } from '@lintel/core/contract/buildings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteBuilding } from '../../services/buildings';
import { showToast } from '../../stores/toast';
import { ConfirmButton } from '../layout/ConfirmButton';

export function DeleteBuildingButton({ building }: { building: Building }): ReactNode {
  const { t } = useTranslation();
  const { id, name } = building;

  async function confirmDeletion(): Promise<void> {
    await deleteBuilding(id);
    showToast(t('buildings.delete.done', { name }));
  }

  return (
    <ConfirmButton
      variant="dangerOutline"
      label={t('buildings.delete.label')}
      confirmation={{
        title: t('buildings.delete.title', { name }),
        message: t('buildings.delete.message'),
        confirmLabel: t('buildings.delete.confirm'),
      }}
      onConfirm={confirmDeletion}
    />
  );
}
