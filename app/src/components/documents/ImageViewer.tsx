import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { MediaImage } from '../media/MediaImage';
import { PhotoGallery } from '../media/PhotoGallery';
import { Touchable } from '../ui/Touchable';
import type { ViewerProps } from './SystemViewerCard';
import { ViewerFrame } from './ViewerFrame';

/** Shows the whole image, and opens it in the gallery for zooming. */
export function ImageViewer({ title, file }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  // Until the image has loaded, the frame has the shape of a landscape A4 sheet.
  const [aspectRatio, setAspectRatio] = useState(Math.SQRT2);

  return (
    <>
      <ViewerFrame aspectRatio={aspectRatio} onOpenFullScreen={() => setIsGalleryOpen(true)}>
        <Touchable
          aria-label={t('documents.viewer.zoom', { title })}
          onPress={() => setIsGalleryOpen(true)}
          style={styles.preview}
        >
          <MediaImage
            source={file}
            variant="full"
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      </ViewerFrame>
      {isGalleryOpen && (
        <PhotoGallery sources={[file]} label={title} onClose={() => setIsGalleryOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, outlineOffset: -spacing.xs } });
