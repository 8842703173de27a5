import type { Succession, Successor } from '@lintel/core/contract/deletion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentUserId } from '../../stores/session';
import { MemberPicker } from '../members/MemberPicker';
import { Sheet } from '../ui/Sheet';

interface SuccessorSheetProps {
  succession: Succession;
  onSelect(successor: Successor): void;
  onClose(): void;
}

export function SuccessorSheet({
  succession: { buildingId, buildingName, successor },
  onSelect,
  onClose,
}: SuccessorSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t('deletion.successor.choose')}
      subtitle={t('deletion.successor.reason', { name: buildingName })}
      onClose={onClose}
    >
      <MemberPicker
        buildingId={buildingId}
        searchLabel={t('deletion.successor.search')}
        selectedUserId={successor?.userId}
        excludedUserId={getCurrentUserId()}
        onPick={onSelect}
      />
    </Sheet>
  );
}
