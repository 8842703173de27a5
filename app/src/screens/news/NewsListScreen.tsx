import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { NewsCard } from '../../components/news/NewsCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { subjectIcons } from '../../components/ui/subject-icons';
import { navigateTo } from '../../services/navigation';
import { listStoredNewsPosts, useNewsPosts } from '../../services/news/posts';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';
import { ConnectionError } from '../../utils/errors';

function openEditor(): void {
  navigateTo('NewsEditor');
}

export function NewsListScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useNewsPosts(building.id);
  const isUnreachable = query.isPaused || query.error instanceof ConnectionError;
  const isManager = building.role === 'manager';
  const columnCount = useCardColumnCount();

  return (
    <ListScreen
      title={t('news.title')}
      subtitle={building.name}
      parent="Home"
      mainAction={
        isManager ? { label: t('news.write'), icon: 'add', onPress: openEditor } : undefined
      }
      query={query}
      items={query.data ?? (isUnreachable ? listStoredNewsPosts(building.id) : undefined)}
      getKey={(post) => post.id}
      cardColumnCount={columnCount}
      renderCard={(post) => <NewsCard post={post} />}
      emptyState={
        <EmptyState
          {...subjectIcons.news}
          title={t('news.none.title')}
          message={t(`news.none.${building.role}`)}
          action={isManager && { label: t('common.add'), icon: 'add', onPress: openEditor }}
        />
      }
    />
  );
}
