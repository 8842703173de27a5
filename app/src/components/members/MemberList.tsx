import type { Member } from '@lintel/core/contract/members';
import { getLocalDate } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../services/client/pagination';
import { useBuilding } from '../../stores/building';
import { formatDate } from '../../utils/format-time';
import { ListScreen } from '../layout/ListScreen';
import { EmptyState, NoSearchResults } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { MemberPills } from './MemberSummary';

interface MemberListProps {
  status: 'active' | 'pending';
  query: PagedQuery<Member>;
  isSearching: boolean;
  controls: ReactNode;
  renderCard(member: Member): ReactNode;
  renderNameCell(member: Member): ReactNode;
  renderActionCell(member: Member): ReactNode;
}

/** The list and table layout that active and pending members share. */
export function MemberList({
  status,
  query,
  isSearching,
  renderNameCell,
  renderActionCell,
  ...listProps
}: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const { name, timezone } = useBuilding();
  return (
    <ListScreen
      title={t('members.title')}
      subtitle={name}
      parent="Admin"
      query={query}
      items={query.data?.filter((member) => member.status === status)}
      getKey={(member) => member.userId}
      tableColumns={[
        { title: t('accounts.name'), weight: 6, renderCell: renderNameCell },
        {
          title: t(`members.columns.${status}.status`),
          weight: 3,
          renderCell: (member) => <MemberPills member={member} />,
        },
        {
          title: t(`members.columns.${status}.date`),
          weight: 2,
          renderCell: ({ joinedAt }) => (
            <Text color="secondary">
              {formatDate(getLocalDate(new Date(joinedAt), timezone), 'dateWithYear')}
            </Text>
          ),
        },
        { title: '', weight: 4, alignsEnd: true, renderCell: renderActionCell },
      ]}
      emptyState={
        isSearching ? (
          <NoSearchResults />
        ) : (
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('members.noRequests.title')}
            message={t('members.noRequests.message')}
          />
        )
      }
      {...listProps}
    />
  );
}
