import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, so it must not contain another control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Greys the card out and, if it is a button, disables it. */
  disabled?: boolean;
  isHighlighted?: boolean;
  /** Takes the height of its row in a grid, with its last child at the bottom. */
  fills?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  disabled,
  isHighlighted,
  fills,
  style,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    disabled && styles.disabled,
    isHighlighted && styles.highlighted,
    fills && styles.fills,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel}
      aria-current={isHighlighted || undefined}
      accessibilityState={{ selected: isHighlighted }}
      disabled={disabled}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md + spacing.xxs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  fills: { flexGrow: 1, justifyContent: 'space-between' },
  disabled: { backgroundColor: colors.disabledCard },
  highlighted: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
}));
