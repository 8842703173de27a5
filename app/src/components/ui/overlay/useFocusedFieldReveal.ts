import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { spacing } from '../../../theme/metrics';

interface FocusedFieldReveal {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** For the scroll view's `onLayout`. */
  revealFocusedField(event: LayoutChangeEvent): void;
}

/** When the keyboard shrinks a scroll view, only iOS leaves its focused field out of view. */
export function useFocusedFieldReveal(): FocusedFieldReveal {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + spacing.xxl - layout.height;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return { scrollViewRef, contentRef, revealFocusedField };
}
