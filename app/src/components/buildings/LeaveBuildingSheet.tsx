import type { Building } from '@lintel/core/contract/buildings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { leaveBuilding } from '../../services/buildings';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function LeaveBuildingSheet({
  building,
  onClose,
}: {
  building: Building;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const leave = useAction(() => leaveBuilding(building.id));
  const action = building.status === 'pending' ? 'withdraw' : 'leave';
  return (
    <ConfirmSheet
      title={t(`buildings.${action}.title`, { name: building.name })}
      message={t(`buildings.${action}.message`)}
      confirmLabel={t(`buildings.${action}.label`)}
      isBusy={leave.isPending}
      onConfirm={leave.run}
      onClose={onClose}
    />
  );
}
