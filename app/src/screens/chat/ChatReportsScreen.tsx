import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MutedMemberCard } from '../../components/chat/MutedMemberCard';
import { ReportCard } from '../../components/chat/ReportCard';
import { ListScreen } from '../../components/layout/ListScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Toolbar } from '../../components/ui/Toolbar';
import { useMessageReports, useMutedMembers } from '../../services/chat/moderation';
import type { ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';

const VIEWS = ['reports', 'muted'] as const;

export function ChatReportsScreen({ route, navigation }: ScreenProps<'ChatReports'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const reportsQuery = useMessageReports(building);
  const mutesQuery = useMutedMembers(building);
  const cardColumnCount = useCardColumnCount();
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'reports';

  const sharedProps = {
    title: t('moderation.title'),
    subtitle: t('moderation.subtitle'),
    parent: 'Admin' as const,
    cardColumnCount,
    removesItemOnPress: true,
    controls: (
      <Toolbar>
        <SegmentedControl
          label={t('moderation.view')}
          options={VIEWS.map((value) => ({ value, label: t(`moderation.${value}`) }))}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      </Toolbar>
    ),
  };

  if (view === 'muted') {
    return (
      <ListScreen
        {...sharedProps}
        query={mutesQuery}
        items={mutesQuery.data}
        getKey={(member) => member.userId}
        renderCard={(member) => <MutedMemberCard key={member.userId} member={member} />}
        emptyState={
          <EmptyState
            icon="volume-mute-outline"
            tone="neutral"
            title={t('moderation.noMutes.title')}
            message={t('moderation.noMutes.message')}
          />
        }
      />
    );
  }
  return (
    <ListScreen
      {...sharedProps}
      query={reportsQuery}
      items={reportsQuery.data}
      getKey={(report) => report.id}
      // The key keeps a recycled cell from carrying an open sheet over to another report.
      renderCard={(report) => <ReportCard key={report.id} report={report} />}
      emptyState={
        <EmptyState
          {...subjectIcons.messageReports}
          title={t('moderation.noReports.title')}
          message={t('moderation.noReports.message')}
        />
      }
    />
  );
}
