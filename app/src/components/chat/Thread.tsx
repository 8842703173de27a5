import type { Conversation, Message } from '@lintel/core/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { getConversationScope, setPeerBlocked } from '../../services/chat/conversations';
import { useThreadEntries } from '../../services/chat/messages';
import { useThread } from '../../services/chat/threads';
import { spacing } from '../../theme/metrics';
import { getLastSequence } from '../../utils/messages';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { QueryPlaceholder, StaleDataBanner } from '../layout/QueryContent';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Stack';
import { subjectIcons } from '../ui/subject-icons';
import { Composer } from './Composer';
import { IncomingMessageAnnouncement } from './IncomingMessageAnnouncement';
import { MessageList } from './MessageList';

const NO_MESSAGES: Message[] = [];

/** A conversation's messages above its composer. Give it the conversation's id as its key. */
export function Thread({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { type, sendRestriction, lastMessage } = conversation;
  const scope = getConversationScope(conversation);
  const query = useThread(scope);
  const messages = query.data ?? NO_MESSAGES;
  const entries = useThreadEntries(scope, messages);
  const [sentCount, setSentCount] = useState(0);
  const unblock = useAction(() => setPeerBlocked(conversation, false));
  useOpenConversation(conversation, getLastSequence(messages));

  return (
    <Column gap="none" fills>
      {entries.length > 0 ? (
        <MessageList
          // Starts from the end again when the first page loads above queued messages.
          key={query.data ? 'loaded' : 'loading'}
          conversation={conversation}
          entries={entries}
          sentCount={sentCount}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          {query.data ? (
            <EmptyState
              isPlain
              {...subjectIcons.chat}
              title={t('chat.noMessages.title')}
              message={t(`chat.noMessages.${type}`)}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </ScrollView>
      )}
      <Column gap="sm" style={styles.footer}>
        <TimeZoneNote instants={[new Date(conversation.lastMessageAt)]} />
        <StaleDataBanner query={query} />
        {sendRestriction ? (
          <Banner
            tone="neutral"
            icon="lock-closed-outline"
            text={t(`errors.${sendRestriction}`)}
            action={
              sendRestriction === 'recipient_blocked'
                ? { label: t('chat.block.undo'), onPress: unblock.run }
                : undefined
            }
          />
        ) : (
          <Composer scope={scope} onSent={() => setSentCount(sentCount + 1)} />
        )}
      </Column>
      {isFocused && <IncomingMessageAnnouncement lastMessage={lastMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
