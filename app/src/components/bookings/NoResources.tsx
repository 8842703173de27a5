import type { ResourceType } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../stores/building';
import { subjectTones } from '../../theme/colors';
import { RESOURCE_ICONS } from '../resources/ResourceIcon';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoResources({ type, onAdd }: { type: ResourceType; onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  const audience = role === 'manager' && type === 'office' ? 'managerOfOffices' : role;
  return (
    <EmptyState
      icon={RESOURCE_ICONS[type]}
      tone={subjectTones[type]}
      title={t(`resources.none.${type}`)}
      message={t(`resources.noneMessage.${audience}`)}
    >
      {role === 'manager' && <Button icon="add" label={t('common.add')} onPress={onAdd} />}
    </EmptyState>
  );
}
