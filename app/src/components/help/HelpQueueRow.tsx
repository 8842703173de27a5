import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenHelpRequestCount } from '../../services/help';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { GroupRow } from '../ui/RowGroup';
import { subjectIcons } from '../ui/subject-icons';

export function HelpQueueRow(): ReactNode {
  const { t } = useTranslation();
  const openCount = useOpenHelpRequestCount(useBuilding());
  return (
    <GroupRow
      leading={<IconTile {...subjectIcons.help} />}
      title={t('help.queue.title')}
      detail={openCount === 0 ? t('help.queue.none.open.title') : undefined}
      trailing={<Badge count={openCount} />}
      onPress={() => navigateTo('HelpQueue')}
    />
  );
}
