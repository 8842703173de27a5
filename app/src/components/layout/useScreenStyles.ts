import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/metrics';
import { useWindowLayout } from '../../theme/useLayout';

interface ScreenStyles {
  container: ViewStyle;
  /** Centers the content by padding, so that the scroll bar stays at the window's edge. */
  content: ViewStyle;
}

export function useScreenStyles(isNarrow = false): ScreenStyles {
  const insets = useSafeAreaInsets();
  const { isCompact, screenWidth, contentWidth } = useWindowLayout();
  const gutter = (screenWidth - contentWidth) / 2;
  // A narrow screen keeps the left edge of the others, so that the title does not move.
  const unusedWidth = isNarrow ? Math.max(0, contentWidth - sizes.narrowContent) : 0;
  return {
    container: { flex: 1, paddingTop: insets.top },
    content: {
      paddingTop: isCompact ? spacing.xl : spacing.xxl,
      paddingLeft: gutter,
      paddingRight: gutter + unusedWidth,
      paddingBottom: insets.bottom + 2 * spacing.xl,
    },
  };
}
