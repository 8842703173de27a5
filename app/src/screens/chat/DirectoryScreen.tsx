import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../../components/accounts/UserAvatar';
import { ListScreen } from '../../components/layout/ListScreen';
import { Card } from '../../components/ui/Card';
import { EmptyState, NoSearchResults } from '../../components/ui/EmptyState';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { SearchField } from '../../components/ui/SearchField';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Toolbar } from '../../components/ui/Toolbar';
import { useAction } from '../../hooks/useAction';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { openConversation } from '../../services/chat/conversations';
import { useMembers } from '../../services/members';
import { replaceScreen } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { useLayout } from '../../theme/useLayout';

const COLUMN_COUNTS = { tabBar: 1, rail: 2, sidebar: 3 };

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigation } = useLayout();
  const { id: buildingId } = useBuilding();
  const user = useUser();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useMembers({ buildingId, status: 'active', search });
  const open = useAction(async (userId: string) => {
    const conversation = await openConversation({ buildingId, userId });
    replaceScreen('Conversation', { conversationId: conversation.id });
  });

  return (
    <ListScreen
      title={t('chat.directory.title')}
      subtitle={t('chat.directory.subtitle')}
      parent="Chat"
      query={query}
      controls={
        <Toolbar>
          <SearchField
            label={t('chat.directory.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </Toolbar>
      }
      items={query.data?.filter((member) => member.userId !== user.id)}
      getKey={(member) => member.userId}
      cardColumnCount={COLUMN_COUNTS[navigation]}
      renderCard={(member) => (
        <Card onPress={() => !open.isPending && open.run(member.userId)}>
          <ItemSummary
            leading={<UserAvatar user={member} />}
            title={member.displayName}
            detail={t(`members.roles.${member.role}`)}
          />
        </Card>
      )}
      emptyState={
        search ? (
          <NoSearchResults />
        ) : (
          <EmptyState
            {...subjectIcons.members}
            title={t('chat.directory.alone.title')}
            message={t('chat.directory.alone.message')}
          />
        )
      }
    />
  );
}
