import type { Member } from '@lintel/core/contract/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../services/client/pagination';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import { formatDateInZone } from '../../utils/format-time';
import type { HeaderAction } from '../layout/HeaderActions';
import { ListScreen, type ListColumn } from '../layout/ListScreen';
import { EmptyState, NoSearchResults } from '../ui/EmptyState';
import { subjectIcons } from '../ui/subject-icons';
import type { RowAction } from '../ui/Table';
import { Text } from '../ui/Text';
import { MemberPills } from './MemberSummary';

// A pending member's row also holds a checkbox and a second button.
const PENDING_TABLE_MIN_WIDTH = 860;

interface MemberListProps {
  status: 'active' | 'pending';
  query: PagedQuery<Member>;
  isSearching: boolean;
  mainAction: HeaderAction;
  controls: ReactNode;
  renderCard(member: Member): ReactNode;
  renderNameCell(member: Member): ReactNode;
  renderReviewCell(member: Member): ReactNode;
  onOpen(member: Member): void;
}

/** The list and table layout that active and pending members share. */
export function MemberList({
  status,
  query,
  isSearching,
  renderNameCell,
  renderReviewCell,
  onOpen,
  ...listProps
}: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const { name, timezone } = useBuilding();
  const { contentWidth } = useLayout();
  const isPending = status === 'pending';
  const isTableTooWide = isPending && contentWidth < PENDING_TABLE_MIN_WIDTH;

  const tableColumns: ListColumn<Member>[] = [
    { title: t('accounts.name'), weight: 6, renderCell: renderNameCell },
    {
      title: t(`members.columns.${status}.status`),
      weight: 3,
      renderCell: (member) => <MemberPills member={member} />,
    },
    {
      title: t(`members.columns.${status}.date`),
      weight: 3,
      renderCell: ({ joinedAt }) => (
        <Text color="secondary">
          {formatDateInZone(new Date(joinedAt), timezone, 'dateWithYear')}
        </Text>
      ),
    },
    ...(isPending ? [{ title: '', weight: 4, alignsEnd: true, renderCell: renderReviewCell }] : []),
  ];

  function getRowAction(member: Member): RowAction {
    return {
      label: t('common.editItem', { name: member.displayName }),
      onPress: () => onOpen(member),
    };
  }

  return (
    <ListScreen
      title={t('members.title')}
      subtitle={name}
      parent="Admin"
      query={query}
      items={query.data?.filter((member) => member.status === status)}
      getKey={(member) => member.userId}
      tableColumns={isTableTooWide ? undefined : tableColumns}
      getRowAction={isPending ? undefined : getRowAction}
      removesItemOnPress={isPending}
      emptyState={
        isSearching ? (
          <NoSearchResults />
        ) : (
          <EmptyState
            {...subjectIcons.joinRequests}
            title={t('members.noRequests.title')}
            message={t('members.noRequests.message')}
          />
        )
      }
      {...listProps}
    />
  );
}
