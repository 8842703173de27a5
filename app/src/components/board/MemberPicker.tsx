import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembers } from '../../services/members';
import { useBuilding } from '../../stores/building';
import { UserAvatar } from '../accounts/UserAvatar';
import { QueryContent } from '../layout/QueryContent';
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

export function MemberPicker({ onPick }: { onPick(member: PickedMember): void }): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useMembers({ buildingId, status: 'active', search, limit: MAX_SUGGESTION_COUNT });

  return (
    <Column gap="sm">
      <SearchField label={t('board.book.search')} value={searchText} onChange={setSearchText} />
      <QueryContent query={query}>
        {(members) =>
          members.length === 0 ? (
            <Text color="secondary" isCentered>
              {t('board.book.noMembers')}
            </Text>
          ) : (
            <RowGroup>
              {members.map((member) => (
                <GroupRow
                  key={member.userId}
                  leading={<UserAvatar user={member} />}
                  title={member.displayName}
                  detail={member.email}
                  onPress={() => onPick(member)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </Column>
  );
}
