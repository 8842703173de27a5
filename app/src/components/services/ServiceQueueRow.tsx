import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useOpenServiceRequestCount } from '../../services/service-requests';
import { useBuilding } from '../../stores/building';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { GroupRow } from '../ui/RowGroup';

/** The Admin screen's entry to the queue. */
export function ServiceQueueRow(): ReactNode {
  const { t } = useTranslation();
  const openCount = useOpenServiceRequestCount(useBuilding());
  return (
    <GroupRow
      leading={<IconTile icon="file-tray-outline" />}
      title={t('serviceRequests.queue.title')}
      detail={openCount === 0 ? t('serviceRequests.queue.empty.open.title') : undefined}
      trailing={<Badge count={openCount} />}
      onPress={() => navigateTo('ServiceQueue')}
    />
  );
}
