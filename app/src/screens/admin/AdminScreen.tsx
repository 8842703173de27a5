import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteCodeCard } from '../../components/buildings/InviteCodeCard';
import { ReportedMessagesRow } from '../../components/chat/ReportedMessagesRow';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { NEWS_ICON } from '../../components/news/NewsIcon';
import { ServiceQueueRow } from '../../components/services/ServiceQueueRow';
import { ActionTile } from '../../components/ui/ActionTile';
import { Badge } from '../../components/ui/Badge';
import { Grid } from '../../components/ui/Grid';
import { IconTile } from '../../components/ui/IconTile';
import { GroupRow, RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { useMemberCounts } from '../../services/members';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const countsQuery = useMemberCounts(building);

  return (
    <Screen title={t('admin.title')} subtitle={building.name} parent="More">
      <SplitColumns>
        <Section title={t('admin.needsYou')}>
          <QueryContent query={countsQuery} skeletonRowCount={1}>
            {({ pending }) => (
              <RowGroup>
                <GroupRow
                  leading={<IconTile icon="person-add-outline" tone="success" />}
                  title={t('admin.waitingForApproval')}
                  detail={pending === 0 ? t('members.noRequests.title') : undefined}
                  trailing={<Badge count={pending} />}
                  onPress={() => navigateTo('Members', { status: 'pending' })}
                />
                <ServiceQueueRow />
                <ReportedMessagesRow />
              </RowGroup>
            )}
          </QueryContent>
        </Section>
        <Section title={t('buildings.invite.title')}>
          <InviteCodeCard />
        </Section>
      </SplitColumns>
      <Section title={t('admin.setUp')}>
        <Grid columnCount={2}>
          <ActionTile
            icon="business-outline"
            label={t('resources.title')}
            onPress={() => navigateTo('Resources')}
          />
          <ActionTile
            icon="people-outline"
            tone="success"
            label={t('members.title')}
            onPress={() => navigateTo('Members')}
          />
          <ActionTile
            icon="cafe-outline"
            tone="peach"
            label={t('services.title')}
            onPress={() => navigateTo('ManageServices')}
          />
          <ActionTile
            {...NEWS_ICON}
            label={t('news.title')}
            onPress={() => navigateTo('NewsList')}
          />
        </Grid>
      </Section>
    </Screen>
  );
}
