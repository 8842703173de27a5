import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpQueueRow } from '../../components/help/HelpQueueRow';
import { HelpRequestCard } from '../../components/help/HelpRequestCard';
import { QueuedHelpRequestCard } from '../../components/help/QueuedHelpRequestCard';
import { ListScreen } from '../../components/layout/ListScreen';
import { PhotoTiles } from '../../components/media/PhotoTiles';
import { EmptyState } from '../../components/ui/EmptyState';
import { RowGroup } from '../../components/ui/RowGroup';
import { subjectIcons } from '../../components/ui/subject-icons';
import { useMyHelpRequests, useQueuedHelpRequests } from '../../services/help';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';

function openForm(): void {
  navigateTo('NewHelpRequest');
}

export function HelpRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useMyHelpRequests(building.id);
  const columnCount = useCardColumnCount();
  const queuedRequests = useQueuedHelpRequests(building.id, query.data);

  return (
    <ListScreen
      title={t('help.title')}
      subtitle={t('help.mine.subtitle')}
      parent="More"
      offlineMessage={t('help.offline')}
      mainAction={{ label: t('help.mine.add'), icon: 'add', onPress: openForm }}
      controls={
        building.role === 'manager' && (
          <RowGroup>
            <HelpQueueRow />
          </RowGroup>
        )
      }
      query={query}
      items={[...queuedRequests, ...(query.data ?? [])]}
      getKey={(item) => item.id}
      cardColumnCount={columnCount}
      renderCard={(item) =>
        'payload' in item ? (
          <QueuedHelpRequestCard
            key={item.id}
            item={item}
            photos={item.files.length > 0 && <PhotoTiles sources={item.files} />}
          />
        ) : (
          <HelpRequestCard request={item} />
        )
      }
      emptyState={
        <EmptyState
          {...subjectIcons.help}
          title={t('help.mine.none.title')}
          message={t('help.mine.none.message')}
          action={{ label: t('help.form.title'), onPress: openForm }}
        />
      }
    />
  );
}
