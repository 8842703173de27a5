import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatSplitView } from '../../components/chat/ChatSplitView';
import { ConversationAction } from '../../components/chat/ConversationAction';
import { ConversationPlaceholder } from '../../components/chat/ConversationPlaceholder';
import { KeyboardSafeFrame } from '../../components/chat/KeyboardSafeFrame';
import { Thread } from '../../components/chat/Thread';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useConversations } from '../../services/chat/conversations';
import type { ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { getConversationSubtitle, getConversationTitle } from '../../utils/chat-text';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const building = useBuilding();
  const { conversationId } = route.params;
  const conversation = useConversations(building.id).data?.find(({ id }) => id === conversationId);
  if (!isCompact) return <ChatSplitView conversationId={conversationId} />;

  return (
    <KeyboardSafeFrame>
      <View style={styles.header}>
        <ScreenHeader
          title={conversation ? getConversationTitle(conversation, building.name) : t('chat.title')}
          subtitle={conversation && getConversationSubtitle(conversation)}
          parent="Chat"
          offlineMessage={t('chat.offline')}
          actions={conversation && <ConversationAction conversation={conversation} />}
        />
      </View>
      {conversation ? (
        <Thread key={conversation.id} conversation={conversation} />
      ) : (
        <ConversationPlaceholder />
      )}
    </KeyboardSafeFrame>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
