import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { GroupRow } from '../ui/RowGroup';
import type { AdminQueue } from './admin-entries';

export function QueueRow({ queue }: { queue: AdminQueue }): ReactNode {
  const { t } = useTranslation();
  const count = queue.useCount(useBuilding());
  return (
    <GroupRow
      leading={<IconTile icon={queue.icon} tone={queue.tone} />}
      title={t(queue.labelKey)}
      detail={count === 0 ? t(queue.emptyKey) : undefined}
      trailing={count ? <Badge count={count} /> : undefined}
      onPress={() => navigateTo(...queue.destination)}
    />
  );
}
