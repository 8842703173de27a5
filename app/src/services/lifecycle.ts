import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getPorts, type Unsubscribe } from '../ports';
import { useAppearanceStore } from '../stores/appearance';
import { useAuthDraftStore } from '../stores/auth-draft';
import { startClock } from '../stores/clock';
import { useDeferredLinkStore } from '../stores/deferred-link';
import { persistStore } from '../stores/persistence';
import { useSessionStore, type SessionState } from '../stores/session';
import {
  restoreSession,
  sendPendingSignOut,
  unloadSession,
  watchOtherTabs,
} from './client/session';
import { startUserServices } from './user-services';

function watchAppFocus(): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

/** Services restart when this changes: an account with a pending deletion may call almost nothing. */
function getServiceKey({ user }: SessionState): string | null {
  return user && `${user.id}:${user.deletionRequestedAt}`;
}

function watchSession(): Unsubscribe {
  let stopUserServices: Unsubscribe | undefined;
  return useSessionStore.subscribe((state, previousState) => {
    if (getServiceKey(state) === getServiceKey(previousState)) return;
    stopUserServices?.();
    stopUserServices = state.user ? startUserServices(state.user) : undefined;
  });
}

/** Starts what runs for as long as the app does. Call it before `restoreState`. */
export function startServices(): Unsubscribe {
  const subscriptions = [
    startClock(),
    watchAppFocus(),
    watchSession(),
    watchOtherTabs(),
    getPorts().watchNetwork((isOnline) => onlineManager.setOnline(isOnline)),
    onlineManager.subscribe(() => void sendPendingSignOut()),
  ];
  return () => {
    unloadSession();
    for (const unsubscribe of subscriptions) unsubscribe?.();
  };
}

/** A phone's browser can discard the tab while its user reads the mailed code. */
async function restoreSignInProgress(): Promise<void> {
  const { tabStorage } = getPorts();
  if (!tabStorage) return;
  await Promise.all([
    persistStore(useAuthDraftStore, tabStorage, 'lintel:auth-draft'),
    persistStore(useDeferredLinkStore, tabStorage, 'lintel:deferred-link'),
  ]);
}

export async function restoreState(): Promise<void> {
  // First, so that restoring a session clears the draft.
  await restoreSignInProgress();
  await Promise.all([
    persistStore(useAppearanceStore, getPorts().storage, 'lintel:appearance'),
    restoreSession(),
  ]);
  void sendPendingSignOut();
}
