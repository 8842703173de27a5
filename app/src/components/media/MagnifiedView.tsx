import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

/** Fills the window with its children, magnified by `scale`, and lets the user drag them. */
export function MagnifiedView({
  scale,
  children,
}: PropsWithChildren<{ scale: number }>): ReactNode {
  const { width, height } = useWindowDimensions();
  // Offsets are in unscaled points, so the center stays in place when `scale` changes.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const maxOffsetX = (width - width / scale) / 2;
  const maxOffsetY = (height - height / scale) / 2;

  const panGesture = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clamp(offsetX.get() + changeX / scale, -maxOffsetX, maxOffsetX));
    offsetY.set(clamp(offsetY.get() + changeY / scale, -maxOffsetY, maxOffsetY));
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale },
      { translateX: clamp(offsetX.get(), -maxOffsetX, maxOffsetX) },
      { translateY: clamp(offsetY.get(), -maxOffsetY, maxOffsetY) },
    ],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
