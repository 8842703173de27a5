import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  ref?: Ref<View>;
  onPress(): void;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** React Native for Web handles the space bar on buttons only, and leaves Enter to a link's `href`. */
const UNHANDLED_KEY_BY_ROLE: Partial<Record<Role, string>> = {
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
  link: 'Enter',
};

/** The base of every control: a role, a minimum target size, and hover and press feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const unhandledKey = Platform.OS === 'web' ? UNHANDLED_KEY_BY_ROLE[role] : undefined;

  function pressOnKey(event: KeyboardEvent): void {
    if (event.key !== unhandledKey || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...(unhandledKey && { onKeyDown: pressOnKey })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  hovered: { filter: 'brightness(0.975)' },
  pressed: { opacity: 0.7 },
});
