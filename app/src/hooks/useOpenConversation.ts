import type { Conversation } from '@lintel/core/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { markConversationRead } from '../services/chat/conversations';
import { joinConversation } from '../services/chat/threads';
import { useSocketStore } from '../services/client/socket';
import { reportUnexpectedError } from '../utils/errors';

function useIsScreenVisible(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}

/** Joins the conversation on every connection, and marks it as read up to `shownSequence`. */
export function useOpenConversation(
  { id: conversationId, buildingId, readSequence }: Conversation,
  shownSequence: number,
): void {
  const isConnected = useSocketStore((state) => state.isConnected);
  const hasUnreadOnScreen = useIsScreenVisible() && shownSequence > readSequence;

  useEffect(() => {
    if (isConnected) joinConversation(conversationId).catch(reportUnexpectedError);
  }, [conversationId, isConnected]);

  useEffect(() => {
    if (!hasUnreadOnScreen) return;
    markConversationRead({ buildingId, conversationId }, shownSequence).catch(
      reportUnexpectedError,
    );
  }, [buildingId, conversationId, hasUnreadOnScreen, shownSequence]);
}
