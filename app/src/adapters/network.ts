import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../ports';

const OFFLINE_POLL_INTERVAL_MS = 5000;

/**
 * Also reads the state on resuming and while offline: Android delivers a suspended app's events
 * out of order, so the last one can say "offline" on a working network.
 */
export function watchNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  let isOnline = true;

  function reportState(state: NetworkState): void {
    // Not `isInternetReachable`: the server can be on an intranet.
    isOnline = state.isConnected !== false;
    listener(isOnline);
  }

  function readState(): void {
    void getNetworkStateAsync().then(reportState);
  }

  readState();
  const pollTimer = setInterval(() => {
    if (!isOnline) readState();
  }, OFFLINE_POLL_INTERVAL_MS);
  const subscriptions = [
    addNetworkStateListener(reportState),
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readState();
    }),
  ];
  return () => {
    clearInterval(pollTimer);
    for (const subscription of subscriptions) subscription.remove();
  };
}
