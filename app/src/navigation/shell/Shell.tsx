import {
  findFocusedRoute,
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SidebarScreensContext } from '../../components/layout/ScreenHeader';
import { TAB_NAMES, type ScreenName } from '../../services/navigation';
import { defineStyles } from '../../theme/define-styles';
import { useLayout } from '../../theme/useLayout';
import { listRouteAncestry, routes } from '../route-table';
import { sidebarScreenNames } from './menu';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const NO_SCREENS: string[] = [];

function getFocusedScreenName(state: NavigationState): ScreenName {
  const route = findFocusedRoute(state);
  // The tab navigator has no state of its own until its first change.
  const name = route?.name === 'Tabs' ? getFocusedRouteNameFromRoute(route) : route?.name;
  return (name ?? 'Home') as ScreenName;
}

/** Puts the tab bar, rail or sidebar around the screens of a building. */
export function Shell({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { navigation, isCompact } = useLayout();
  const screenName = getFocusedScreenName(state);
  const ancestry = useMemo(() => listRouteAncestry(screenName), [screenName]);
  const hasMenu = ancestry.some((name) => TAB_NAMES.includes(name));

  return (
    <View
      style={[
        styles.shell,
        !isCompact && styles.wideShell,
        { paddingLeft: left, paddingRight: right },
      ]}
    >
      {hasMenu && !isCompact && <Sidebar ancestry={ancestry} isRail={navigation === 'rail'} />}
      <View role="main" style={styles.shell}>
        <SidebarScreensContext value={isCompact ? NO_SCREENS : sidebarScreenNames}>
          {children}
        </SidebarScreensContext>
      </View>
      {hasMenu && isCompact && !routes[screenName].hidesTabBar && <TabBar ancestry={ancestry} />}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  shell: { flex: 1, backgroundColor: colors.page },
  wideShell: { flexDirection: 'row' },
}));
