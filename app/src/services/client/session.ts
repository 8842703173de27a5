import type { AuthResult, User } from '@lintel/core/contract/accounts';
import { t } from 'i18next';
import { getPorts, type Unsubscribe } from '../../ports';
import { clearAuthDraft } from '../../stores/auth-draft';
import { clearDeletionOutcome, isSignOutExpected } from '../../stores/deletion';
import { readStoredState } from '../../stores/persistence';
import { getCurrentUserId, useSessionStore, type SessionState } from '../../stores/session';
import { dismissToast, showToast } from '../../stores/toast';
import { reportUnexpectedError } from '../../utils/errors';
import { sendRequest } from './http';
import { attachUserData, deleteUserData } from './user-data';

const SESSION_KEY = 'lintel:session';

let detachUserData: Unsubscribe | undefined;

/** Drops the user and their data from memory; what is stored stays. */
export function unloadSession(): void {
  useSessionStore.setState({ user: null });
  detachUserData?.();
  detachUserData = undefined;
  dismissToast();
  clearAuthDraft();
}

/** Loads a new user's data first, so that no screen renders without it. */
async function applySessionState(state: SessionState): Promise<void> {
  if (state.user?.id !== getCurrentUserId()) {
    unloadSession();
    if (state.user) detachUserData = await attachUserData(state.user.id);
  }
  useSessionStore.setState(state);
}

export async function updateSessionState(changes: Partial<SessionState>): Promise<void> {
  const state = { ...useSessionStore.getState(), ...changes };
  await applySessionState(state);
  await getPorts().storage.setItem(SESSION_KEY, JSON.stringify(state));
}

export function saveUser(user: User): Promise<void> {
  return updateSessionState({ user });
}

export async function saveSession({
  accessToken,
  refreshToken,
  ...state
}: AuthResult): Promise<void> {
  clearDeletionOutcome();
  await getPorts().tokenStore.save({ accessToken, refreshToken });
  await updateSessionState({ ...state, hasPendingSignOut: false });
}

/** Tells the server of a sign-out. If it cannot be reached, this runs again on reconnection. */
export async function sendPendingSignOut(): Promise<void> {
  if (!useSessionStore.getState().hasPendingSignOut) return;
  const { tokenStore } = getPorts();
  try {
    await sendRequest('signOut', { refreshToken: (await tokenStore.load())?.refreshToken });
  } catch (error) {
    reportUnexpectedError(error);
    return;
  }
  if (getCurrentUserId()) return;
  await tokenStore.clear();
  await updateSessionState({ hasPendingSignOut: false });
}

export async function signOut(): Promise<void> {
  await updateSessionState({ user: null, hasPendingSignOut: true, passwordRemoved: false });
  await deleteUserData();
  await sendPendingSignOut();
}

/** Signs out after the server has ended the session. */
export async function clearSession(): Promise<void> {
  const { tokenStore } = getPorts();
  // Only a response of the server can delete the HttpOnly cookie.
  const hasPendingSignOut = tokenStore.usesRefreshCookie;
  await updateSessionState({ user: null, hasPendingSignOut, passwordRemoved: false });
  await Promise.all([deleteUserData(), tokenStore.clear()]);
  void sendPendingSignOut();
}

/** Like `clearSession`, and tells the user unless their own deletion request is the cause. */
export async function expireSession(): Promise<void> {
  await clearSession();
  if (!isSignOutExpected()) showToast(t('errors.signed_out'), { tone: 'info' });
}

/** Loads the stored session, which lets the app open offline. */
export async function restoreSession(): Promise<void> {
  const { storage, tokenStore } = getPorts();
  const state = await readStoredState(useSessionStore, storage, SESSION_KEY);
  await applySessionState(state);
  if (state.user) return;
  await deleteUserData();
  // The iOS keychain outlives an uninstall.
  if (!state.hasPendingSignOut) await tokenStore.clear();
}

/** Follows sign-ins and sign-outs in other browser tabs. */
export function watchOtherTabs(): Unsubscribe | undefined {
  const { storage, tokenStore } = getPorts();
  return storage.onExternalChange?.(async (key) => {
    if (key !== SESSION_KEY && key !== null) return;
    const { user } = await readStoredState(useSessionStore, storage, SESSION_KEY);
    if (user?.id !== getCurrentUserId()) await tokenStore.clear();
    await restoreSession();
  });
}
