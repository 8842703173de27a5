import { DELETED_USER_NAME } from '@lintel/core/contract/deletion';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes } from '../../theme/metrics';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

const METRICS_BY_SIZE = {
  small: { diameter: sizes.tileSmall, textVariant: 'captionStrong' },
  medium: { diameter: sizes.tile, textVariant: 'label' },
  large: { diameter: sizes.tileLarge, textVariant: 'title' },
} as const;

export interface AvatarProps {
  name: string;
  size?: keyof typeof METRICS_BY_SIZE;
}

/** A person's initials or a generic icon, covered by `children` when there is a photo. */
export function Avatar({
  name,
  size = 'medium',
  children,
}: PropsWithChildren<AvatarProps>): ReactNode {
  const styles = useStyles();
  const { diameter, textVariant } = METRICS_BY_SIZE[size];
  const initials = name === DELETED_USER_NAME ? '' : getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      {initials ? (
        <Text variant={textVariant} color="accent" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" color="secondary" />
      )}
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentWash,
  },
}));
