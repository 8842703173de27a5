import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { EmptyState } from '../ui/EmptyState';
import { subjectIcons } from '../ui/subject-icons';

export function NoZones({ onSetUp = () => navigateTo('Zones') }: { onSetUp?(): void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  return (
    <EmptyState
      {...subjectIcons.zones}
      title={t('zones.none.title')}
      message={t(`zones.none.${role}`)}
      action={role === 'manager' && { label: t('zones.none.action'), onPress: onSetUp }}
    />
  );
}
