import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ADMIN_QUEUES,
  DAILY_LINKS,
  HISTORY_LINKS,
  SET_UP_LINKS,
} from '../../components/admin/admin-entries';
import { AdminTiles } from '../../components/admin/AdminTiles';
import { QueueRow } from '../../components/admin/QueueRow';
import { DayFigures } from '../../components/board/DayFigures';
import { InviteCodeCard } from '../../components/buildings/InviteCodeCard';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { IconTile } from '../../components/ui/IconTile';
import { GroupRow, RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { useToday } from '../../hooks/useToday';
import { useMemberCounts } from '../../services/members';
import { navigateTo } from '../../services/navigation';
import { useHasResources } from '../../services/resources';
import { useBuilding } from '../../stores/building';

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const today = useToday();
  const countsQuery = useMemberCounts(building);
  const hasResources = useHasResources(building.id).data;

  return (
    <Screen title={t('admin.title')} subtitle={building.name} parent="More">
      <DayFigures date={today} />
      <SplitColumns>
        <>
          <Section title={t('admin.needsYou')}>
            <QueryContent query={countsQuery} skeletonRowCount={ADMIN_QUEUES.length}>
              {() => (
                <RowGroup>
                  {hasResources === false && (
                    <GroupRow
                      leading={<IconTile icon="business-outline" />}
                      title={t('admin.noResources.title')}
                      detail={t('admin.noResources.detail')}
                      onPress={() => navigateTo('Resources')}
                    />
                  )}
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
        <>
          <Section title={t('admin.daily')}>
            <AdminTiles links={DAILY_LINKS} />
          </Section>
          <Section title={t('admin.setUp')}>
            <AdminTiles links={SET_UP_LINKS} />
          </Section>
        </>
      </SplitColumns>
      <Section title={t('admin.history')}>
        <SplitColumns>
          {HISTORY_LINKS.map(({ screen, labelKey, detailKey, icon, tone }) => (
            <RowGroup key={screen}>
              <GroupRow
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(labelKey)}
                detail={t(detailKey)}
                onPress={() => navigateTo(screen)}
              />
            </RowGroup>
          ))}
        </SplitColumns>
      </Section>
    </Screen>
  );
}
