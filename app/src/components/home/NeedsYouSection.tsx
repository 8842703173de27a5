import type { ManagerTasks } from '@lintel/core/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useLayout } from '../../theme/useLayout';
import { ADMIN_QUEUES } from '../admin/admin-entries';
import { Badge } from '../ui/Badge';
import { Grid } from '../ui/Grid';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const MIN_CARD_WIDTH = 260;

/** The manager's queues that are not empty: one card on a phone, and a card each elsewhere. */
export function NeedsYouSection({ queueCounts }: Pick<ManagerTasks, 'queueCounts'>): ReactNode {
  const { t } = useTranslation();
  const { isCompact, contentWidth } = useLayout();
  const queues = ADMIN_QUEUES.filter(({ name }) => queueCounts[name] > 0);
  if (queues.length === 0) return null;

  const rows = queues.map(({ name, labelKey, icon, tone, destination }) => (
    <GroupRow
      key={name}
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(labelKey)}
      trailing={<Badge count={queueCounts[name]} />}
      onPress={() => navigateTo(...destination)}
    />
  ));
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
