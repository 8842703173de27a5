import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Ports, Unsubscribe } from '../ports';
import { createErrorReporter } from './sentry';
import { createSocketTransport } from './socket-io';

function watchNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  // Not `isInternetReachable`: the server can be on an intranet.
  const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
  void getNetworkStateAsync().then(reportState);
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}

export function createCommonPorts(
  apiUrl: string,
): Pick<Ports, 'apiUrl' | 'socketTransport' | 'watchNetwork' | 'reportError'> {
  return {
    apiUrl,
    socketTransport: createSocketTransport(apiUrl),
    watchNetwork,
    reportError: createErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
