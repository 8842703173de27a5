import type { NewsPost } from '@lintel/core/contract/news';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimestamp } from '../../hooks/useTimestamp';
import { navigateTo } from '../../services/navigation';
import { radii, sizes } from '../../theme/metrics';
import { MediaImage } from '../media/MediaImage';
import { GroupRow } from '../ui/RowGroup';
import { NewsIcon } from './NewsIcon';

export function NewsRow({ post }: { post: NewsPost }): ReactNode {
  const timestamp = useTimestamp(post.publishedAt);
  return (
    <GroupRow
      leading={
        post.imageUrl ? (
          <MediaImage source={post.imageUrl} placeholder={<NewsIcon />} style={styles.thumbnail} />
        ) : (
          <NewsIcon />
        )
      }
      title={post.title}
      detail={timestamp}
      onPress={() => navigateTo('NewsPost', { postId: post.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.tile, height: sizes.tile, borderRadius: radii.control },
});
