import type { Conversation } from '@lintel/core/contract/chat';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getConversationScope } from '../../services/chat/conversations';
import { isQueued, type ThreadEntry } from '../../services/chat/messages';
import { loadOlderMessages } from '../../services/chat/threads';
import { useUser } from '../../stores/session';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { VirtualList } from '../ui/VirtualList';
import { getPhotoSource } from './MessageBubble';
import { MessageOptionsSheet } from './MessageOptionsSheet';
import { MessageRow } from './MessageRow';
import { ThreadGallery } from './ThreadGallery';

/** Within this share of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // A burst of messages would outrun the animation and leave the threshold.
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  conversation: Conversation;
  entries: ThreadEntry[];
  /** The list scrolls to its end whenever this grows. */
  sentCount: number;
}

function findFirstUnreadId(
  entries: ThreadEntry[],
  { readSequence, unreadCount }: Conversation,
  userId: string,
): string | undefined {
  if (unreadCount === 0) return undefined;
  const index = entries.findIndex(
    (entry) => !isQueued(entry) && entry.sequence > readSequence && entry.senderId !== userId,
  );
  // At index 0, earlier unread messages may not be loaded yet.
  return index > 0 ? entries[index]?.id : undefined;
}

export function MessageList({ conversation, entries, sentCount }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<ThreadEntry>>(null);
  const [conversationAtOpening] = useState(conversation);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [optionsEntryId, setOptionsEntryId] = useState<string>();
  const [photoEntryId, setPhotoEntryId] = useState<string>();
  const loadOlder = useAction(() => loadOlderMessages(getConversationScope(conversation)));

  const [firstEntry] = entries;
  const hasOlder = firstEntry !== undefined && !isQueued(firstEntry) && firstEntry.sequence > 1;
  const firstUnreadId = findFirstUnreadId(entries, conversationAtOpening, user.id);
  const optionsEntry = entries.find(({ id }) => id === optionsEntryId);

  useEffect(() => {
    if (sentCount > 0) listRef.current?.scrollToEnd({ animated: false });
  }, [sentCount]);

  // The keyboard can shrink the list by more than the threshold at once.
  useEffect(() => {
    if (isScrolledBack) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd({ animated: false }),
    );
    return () => subscription.remove();
  }, [isScrolledBack]);

  function trackScrollPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledBack(distanceToEnd > FOLLOW_THRESHOLD * layoutMeasurement.height);
  }

  function openOptions(entryId: string): void {
    Keyboard.dismiss();
    setOptionsEntryId(entryId);
  }

  return (
    <View role="region" aria-label={t('chat.messages')} style={styles.container}>
      <VirtualList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => (getPhotoSource(entry) ? 'photo' : 'text')}
        renderItem={({ item, index }) => (
          <MessageRow
            entry={item}
            previousEntry={entries[index - 1]}
            nextEntry={entries[index + 1]}
            isFirstUnread={item.id === firstUnreadId}
            onOpenOptions={openOptions}
            onOpenPhoto={setPhotoEntryId}
          />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={trackScrollPosition}
        onStartReachedThreshold={1}
        onStartReached={() => hasOlder && isOnline && !loadOlder.isPending && loadOlder.run()}
        ListHeaderComponent={
          hasOlder ? (
            <Button
              isSmall
              variant="plain"
              label={t('chat.loadEarlier')}
              isBusy={loadOlder.isPending}
              onPress={loadOlder.run}
            />
          ) : null
        }
      />
      {isScrolledBack && (
        <View style={styles.latestButton}>
          <IconButton
            icon="arrow-down"
            label={t('chat.goToLatest')}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
      {optionsEntry && (
        <MessageOptionsSheet
          entry={optionsEntry}
          conversationType={conversation.type}
          onClose={() => setOptionsEntryId(undefined)}
        />
      )}
      {photoEntryId && (
        <ThreadGallery
          entries={entries}
          initialEntryId={photoEntryId}
          onClose={() => setPhotoEntryId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
  latestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
