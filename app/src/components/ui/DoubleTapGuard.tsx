import type { MouseEvent, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { recordTap, useDoubleTapStore } from '../../stores/double-tap';

/** How far the second tap of a double tap can be from the first. */
const MAX_TAP_DISTANCE = 32;

// A browser would move the focus out of a dialog's field, and select text.
const WEB_PROPS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

function observeTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  recordTap({ x: pageX, y: pageY });
  return false;
}

function BlockedArea(): ReactNode {
  const point = useDoubleTapStore((state) => state.blockedPoint);
  if (!point) return null;
  return (
    <View
      testID="blocked-area"
      style={[styles.blockedArea, { left: point.x, top: point.y }]}
      onStartShouldSetResponder={() => true}
      {...WEB_PROPS}
    />
  );
}

/** Fills a window. After `blockSecondTap`, it covers the point that was just tapped. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={observeTap}>
      {children}
      <BlockedArea />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  blockedArea: {
    position: 'absolute',
    width: 2 * MAX_TAP_DISTANCE,
    height: 2 * MAX_TAP_DISTANCE,
    margin: -MAX_TAP_DISTANCE,
  },
});
