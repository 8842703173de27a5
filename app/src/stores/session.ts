import type { User } from '@lintel/core/contract/accounts';
import { create } from 'zustand';

export interface SessionState {
  user: User | null;
  /** The user has signed out here, but the server has not confirmed the end of the session. */
  hasPendingSignOut: boolean;
  /** The last sign-in dropped an earlier password, and the user has not dismissed that notice. */
  passwordRemoved: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  user: null,
  hasPendingSignOut: false,
  passwordRemoved: false,
}));

export function getCurrentUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

export function useUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useUser was called on a screen that does not require a session');
  return user;
}
