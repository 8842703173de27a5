import { HOME_NEWS_COUNT } from '@lintel/core/contract/home';
import type { NewsPost } from '@lintel/core/contract/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import { NewsCard } from '../news/NewsCard';
import { NewsIcon } from '../news/NewsIcon';
import { NewsRow } from '../news/NewsRow';
import { Grid } from '../ui/Grid';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function NewsSection({ posts }: { posts: NewsPost[] }): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  const { isCompact } = useLayout();

  if (posts.length === 0) {
    return (
      <Section title={t('home.news.title')}>
        <RowGroup>
          <GroupRow
            leading={<NewsIcon />}
            title={t('home.news.empty.title')}
            detail={t(`home.news.empty.${role}`)}
            onPress={role === 'manager' ? () => navigateTo('NewsEditor') : undefined}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      title={t('home.news.title')}
      action={{ label: t('home.news.action'), onPress: () => navigateTo('NewsList') }}
    >
      {isCompact ? (
        <RowGroup>
          {posts.map((post) => (
            <NewsRow key={post.id} post={post} />
          ))}
        </RowGroup>
      ) : (
        <Grid columnCount={HOME_NEWS_COUNT}>
          {posts.map((post) => (
            <NewsCard key={post.id} post={post} />
          ))}
        </Grid>
      )}
    </Section>
  );
}
