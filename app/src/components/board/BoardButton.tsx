import type { ResourceType } from '@lintel/core/contract/resources';
import type { LocalDate } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../ui/Button';

/** Leads from Book to the board on wide screens. On a phone, Book's own cards show the same. */
export function BoardButton({ type, date }: { type: ResourceType; date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  if (useLayout().isCompact) return null;
  return (
    <Button
      variant="outline"
      isSmall
      icon="calendar-number-outline"
      label={t('board.title')}
      onPress={() => navigateTo(role === 'manager' ? 'ManagerBoard' : 'DayBoard', { type, date })}
    />
  );
}
