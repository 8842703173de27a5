import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ADMIN_QUEUES, SET_UP_LINKS } from '../../components/admin/admin-entries';
import { AdminTiles } from '../../components/admin/AdminTiles';
import { QueueRow } from '../../components/admin/QueueRow';
import { InviteCodeCard } from '../../components/buildings/InviteCodeCard';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { useMemberCounts } from '../../services/members';
import { useBuilding } from '../../stores/building';

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const countsQuery = useMemberCounts(building);

  return (
    <Screen title={t('admin.title')} subtitle={building.name} parent="More">
      <SplitColumns>
        <>
          <Section title={t('admin.needsYou')}>
            <QueryContent query={countsQuery} skeletonRowCount={ADMIN_QUEUES.length}>
              {() => (
                <RowGroup>
                  {ADMIN_QUEUES.map((queue) => (
                    <QueueRow key={queue.labelKey} queue={queue} />
                  ))}
                </RowGroup>
              )}
            </QueryContent>
          </Section>
          <Section title={t('buildings.invite.title')}>
            <InviteCodeCard />
          </Section>
        </>
        <Section title={t('admin.setUp')}>
          <AdminTiles links={SET_UP_LINKS} />
        </Section>
      </SplitColumns>
    </Screen>
  );
}
