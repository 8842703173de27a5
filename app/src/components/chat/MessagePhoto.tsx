import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImageSource } from '../../services/media';
import { radii } from '../../theme/metrics';
import { MediaImage } from '../media/MediaImage';
import { Touchable } from '../ui/Touchable';

const PHOTO_WIDTH = 240;

interface MessagePhotoProps {
  source: ImageSource;
  senderName: string;
  onPress(): void;
  onLongPress?(): void;
}

/** Has a fixed size, so that the thread does not shift when the image loads. */
export function MessagePhoto({ source, senderName, ...handlers }: MessagePhotoProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('chat.message.photoFrom', { name: senderName })}
      style={styles.frame}
      {...handlers}
    >
      <MediaImage source={source} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PHOTO_WIDTH,
    maxWidth: '100%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
