import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListedConversations } from '../../hooks/useListedConversations';
import { useConversations } from '../../services/chat/conversations';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { spacing } from '../../theme/metrics';
import { getConversationSubtitle, getConversationTitle } from '../../utils/chat-text';
import { QueryPlaceholder } from '../layout/QueryContent';
import { ScreenHeader } from '../layout/ScreenHeader';
import { useScreenStyles } from '../layout/useScreenStyles';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { Column, Row } from '../ui/Stack';
import { VirtualList } from '../ui/VirtualList';
import { ConversationAvatar } from './ChatAvatars';
import { ConversationAction } from './ConversationAction';
import { ConversationCard } from './ConversationCard';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { KeyboardSafeFrame } from './KeyboardSafeFrame';
import { NewMessageButton } from './NewMessageButton';
import { Thread } from './Thread';

/** The list beside a thread, for wide screens. Without `conversationId` it shows the channel. */
export function ChatSplitView({ conversationId }: { conversationId?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const screenStyles = useScreenStyles();
  const isFocused = useIsFocused();
  const building = useBuilding();
  const query = useConversations(building.id);
  const conversations = useListedConversations(conversationId);
  const selected = conversations?.find(({ id, type }) =>
    conversationId ? id === conversationId : type === 'building',
  );

  return (
    <KeyboardSafeFrame>
      <Column fills style={[screenStyles.content, styles.content]}>
        <ScreenHeader
          title={t('chat.title')}
          subtitle={building.name}
          offlineMessage={t('chat.offline')}
          actions={<NewMessageButton />}
        />
        {conversations ? (
          <Row gap="lg" align="stretch" fills>
            <View role="region" aria-label={t('chat.conversations')} style={styles.list}>
              <VirtualList
                data={conversations}
                keyExtractor={(conversation) => conversation.id}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                  <View style={styles.cell}>
                    <ConversationCard conversation={item} isSelected={item.id === selected?.id} />
                  </View>
                )}
              />
            </View>
            <Card style={styles.thread}>
              {selected ? (
                <>
                  <View style={styles.threadHeader}>
                    <ItemSummary
                      leading={<ConversationAvatar conversation={selected} />}
                      title={getConversationTitle(selected, building.name)}
                      detail={getConversationSubtitle(selected)}
                      trailing={<ConversationAction conversation={selected} />}
                    />
                  </View>
                  {/* A hidden list cannot follow new messages, so it starts afresh on return. */}
                  {isFocused && <Thread key={selected.id} conversation={selected} />}
                </>
              ) : (
                <ConversationPlaceholder />
              )}
            </Card>
          </Row>
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Column>
    </KeyboardSafeFrame>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  content: { paddingBottom: spacing.xxl },
  list: { width: '38%', maxWidth: 360 },
  cell: { paddingBottom: spacing.md },
  thread: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  threadHeader: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
