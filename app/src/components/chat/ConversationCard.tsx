import type { Conversation } from '@lintel/core/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { getConversationScope } from '../../services/chat/conversations';
import { useChatDraft } from '../../services/chat/drafts';
import { useQueuedMessages } from '../../services/chat/messages';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import type { ColorName } from '../../theme/colors';
import { formatLastMessageTime, formatPreview, getConversationTitle } from '../../utils/chat-text';
import { joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ConversationAvatar } from './ChatAvatars';

interface ConversationCardProps {
  conversation: Conversation;
  isSelected?: boolean;
}

/** What is still on this device comes before the server's last message. */
function usePreview({ conversation, isSelected }: ConversationCardProps): {
  text: string;
  color?: ColorName;
} {
  const { t } = useTranslation();
  const user = useUser();
  const draft = useChatDraft(getConversationScope(conversation));
  const queuedMessages = useQueuedMessages(conversation.buildingId).filter(
    (message) => message.conversationId === conversation.id,
  );

  if (queuedMessages.some(({ outboxItem }) => outboxItem.refusal)) {
    return { text: t('outbox.notSent'), color: 'danger' };
  }
  if (!isSelected && queuedMessages.length > 0) return { text: t('outbox.sending') };
  if (!isSelected && draft.text) return { text: t('chat.draftPreview', { content: draft.text }) };
  return {
    text: formatPreview(conversation, user.id),
    color: conversation.unreadCount > 0 ? 'text' : undefined,
  };
}

export function ConversationCard({ conversation, isSelected }: ConversationCardProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const preview = usePreview({ conversation, isSelected });
  const { id, lastMessage, unreadCount } = conversation;
  const title = getConversationTitle(conversation, building.name);
  const time =
    lastMessage && formatLastMessageTime(new Date(lastMessage.sentAt), now, building.timezone);
  const unreadLabel = unreadCount > 0 && t('chat.unreadCount', { count: unreadCount });

  return (
    <Card
      accessibilityLabel={joinDetails(title, unreadLabel, preview.text, time)}
      isHighlighted={isSelected}
      onPress={() => navigateTo('Conversation', { conversationId: id })}
    >
      <Row>
        <ConversationAvatar conversation={conversation} />
        <Column gap="xxs" fills>
          <Row gap="sm" justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" style={styles.time}>
              {time}
            </Text>
          </Row>
          <Row gap="sm" justify="space-between">
            <Text variant="detail" color={preview.color} numberOfLines={1}>
              {preview.text}
            </Text>
            <Badge count={unreadCount} isSolid />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
