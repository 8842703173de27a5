import type { ResourceType } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../stores/building';
import { EmptyState } from '../ui/EmptyState';
import { subjectIcons } from '../ui/subject-icons';

export function NoResources({ type, onAdd }: { type: ResourceType; onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  const audience = role === 'manager' && type === 'office' ? 'managerOfOffices' : role;
  return (
    <EmptyState
      {...subjectIcons[type]}
      title={t(`resources.none.${type}`)}
      message={t(`resources.noneMessage.${audience}`)}
      action={role === 'manager' && { label: t('common.add'), icon: 'add', onPress: onAdd }}
    />
  );
}
