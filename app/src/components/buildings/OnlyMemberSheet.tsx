import type { Building } from '@lintel/core/contract/buildings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetActions } from '../ui/SheetActions';
import { Text } from '../ui/Text';
import { DeleteBuildingButton } from './DeleteBuildingButton';

interface OnlyMemberSheetProps {
  building: Building;
  onClose(): void;
}

/** What a building's only member can do instead of leaving it. */
export function OnlyMemberSheet({ building, onClose }: OnlyMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { name } = building;

  return (
    <Sheet title={t('buildings.leave.onlyMember.title')} onClose={onClose}>
      <Text color="secondary">{t('buildings.leave.onlyMember.message', { name })}</Text>
      <SheetActions>
        <Button
          label={t('buildings.invite.linkTitle')}
          onPress={() => navigateTo('Members', { sheet: 'invite' })}
        />
        <DeleteBuildingButton building={building} />
      </SheetActions>
    </Sheet>
  );
}
