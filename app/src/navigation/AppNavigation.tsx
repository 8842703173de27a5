import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { navigationRef, TAB_NAMES } from '../services/navigation';
import { blockSecondTap } from '../stores/double-tap';
import { useLocationStore } from '../stores/location';
import { useTheme } from '../theme/ThemeProvider';
import { joinDetails } from '../utils/text';
import { loadDeferredScreens } from './defer-screen';
import {
  createLinkingOptions,
  openDeferredLink,
  openRequestedPath,
  recordCurrentPath,
} from './linking';
import type { RouteAccess } from './route';
import { routeNames, routes } from './route-table';
import { ScreenFrame, STACK_PRESENTATION } from './ScreenFrame';
import { Shell } from './shell/Shell';
import { TabNavigator } from './TabNavigator';
import { useRouteAccess } from './useRouteAccess';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, presentation: STACK_PRESENTATION } as const;

function renderStackScreens(level: RouteAccess): ReactNode[] {
  return routeNames
    .filter((name) => routes[name].access === level && !TAB_NAMES.includes(name))
    .map((name) => <Stack.Screen key={name} name={name} component={routes[name].component} />);
}

export function AppNavigation(): ReactNode {
  const { colors, scheme } = useTheme();
  const { levels, resetKey } = useRouteAccess();
  const [linking] = useState(createLinkingOptions);
  const [isReady, setIsReady] = useState(false);
  const requestedPath = useLocationStore((state) => state.requestedPath);
  const routeKeyRef = useRef<string>(undefined);

  useEffect(() => void loadDeferredScreens(), []);
  useEffect(() => openDeferredLink(levels), [levels]);
  useEffect(() => {
    // A notification that launches the app requests its path before the navigator has mounted.
    if (isReady && requestedPath !== null) openRequestedPath(requestedPath, levels);
  }, [isReady, requestedPath, levels]);

  function recordRoute(): void {
    recordCurrentPath();
    const routeKey = navigationRef.getCurrentRoute()?.key;
    if (routeKey !== routeKeyRef.current) blockSecondTap();
    routeKeyRef.current = routeKey;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={() => {
        recordRoute();
        setIsReady(true);
      }}
      onStateChange={recordRoute}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
      documentTitle={{ formatter: (options) => joinDetails(options?.title, t('common.appName')) }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        layout={({ state, children }) => <Shell state={state}>{children}</Shell>}
      >
        <Stack.Group navigationKey={resetKey}>
          {levels.includes('member') && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {levels.filter((level) => level !== 'public').flatMap(renderStackScreens)}
        </Stack.Group>
        {/* Outside the group, so that they stay open across a sign-in or sign-out. */}
        {renderStackScreens('public')}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
