import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { TAB_NAMES } from '../services/navigation';
import { useAreDeferredScreensLoaded } from './defer-screen';
import { routeNames, routes } from './route-table';
import { ScreenFrame } from './ScreenFrame';
import { TabLayout } from './TabLayout';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const PRELOAD_INTERVAL_MS = 300;

/**
 * Mounts the tab on focus or after `delayMs`, in a render that input can interrupt. A browser
 * compiles a screen's code on its first render, which would delay the first switch.
 */
function PreloadedTab({ delayMs, children }: PropsWithChildren<{ delayMs: number }>): ReactNode {
  const isFocused = useIsFocused();
  const areScreensLoaded = useAreDeferredScreensLoaded();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isMounted || !areScreensLoaded) return undefined;
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), delayMs);
    return () => clearTimeout(timer);
  }, [isMounted, areScreensLoaded, delayMs]);

  // An error in a hidden tab must not replace the screen that shows.
  return isMounted && <ErrorBoundary isInsideMain>{children}</ErrorBoundary>;
}

/** `Shell` draws the tab bar, so that it stays in place on the screens above the tabs. */
export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={() => null}
      backBehavior="history"
      screenOptions={SCREEN_OPTIONS}
      layout={(props) => <TabLayout {...props} />}
      screenLayout={({ route, children }) => (
        <ScreenFrame>
          <PreloadedTab delayMs={TAB_NAMES.indexOf(route.name) * PRELOAD_INTERVAL_MS}>
            {children}
          </PreloadedTab>
        </ScreenFrame>
      )}
    >
      {routeNames
        .filter((name) => TAB_NAMES.includes(name))
        .map((name) => (
          <Tabs.Screen key={name} name={name} component={routes[name].component} />
        ))}
    </Tabs.Navigator>
  );
}
