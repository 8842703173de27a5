import { MANAGER_QUEUES, type ManagerQueue, type ManagerTasks } from '@lintel/core/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo, type Destination } from '../../services/navigation';
import { useLayout } from '../../theme/useLayout';
import { HELP_ICON } from '../help/help-summary';
import { Badge } from '../ui/Badge';
import { Grid } from '../ui/Grid';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const QUEUE_LINKS: Record<ManagerQueue, IconTileProps & { destination: Destination }> = {
  joinRequests: {
    icon: 'person-add-outline',
    tone: 'success',
    destination: ['Members', { status: 'pending' }],
  },
  helpRequests: { ...HELP_ICON, destination: ['HelpQueue'] },
  serviceRequests: { icon: 'file-tray-outline', destination: ['ServiceQueue'] },
  messageReports: { icon: 'flag-outline', tone: 'warning', destination: ['ChatReports'] },
};

const MIN_CARD_WIDTH = 260;

/** The manager's queues that are not empty: one card on a phone, and a card each elsewhere. */
export function NeedsYouSection({ queueCounts }: Pick<ManagerTasks, 'queueCounts'>): ReactNode {
  const { t } = useTranslation();
  const { isCompact, contentWidth } = useLayout();
  const queues = MANAGER_QUEUES.filter((queue) => queueCounts[queue] > 0);
  if (queues.length === 0) return null;

  const rows = queues.map((queue) => {
    const { destination, ...icon } = QUEUE_LINKS[queue];
    return (
      <GroupRow
        key={queue}
        leading={<IconTile {...icon} />}
        title={t(`home.queues.${queue}`)}
        trailing={<Badge count={queueCounts[queue]} />}
        onPress={() => navigateTo(...destination)}
      />
    );
  });
  const fitsInOneRow = rows.length * MIN_CARD_WIDTH <= contentWidth;

  return (
    <Section title={t('admin.needsYou')}>
      {isCompact ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Grid columnCount={fitsInOneRow ? rows.length : 2}>
          {rows.map((row) => (
            <RowGroup key={row.key}>{row}</RowGroup>
          ))}
        </Grid>
      )}
    </Section>
  );
}
