import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImageSource } from '../../services/media';
import { radii, spacing } from '../../theme/metrics';
import { MediaImage } from '../media/MediaImage';
import { PhotoGallery } from '../media/PhotoGallery';
import { Card } from '../ui/Card';
import { LinkedText } from '../ui/LinkedText';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface NewsArticleProps {
  title: string;
  byline: string;
  body: string;
  image: ImageSource | null;
}

/** A whole post, as the detail view and the editor's preview show it. */
export function NewsArticle({ title, byline, body, image }: NewsArticleProps): ReactNode {
  const { t } = useTranslation();
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  return (
    <Card style={styles.card}>
      {image !== null && (
        <Touchable
          aria-label={t('news.openImage')}
          onPress={() => setIsGalleryOpen(true)}
          style={styles.imageButton}
        >
          <MediaImage source={image} variant="full" style={styles.image} />
        </Touchable>
      )}
      <Column gap="lg" style={styles.text}>
        <Column gap="xs">
          <Text variant="title" headingLevel={2}>
            {title}
          </Text>
          <Text variant="detail">{byline}</Text>
        </Column>
        <LinkedText text={body} />
      </Column>
      {isGalleryOpen && image !== null && (
        <PhotoGallery sources={[image]} onClose={() => setIsGalleryOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  imageButton: { borderRadius: radii.control },
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.control },
  text: { padding: spacing.lg },
});
