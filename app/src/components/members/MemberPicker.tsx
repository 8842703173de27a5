import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembers } from '../../services/members';
import { UserAvatar } from '../accounts/UserAvatar';
import { QueryContent } from '../layout/QueryContent';
import { Icon } from '../ui/Icon';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { SearchField } from '../ui/SearchField';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_SUGGESTION_COUNT = 5;

export interface PickedMember {
  userId: string;
  displayName: string;
  photoUrl: string | null;
}

interface MemberPickerProps {
  buildingId: string;
  searchLabel: string;
  selectedUserId?: string;
  excludedUserId?: string;
  onPick(member: PickedMember): void;
}

export function MemberPicker({
  buildingId,
  searchLabel,
  selectedUserId,
  excludedUserId,
  onPick,
}: MemberPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useMembers({ buildingId, status: 'active', search, limit: MAX_SUGGESTION_COUNT });
  const members = query.data?.filter(({ userId }) => userId !== excludedUserId) ?? [];

  return (
    <Column gap="sm">
      <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      <QueryContent query={query}>
        {() =>
          members.length === 0 ? (
            <Text color="secondary" isCentered>
              {t('members.picker.noMatches')}
            </Text>
          ) : (
            <RowGroup>
              {members.map((member) => (
                <GroupRow
                  key={member.userId}
                  leading={<UserAvatar user={member} />}
                  title={member.displayName || t('members.unnamed')}
                  detail={member.email}
                  trailing={
                    member.userId === selectedUserId ? (
                      <Icon name="checkmark" color="accent" />
                    ) : undefined
                  }
                  onPress={() => onPick(member)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Text variant="detail" isCentered>
          {t('members.picker.searchForMore')}
        </Text>
      )}
    </Column>
  );
}
