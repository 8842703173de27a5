import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { breakpoints, sizes, spacing } from './metrics';

type NavigationKind = 'tabBar' | 'rail' | 'sidebar';

interface Layout {
  navigation: NavigationKind;
  isCompact: boolean;
  /** The width that remains for a screen beside the navigation and a landscape phone's notch. */
  screenWidth: number;
  /** `screenWidth` without the gutters, up to `sizes.content`. */
  contentWidth: number;
  /** The space between the cards of a list or grid. */
  cardGap: number;
}

const NAVIGATION_WIDTHS: Record<NavigationKind, number> = {
  tabBar: 0,
  rail: sizes.rail,
  sidebar: sizes.sidebar,
};

function getNavigationKind(windowWidth: number): NavigationKind {
  if (windowWidth < breakpoints.rail) return 'tabBar';
  return windowWidth < breakpoints.sidebar ? 'rail' : 'sidebar';
}

/** One equal item per mounted `useLayoutLock`. */
const useLockStore = create<{ layouts: Layout[] }>(() => ({ layouts: [] }));

/** Ignores `useLayoutLock`, so use it for spacing only, never to choose a component. */
export function useWindowLayout(): Layout {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const navigation = getNavigationKind(width);
  const isCompact = navigation === 'tabBar';
  const screenWidth = width - left - right - NAVIGATION_WIDTHS[navigation];
  const gutter = isCompact ? spacing.lg : spacing.xxl;
  return {
    navigation,
    isCompact,
    screenWidth,
    contentWidth: Math.min(screenWidth - 2 * gutter, sizes.content),
    cardGap: isCompact ? spacing.sm : spacing.md,
  };
}

export function useLayout(): Layout {
  const layout = useWindowLayout();
  // Selects nothing until the window changes, so that taking a lock renders no screen again.
  const lockedLayout = useLockStore(({ layouts }) =>
    layouts.find(({ screenWidth }) => screenWidth !== layout.screenWidth),
  );
  return lockedLayout ?? layout;
}

/** Keeps the result of every `useLayout` unchanged while the caller is mounted. */
export function useLayoutLock(): void {
  const [layout] = useState(useLayout());
  useEffect(() => {
    useLockStore.setState(({ layouts }) => ({ layouts: [...layouts, layout] }));
    return () => useLockStore.setState(({ layouts }) => ({ layouts: layouts.slice(1) }));
  }, [layout]);
}
