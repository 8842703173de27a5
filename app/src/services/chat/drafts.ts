import type { ConversationScope } from '@lintel/core/contract/chat';
import type { Unsubscribe } from '../../ports';
import { createUserStore } from '../../stores/user-stores';
import { startDraftCleanup } from '../draft-cleanup';
import type { LocalFile } from '../files';

/** What was entered in a conversation's composer and not sent. */
interface ChatDraft {
  text: string;
  photo?: LocalFile;
}

interface DraftState {
  drafts: (ChatDraft & ConversationScope)[];
}

const EMPTY_DRAFT: ChatDraft = { text: '', photo: undefined };

const useDraftStore = createUserStore<DraftState>('chat-drafts', { drafts: [] });

function selectDraft({ drafts }: DraftState, { conversationId }: ConversationScope): ChatDraft {
  return drafts.find((draft) => draft.conversationId === conversationId) ?? EMPTY_DRAFT;
}

export function useChatDraft(scope: ConversationScope): ChatDraft {
  return useDraftStore((state) => selectDraft(state, scope));
}

export function saveChatDraft(scope: ConversationScope, changes: Partial<ChatDraft>): void {
  useDraftStore.setState((state) => {
    const draft = { ...scope, ...selectDraft(state, scope), ...changes };
    const others = state.drafts.filter((other) => other.conversationId !== scope.conversationId);
    return { drafts: draft.text || draft.photo ? [...others, draft] : others };
  });
}

/** Empties the draft and returns its content. The caller then owns the photo's file. */
export function takeChatDraft(scope: ConversationScope): ChatDraft {
  const draft = selectDraft(useDraftStore.getState(), scope);
  saveChatDraft(scope, EMPTY_DRAFT);
  return draft;
}

export function startChatDraftService(): Unsubscribe {
  return startDraftCleanup(useDraftStore);
}
