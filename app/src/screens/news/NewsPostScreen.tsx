import type { NewsPost } from '@lintel/core/contract/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { MissingPost } from '../../components/news/MissingPost';
import { NewsArticle } from '../../components/news/NewsArticle';
import { PostActions } from '../../components/news/PostActions';
import { useTimestamp } from '../../hooks/useTimestamp';
import type { ScreenProps } from '../../services/navigation';
import { useNewsPost } from '../../services/news/posts';
import { useBuilding } from '../../stores/building';
import { joinDetails } from '../../utils/text';

function PublishedArticle({ post }: { post: NewsPost }): ReactNode {
  const { t } = useTranslation();
  const timestamp = useTimestamp(post.publishedAt);
  return (
    <NewsArticle
      title={post.title}
      byline={joinDetails(timestamp, post.authorName, post.editedAt && t('news.edited'))}
      body={post.body}
      image={post.imageUrl}
    />
  );
}

export function NewsPostScreen({ route }: ScreenProps<'NewsPost'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const scope = { buildingId: building.id, postId: route.params.postId };
  const query = useNewsPost(scope);

  return (
    <Screen
      isNarrow
      title={t('news.title')}
      pageTitle={query.data?.title}
      subtitle={building.name}
      parent="NewsList"
      actions={building.role === 'manager' && query.data && <PostActions scope={scope} />}
    >
      <QueryContent query={query}>
        {(post) => (post ? <PublishedArticle post={post} /> : <MissingPost />)}
      </QueryContent>
    </Screen>
  );
}
