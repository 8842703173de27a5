import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportCount } from '../../services/chat/moderation';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { GroupRow } from '../ui/RowGroup';

/** The Admin screen's entry to the reports. */
export function ReportedMessagesRow(): ReactNode {
  const { t } = useTranslation();
  const reportCount = useReportCount(useBuilding());
  return (
    <GroupRow
      leading={<IconTile icon="flag-outline" tone="warning" />}
      title={t('moderation.adminRow')}
      detail={reportCount === 0 ? t('moderation.noReports.title') : undefined}
      trailing={<Badge count={reportCount} />}
      onPress={() => navigateTo('ChatReports')}
    />
  );
}
