import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Without a border or background. */
  isPlain?: boolean;
  /** Filled with the accent color. */
  isPrimary?: boolean;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain,
  isPrimary,
  badgeCount,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const color = isPlain ? 'secondary' : 'text';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        !isPlain && styles.outlined,
        isPrimary && styles.primary,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={isPrimary ? 'onAccent' : color} />
      <View style={styles.badge}>
        <Badge count={badgeCount} isSolid />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
