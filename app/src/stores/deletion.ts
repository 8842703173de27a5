import type { DeletionRequest } from '@lintel/core/contract/deletion';
import { create } from 'zustand';

export interface DeletionOutcome {
  kind: 'requested' | 'erasing';
  request: DeletionRequest;
}

interface DeletionState {
  /** The server ends the session during the call, and the socket can report that first. */
  isSending: boolean;
  outcome: DeletionOutcome | null;
}

/** Outlives the session, and is therefore kept in memory only. */
export const useDeletionStore = create<DeletionState>(() => ({ isSending: false, outcome: null }));

export function isSignOutExpected(): boolean {
  const { isSending, outcome } = useDeletionStore.getState();
  return isSending || outcome !== null;
}

export function clearDeletionOutcome(): void {
  useDeletionStore.setState({ outcome: null });
}
