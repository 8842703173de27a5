import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { QueryPlaceholder } from '../components/layout/QueryContent';
import { Screen } from '../components/layout/Screen';
import { useIsOnline } from '../hooks/useIsOnline';
import { ConnectionError, reportUnexpectedError } from '../utils/errors';
import type { DeferredScreens } from './deferred-screens';

interface DeferredScreenState {
  screens?: DeferredScreens;
  error?: unknown;
}

// `React.lazy` would keep a failed download as its result until the page is reloaded.
const useDeferredScreenStore = create<DeferredScreenState>(() => ({}));

export async function loadDeferredScreens(): Promise<void> {
  useDeferredScreenStore.setState({ error: undefined });
  try {
    const { deferredScreens } = await import('./deferred-screens');
    useDeferredScreenStore.setState({ screens: deferredScreens });
  } catch (cause) {
    const isDownloadError = cause instanceof Error && cause.name === 'AsyncRequireError';
    const error = isDownloadError ? new ConnectionError(cause.message) : cause;
    reportUnexpectedError(error);
    useDeferredScreenStore.setState({ error });
  }
}

export function useAreDeferredScreensLoaded(): boolean {
  return useDeferredScreenStore((state) => state.screens !== undefined);
}

function LoadingScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const error = useDeferredScreenStore((state) => state.error);

  useEffect(() => {
    if (isOnline) void loadDeferredScreens();
  }, [isOnline]);

  return (
    <Screen title={t('common.loading')}>
      <QueryPlaceholder
        query={{
          data: undefined,
          error,
          isPaused: false,
          isFetching: !error,
          refetch: loadDeferredScreens,
        }}
      />
    </Screen>
  );
}

/** Returns a route component that shows the screen `name` once its script has loaded. */
export function deferScreen<Name extends keyof DeferredScreens>(name: Name): DeferredScreens[Name] {
  return function DeferredScreen(props?: object): ReactNode {
    const screens = useDeferredScreenStore((state) => state.screens);
    if (!screens) return <LoadingScreen />;
    const LoadedScreen = screens[name] as ComponentType;
    return <LoadedScreen {...props} />;
  };
}
