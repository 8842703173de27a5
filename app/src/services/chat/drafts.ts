import type { ConversationScope } from '@lintel/core/contract/chat';
import type { Unsubscribe } from '../../ports';
import { createUserStore } from '../../stores/user-stores';
import { startDraftCleanup } from '../draft-cleanup';
import type { LocalFile } from '../files';

/** What was entered in a conversation's composer and not sent. */
interface Draft {
  text: string;
  photo?: LocalFile;
}

interface DraftState {
  drafts: (Draft & ConversationScope)[];
}

const EMPTY_DRAFT: Draft = { text: '', photo: undefined };

const useDraftStore = createUserStore<DraftState>('chat-drafts', { drafts: [] });

function selectDraft({ drafts }: DraftState, { conversationId }: ConversationScope): Draft {
  return drafts.find((draft) => draft.conversationId === conversationId) ?? EMPTY_DRAFT;
}

export function useDraft(scope: ConversationScope): Draft {
  return useDraftStore((state) => selectDraft(state, scope));
}

export function saveDraft(scope: ConversationScope, changes: Partial<Draft>): void {
  useDraftStore.setState((state) => {
    const draft = { ...scope, ...selectDraft(state, scope), ...changes };
    const others = state.drafts.filter((other) => other.conversationId !== scope.conversationId);
    return { drafts: draft.text || draft.photo ? [...others, draft] : others };
  });
}

/** Empties the draft and returns its content. The caller then owns the photo's file. */
export function takeDraft(scope: ConversationScope): Draft {
  const draft = selectDraft(useDraftStore.getState(), scope);
  saveDraft(scope, EMPTY_DRAFT);
  return draft;
}

export function startDraftService(): Unsubscribe {
  return startDraftCleanup(useDraftStore);
}
