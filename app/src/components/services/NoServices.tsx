import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../stores/building';
import { EmptyState } from '../ui/EmptyState';
import { subjectIcons } from '../ui/subject-icons';

export function NoServices({ onAdd }: { onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  return (
    <EmptyState
      {...subjectIcons.services}
      title={t('services.none.title')}
      message={t(`services.none.${role}`)}
      action={role === 'manager' && { label: t('common.add'), icon: 'add', onPress: onAdd }}
    />
  );
}
