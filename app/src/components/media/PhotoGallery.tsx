import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Gallery, { type GalleryRef, type RenderItemInfo } from 'react-native-awesome-gallery';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getImageKey, type ImageSource } from '../../services/media';
import { darkColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { DarkTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../ui/IconButton';
import { ModalWindow } from '../ui/overlay/ModalWindow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { usePhoneAnnouncement } from '../ui/usePhoneAnnouncement';
import { MagnifiedView } from './MagnifiedView';
import { MediaImage } from './MediaImage';

const ZOOM_FACTOR = 2;
const MAX_SCALE = 4;

interface PhotoGalleryProps {
  sources: ImageSource[];
  initialIndex?: number;
  /** Describes the images to screen readers. Defaults to "Photo". */
  label?: string;
  onClose(): void;
}

interface GalleryImageProps {
  source: ImageSource;
  label: string;
  onMeasure?: RenderItemInfo<ImageSource>['setImageDimensions'];
}

/** Shows the thumbnail, which is usually cached, until the full image is available. */
function GalleryImage({ onMeasure, ...image }: GalleryImageProps): ReactNode {
  const imageProps = { ...image, contentFit: 'contain', style: StyleSheet.absoluteFill } as const;
  return (
    <MediaImage
      {...imageProps}
      variant="full"
      allowDownscaling={false}
      placeholder={<MediaImage {...imageProps} />}
      onLoad={({ source }) => onMeasure?.(source)}
    />
  );
}

/** A full-screen viewer with a button for each gesture. It is open while it is mounted. */
export function PhotoGallery({
  sources,
  initialIndex = 0,
  label,
  onClose,
}: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRef>(null);
  const [index, setIndex] = useState(initialIndex);
  const [scale, setScale] = useState(1);
  const imageLabel = label ?? t('media.photo');
  const currentSource = sources[index];
  const position = t('media.gallery.position', { number: index + 1, total: sources.length });
  usePhoneAnnouncement(sources.length > 1 ? position : undefined);

  function showImage(nextIndex: number): void {
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
    setScale(1);
  }

  function renderImage({ item, setImageDimensions }: RenderItemInfo<ImageSource>): ReactElement {
    return <GalleryImage source={item} label={imageLabel} onMeasure={setImageDimensions} />;
  }

  return (
    <ModalWindow label={imageLabel} onClose={onClose}>
      <StatusBar style="light" />
      <DarkTheme>
        <View style={styles.page}>
          {/* The gallery zooms by gesture only, so the zoom buttons use a view of their own. */}
          {scale > 1 && currentSource ? (
            <MagnifiedView scale={scale}>
              <GalleryImage source={currentSource} label={imageLabel} />
            </MagnifiedView>
          ) : (
            <Gallery
              ref={galleryRef}
              data={sources}
              initialIndex={index}
              numToRender={3}
              keyExtractor={getImageKey}
              renderItem={renderImage}
              onIndexChange={setIndex}
              onSwipeToClose={onClose}
              style={styles.page}
            />
          )}
          <View pointerEvents="box-none" style={[styles.controls, insets]}>
            <Row gap="sm" style={styles.toolbar}>
              <IconButton
                icon="remove"
                label={t('common.zoomOut')}
                disabled={scale === 1}
                onPress={() => setScale(scale / ZOOM_FACTOR)}
              />
              <IconButton
                icon="add"
                label={t('common.zoomIn')}
                disabled={scale === MAX_SCALE}
                onPress={() => setScale(scale * ZOOM_FACTOR)}
              />
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {sources.length > 1 && (
              <Row style={styles.pager}>
                <IconButton
                  icon="chevron-back"
                  label={t('media.gallery.previous')}
                  disabled={index === 0}
                  onPress={() => showImage(index - 1)}
                />
                <View role="status">
                  <Pill label={position} />
                </View>
                <IconButton
                  icon="chevron-forward"
                  label={t('media.gallery.next')}
                  disabled={index === sources.length - 1}
                  onPress={() => showImage(index + 1)}
                />
              </Row>
            )}
          </View>
        </View>
      </DarkTheme>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  // Photos are shown on a dark ground in both themes.
  page: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.page },
  controls: { position: 'absolute', justifyContent: 'space-between', padding: spacing.lg },
  toolbar: { alignSelf: 'flex-end' },
  pager: { alignSelf: 'center' },
});
