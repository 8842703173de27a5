import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { MenuEntry } from './menu';

// Stacked labels have no room to grow further.
const MAX_STACKED_FONT_SCALE = 1.3;

interface MenuLinkProps {
  entry: MenuEntry;
  isActive: boolean;
  /** Puts the label under the icon, as in the tab bar and the rail. */
  isStacked: boolean;
}

function BadgedLink({
  entry,
  isActive,
  isStacked,
  badgeCount,
}: MenuLinkProps & { badgeCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(entry.labelKey);
  const color = isActive ? 'accent' : 'secondary';
  const icon = (
    <Icon name={isActive ? entry.activeIcon : entry.icon} color={color} size={sizes.iconLarge} />
  );
  const linkProps = {
    role: 'link',
    'aria-label': badgeCount ? t('common.labelWithBadge', { label, badgeCount }) : label,
    'aria-current': isActive ? 'page' : undefined,
    accessibilityState: { selected: isActive },
    onPress: () => navigateTo(entry.name),
  } as const;

  if (isStacked) {
    return (
      <Touchable {...linkProps} style={styles.stacked}>
        <View style={[styles.iconPill, isActive && styles.active]}>
          {icon}
          <View style={styles.badge}>
            <Badge count={badgeCount} isSolid />
          </View>
        </View>
        <Text
          variant={isActive ? 'captionStrong' : 'caption'}
          color={color}
          isCentered
          // One line per word, so that a label wraps but a word is never split.
          numberOfLines={label.split(' ').length}
          maxFontSizeMultiplier={MAX_STACKED_FONT_SCALE}
        >
          {label}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable {...linkProps} style={[styles.inline, isActive && styles.active]}>
      {icon}
      <Text
        variant={isActive ? 'strong' : 'prose'}
        color={isActive ? 'accent' : 'text'}
        style={styles.inlineLabel}
      >
        {label}
      </Text>
      <Badge count={badgeCount} />
    </Touchable>
  );
}

/** Must be keyed by `entry.name`, because each entry brings its own hook. */
export function MenuLink(props: MenuLinkProps): ReactNode {
  'use no memo';
  const { useBadgeCount } = props.entry;
  return <BadgedLink {...props} badgeCount={useBadgeCount(useBuilding())} />;
}

const useStyles = defineStyles(({ colors }) => ({
  stacked: { alignItems: 'center', gap: spacing.xxs, borderRadius: radii.control },
  iconPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.xxl },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  inlineLabel: { flex: 1 },
  active: { backgroundColor: colors.accentWash },
}));
