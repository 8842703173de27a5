import type { Building } from '@lintel/core/contract/buildings';
import type { Successor } from '@lintel/core/contract/deletion';
import { hasErrorCode } from '@lintel/core/contract/errors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { leaveBuilding } from '../../services/buildings';
import { updateMember, useIsOnlyMember } from '../../services/members';
import { showToast } from '../../stores/toast';
import { SuccessorSheet } from '../deletion/SuccessorSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';
import { OnlyMemberSheet } from './OnlyMemberSheet';

interface LeaveBuildingSheetProps {
  building: Building;
  onClose(): void;
}

/** Ends a membership or a request to join. The last manager chooses a successor first. */
export function LeaveBuildingSheet({ building, onClose }: LeaveBuildingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId, name } = building;
  const action = building.status === 'pending' ? 'withdraw' : 'leave';
  const isOnlyMember = useIsOnlyMember(building);
  const [needsSuccessor, setNeedsSuccessor] = useState(false);
  const [successor, setSuccessor] = useState<Successor | null>(null);

  const leave = useAction(async () => {
    if (successor) await updateMember({ buildingId, userId: successor.userId, role: 'manager' });
    try {
      await leaveBuilding(buildingId);
      showToast(t(`buildings.${action}.done`, { name }));
    } catch (error) {
      if (!hasErrorCode(error, 'last_manager')) throw error;
      setNeedsSuccessor(true);
    }
  });

  if (isOnlyMember && !successor) return <OnlyMemberSheet building={building} onClose={onClose} />;
  if (needsSuccessor && !successor) {
    return (
      <SuccessorSheet
        succession={{ buildingId, buildingName: name, successor }}
        onSelect={setSuccessor}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t(`buildings.${action}.title`, { name })}
      message={t(`buildings.${action}.message`)}
      confirmLabel={t(`buildings.${action}.label`)}
      isBusy={leave.isPending}
      onConfirm={leave.run}
      onClose={onClose}
    >
      {successor && <Text>{t('buildings.leave.successor', { name: successor.displayName })}</Text>}
    </ConfirmSheet>
  );
}
