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

const ROLES_TOGGLED_BY_SPACE: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a role, a minimum target size, and hover and press feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // React Native for Web handles the space bar on buttons only.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  }
  const needsSpaceHandler = Platform.OS === 'web' && ROLES_TOGGLED_BY_SPACE.includes(role);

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
      {...(needsSpaceHandler && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  hovered: { filter: 'brightness(0.975)' },
  pressed: { opacity: 0.7 },
});
