import type { MediaVariant } from '@lintel/core/contract/media';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useImageUri, type ImageSource } from '../../services/media';
import { defineStyles } from '../../theme/define-styles';
import { ConnectionError } from '../../utils/errors';
import { Icon } from '../ui/Icon';

interface MediaImageProps extends Pick<ImageProps, 'allowDownscaling' | 'contentFit' | 'onLoad'> {
  source: ImageSource;
  /** Defaults to the thumbnail, whose long side is 480 px. */
  variant?: MediaVariant;
  /** Omit it if the enclosing control or the adjacent text describes the image. */
  label?: string;
  /** Replaces the tile that is shown while the image is loading or unavailable. */
  placeholder?: ReactNode;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

/** Shows an uploaded or a picked image. Once it has been shown, it also shows offline. */
export function MediaImage({
  source,
  variant = 'thumbnail',
  label = '',
  placeholder,
  style,
  ...imageProps
}: MediaImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, error } = useImageUri(source, variant);

  if (uri) {
    return (
      <View style={[styles.frame, style]}>
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // The disk cache of expo-image would keep a copy after sign-out.
          cachePolicy="memory"
          accessible={label !== ''}
          accessibilityLabel={label}
          draggable={false}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      </View>
    );
  }
  if (placeholder !== undefined) return placeholder;
  return (
    <View
      accessible
      role="img"
      aria-label={t(error ? 'media.unavailable' : 'common.loading')}
      style={[styles.placeholder, style]}
    >
      <Icon
        name={error instanceof ConnectionError ? 'cloud-offline-outline' : 'image-outline'}
        color="secondary"
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.inset },
}));
