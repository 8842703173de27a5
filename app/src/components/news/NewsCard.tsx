import type { NewsPost } from '@lintel/core/contract/news';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimestamp } from '../../hooks/useTimestamp';
import { navigateTo } from '../../services/navigation';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { joinDetails } from '../../utils/text';
import { MediaImage } from '../media/MediaImage';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { NewsIcon } from './NewsIcon';

const EXCERPT_LENGTH = 600;

export function NewsCard({ post }: { post: NewsPost }): ReactNode {
  const timestamp = useTimestamp(post.publishedAt);
  const { isCompact } = useLayout();
  // In a grid, a card without an image is as tall as its neighbours.
  const hasSpareHeight = !isCompact && post.imageUrl === null;

  return (
    <Card
      accessibilityLabel={joinDetails(post.title, timestamp)}
      onPress={() => navigateTo('NewsPost', { postId: post.id })}
      style={styles.card}
    >
      {post.imageUrl !== null && (
        <MediaImage source={post.imageUrl} variant="full" style={styles.image} />
      )}
      <Column gap="xs" fills={!isCompact} style={styles.text}>
        {hasSpareHeight && (
          <Column style={styles.icon}>
            <NewsIcon />
          </Column>
        )}
        <Text variant="figure" numberOfLines={3}>
          {post.title}
        </Text>
        <Text color="secondary" numberOfLines={hasSpareHeight ? 8 : 2}>
          {post.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
        </Text>
        <Text variant="detail" numberOfLines={1} style={styles.byline}>
          {joinDetails(timestamp, post.authorName)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  image: { width: '100%', aspectRatio: 2 },
  text: { flexGrow: 1, padding: spacing.lg },
  icon: { paddingBottom: spacing.sm },
  byline: { marginTop: 'auto', paddingTop: spacing.xs },
});
