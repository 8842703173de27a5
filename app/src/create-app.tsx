import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { DoubleTapGuard } from './components/ui/DoubleTapGuard';
import { KeyboardProvider } from './components/ui/keyboard';
import { PortalHost } from './components/ui/overlay/Portal';
import { ToastHost } from './components/ui/ToastHost';
import { useAppStartup } from './hooks/useAppStartup';
import { initializeI18n } from './i18n/initialize';
import { AppNavigation } from './navigation/AppNavigation';
import { useRouteAccess } from './navigation/useRouteAccess';
import { installPorts, type Ports } from './ports';
import { queryClient } from './services/client/query-client';
import { ThemeProvider } from './theme/ThemeProvider';

function App(): ReactNode {
  const isReady = useAppStartup();
  const { resetKey } = useRouteAccess();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <DoubleTapGuard>
              <ErrorBoundary>
                <QueryClientProvider client={queryClient}>
                  <PortalHost resetKey={resetKey}>
                    <AppNavigation />
                  </PortalHost>
                </QueryClientProvider>
              </ErrorBoundary>
              <ToastHost />
            </DoubleTapGuard>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function createApp(ports: Ports): ComponentType {
  installPorts(ports);
  initializeI18n();
  void SplashScreen.preventAutoHideAsync();
  return App;
}
