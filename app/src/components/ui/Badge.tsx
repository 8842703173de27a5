import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;
/** A larger badge would cover the icon that it sits on. */
const MAX_BADGE_FONT_SCALE = 1.3;

/** A count of items that need attention; renders nothing for zero. */
export function Badge({
  count,
  isSolid,
}: {
  count: number | undefined;
  isSolid?: boolean;
}): ReactNode {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, isSolid && styles.solid]}>
      <Text
        variant="captionStrong"
        color={isSolid ? 'onAccent' : 'danger'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  badge: {
    minWidth: sizes.icon,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.dangerWash,
  },
  solid: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    backgroundColor: colors.danger,
  },
}));
