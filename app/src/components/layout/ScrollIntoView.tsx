import { useFlashListContext } from '@shopify/flash-list';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View, type NativeMethods } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme/metrics';

function measureBottomEdge(view: Pick<NativeMethods, 'measureInWindow'>): Promise<number> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, y, _width, height) => resolve(y + height)),
  );
}

/** Scrolls the enclosing `ListScreen` if `children` are laid out below its visible area. */
export function ScrollIntoView({ children }: PropsWithChildren): ReactNode {
  const listContext = useFlashListContext();
  const viewRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  async function revealChildren(): Promise<void> {
    const list = listContext?.getRef();
    const viewport = listContext?.getScrollViewRef()?.getNativeScrollRef();
    if (!list || !viewport || !viewRef.current) return;
    const overflow =
      (await measureBottomEdge(viewRef.current)) - (await measureBottomEdge(viewport));
    if (overflow <= 0) return;
    list.scrollToOffset({
      offset: list.getAbsoluteLastScrollOffset() + overflow + spacing.sm,
      animated: !isMotionReduced,
    });
  }

  return (
    <View ref={viewRef} onLayout={() => void revealChildren()}>
      {children}
    </View>
  );
}
