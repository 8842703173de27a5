import type { Succession, Successor } from '@lintel/core/contract/deletion';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembers } from '../../services/members';
import { getCurrentUserId } from '../../stores/session';
import { UserAvatar } from '../accounts/UserAvatar';
import { QueryContent } from '../layout/QueryContent';
import { NoSearchResults } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MAX_LISTED_MEMBERS = 7;

interface SuccessorSheetProps {
  succession: Succession;
  onSelect(successor: Successor): void;
  onClose(): void;
}

export function SuccessorSheet({
  succession: { buildingId, buildingName, successor },
  onSelect,
  onClose,
}: SuccessorSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const members = useMembers({ buildingId, search, status: 'active', limit: MAX_LISTED_MEMBERS });
  const candidates = members.data?.filter(({ userId }) => userId !== getCurrentUserId()) ?? [];

  return (
    <Sheet
      title={t('deletion.successor.choose')}
      subtitle={t('deletion.successor.reason', { name: buildingName })}
      onClose={onClose}
    >
      <SearchField
        label={t('deletion.successor.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryContent query={members}>
        {() =>
          candidates.length === 0 ? (
            <NoSearchResults />
          ) : (
            <RowGroup>
              {candidates.map((member) => (
                <GroupRow
                  key={member.userId}
                  leading={<UserAvatar user={member} />}
                  title={member.displayName || t('members.unnamed')}
                  detail={member.email}
                  trailing={
                    member.userId === successor?.userId && <Icon name="checkmark" color="accent" />
                  }
                  onPress={() => onSelect(member)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {members.hasNextPage && (
        <Text variant="detail" isCentered>
          {t('deletion.successor.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
