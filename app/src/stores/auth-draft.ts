import { create } from 'zustand';

export type CodeScreenName = 'CodeSignIn' | 'ResetPassword' | 'RequestDeletion';

interface AuthDraft {
  email: string;
  /** The screen for which a code has been mailed to `email`. */
  codeSentFor: CodeScreenName | null;
}

/** Carries the typed address between the signed-out screens, and keeps it out of the URL. */
export const useAuthDraftStore = create<AuthDraft>(() => ({ email: '', codeSentFor: null }));

export function clearAuthDraft(): void {
  useAuthDraftStore.setState(useAuthDraftStore.getInitialState());
}
