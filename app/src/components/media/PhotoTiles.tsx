import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getImageKey, type ImageSource } from '../../services/media';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { MediaImage } from './MediaImage';
import { PhotoGallery } from './PhotoGallery';

interface PhotoTilesProps extends PropsWithChildren {
  sources: ImageSource[];
  /** Adds a remove button to each tile. */
  onRemove?(source: ImageSource): void;
}

/** Thumbnails that open the gallery, followed by `children`. */
export function PhotoTiles({ sources, onRemove, children }: PhotoTilesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <Row gap="sm" wraps>
      {sources.map((source, index) => (
        <View key={getImageKey(source)}>
          <Touchable
            aria-label={t('media.viewPhoto', { number: index + 1 })}
            onPress={() => setOpenIndex(index)}
          >
            <MediaImage source={source} style={styles.tile} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('media.removePhoto', { number: index + 1 })}
              style={styles.removeButton}
              onPress={() => onRemove(source)}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={sizes.iconSmall} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoGallery
          sources={sources}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: { width: sizes.photoTile, height: sizes.photoTile, borderRadius: radii.control },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.card },
}));
