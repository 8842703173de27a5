import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeZoneNote } from '../../components/buildings/TimeZoneNote';
import { ChatSplitView } from '../../components/chat/ChatSplitView';
import { ConversationCard } from '../../components/chat/ConversationCard';
import { NewMessageButton } from '../../components/chat/NewMessageButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionHeader } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { subjectIcons } from '../../components/ui/subject-icons';
import { useListedConversations } from '../../hooks/useListedConversations';
import { useConversations } from '../../services/chat/conversations';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const building = useBuilding();
  const query = useConversations(building.id);
  const conversations = useListedConversations();
  if (!isCompact) return <ChatSplitView />;

  const emptyState = (
    <EmptyState
      {...subjectIcons.chat}
      title={t('chat.noDirectConversations.title')}
      message={t('chat.noDirectConversations.message')}
      action={{ label: t('chat.directory.open'), onPress: () => navigateTo('Directory') }}
    />
  );

  return (
    <ListScreen
      title={t('chat.title')}
      subtitle={building.name}
      offlineMessage={t('chat.offline')}
      actions={<NewMessageButton />}
      query={query}
      controls={conversations
        ?.filter(({ type }) => type === 'building')
        .map((channel) => (
          <Column key={channel.id} gap="sm">
            <TimeZoneNote instants={[new Date(channel.lastMessageAt)]} />
            <ConversationCard conversation={channel} />
            <SectionHeader title={t('chat.directMessages')} />
          </Column>
        ))}
      items={conversations?.filter(({ type }) => type === 'direct')}
      getKey={(conversation) => conversation.id}
      renderCard={(conversation) => <ConversationCard conversation={conversation} />}
      emptyState={emptyState}
    />
  );
}
