import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { navigationRef, TAB_NAMES } from '../services/navigation';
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
import { Shell } from './shell/Shell';
import { useRouteAccess } from './useRouteAccess';

// Off by default in a browser, where inactive tabs would then stay in the focus order.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

/** `Shell` draws the tab bar, so that it stays in place on the screens above the tabs. */
function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator tabBar={() => null} screenOptions={SCREEN_OPTIONS} backBehavior="history">
      {routeNames
        .filter((name) => TAB_NAMES.includes(name))
        .map((name) => (
          <Tabs.Screen key={name} name={name} component={routes[name].component} />
        ))}
    </Tabs.Navigator>
  );
}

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

  useEffect(() => void loadDeferredScreens(), []);
  useEffect(() => openDeferredLink(levels), [levels]);
  useEffect(() => {
    // A notification that launches the app requests its path before the navigator has mounted.
    if (isReady && requestedPath !== null) openRequestedPath(requestedPath, levels);
  }, [isReady, requestedPath, levels]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={() => {
        recordCurrentPath();
        setIsReady(true);
      }}
      onStateChange={recordCurrentPath}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
      documentTitle={{ formatter: (options) => joinDetails(options?.title, t('common.appName')) }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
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
