import type { Building } from '@lintel/core/contract/buildings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteBuilding } from '../../services/buildings';
import { navigateTo } from '../../services/navigation';
import { showToast } from '../../stores/toast';
import { ConfirmButton } from '../layout/ConfirmButton';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetActions } from '../ui/SheetActions';
import { Text } from '../ui/Text';

interface OnlyMemberSheetProps {
  building: Building;
  onClose(): void;
}

/** What a building's only member can do instead of leaving it. */
export function OnlyMemberSheet({ building, onClose }: OnlyMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, name } = building;

  async function confirmDeletion(): Promise<void> {
    await deleteBuilding(id);
    showToast(t('buildings.delete.done', { name }));
  }

  return (
    <Sheet title={t('buildings.leave.onlyMember.title')} onClose={onClose}>
      <Text color="secondary">{t('buildings.leave.onlyMember.message', { name })}</Text>
      <SheetActions>
        <Button
          label={t('buildings.invite.linkTitle')}
          onPress={() => navigateTo('Members', { sheet: 'invite' })}
        />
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
      </SheetActions>
    </Sheet>
  );
}
