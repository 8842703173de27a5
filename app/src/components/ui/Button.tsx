import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, type View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'soft' | 'outline' | 'plain' | 'danger' | 'dangerOutline';

const COLORS_BY_VARIANT: Record<
  ButtonVariant,
  { text: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onAccent', background: 'accent' },
  soft: { text: 'accent', background: 'accentWash' },
  outline: { text: 'text', background: 'card', border: 'hairline' },
  plain: { text: 'accent' },
  danger: { text: 'onAccent', background: 'danger' },
  dangerOutline: { text: 'danger', background: 'card', border: 'hairline' },
};

export interface ButtonProps {
  ref?: Ref<View>;
  label: string;
  /** For a label that repeats on a screen: starts with `label` and adds what it applies to. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard focus. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. */
  fills?: boolean;
}

export function Button({
  ref,
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isBusy,
  disabled,
  fills,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, background, border } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      ref={ref}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        isSmall && styles.small,
        fills && styles.fills,
        disabled && styles.disabled,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={text} size={isSmall ? sizes.iconSmall : sizes.icon} />
      )}
      <Text variant={isSmall ? 'label' : 'strong'} color={text} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget },
  fills: { flex: 1 },
  disabled: { opacity: 0.45 },
});
