import type { Member } from '@lintel/core/contract/members';
import { MAX_PAGE_SIZE } from '@lintel/core/contract/schemas';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InviteLinkSheet } from '../../components/buildings/InviteLinkSheet';
import { MemberList } from '../../components/members/MemberList';
import { MemberSheet } from '../../components/members/MemberSheet';
import { MemberPills, MemberSummary } from '../../components/members/MemberSummary';
import { ReviewButtons } from '../../components/members/ReviewButtons';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Chevron } from '../../components/ui/Icon';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column, Row } from '../../components/ui/Stack';
import { Toolbar } from '../../components/ui/Toolbar';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useJoinRequestReview } from '../../hooks/useJoinRequestReview';
import { useRowFocus } from '../../hooks/useRowFocus';
import { useMemberCounts, useMembers } from '../../services/members';
import type { ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { radii } from '../../theme/metrics';
import { joinDetails } from '../../utils/text';
import { toggleItem } from '../../utils/toggle-item';

const STATUSES = ['active', 'pending'] as const;

export function MembersScreen({ route, navigation }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const status = route.params?.status === 'pending' ? 'pending' : 'active';
  const isPending = status === 'pending';
  const [search, setSearch] = useState('');
  const [openMember, setOpenMember] = useState<Member | null>(null);
  const counts = useMemberCounts(building).data;
  const appliedSearch = useDebouncedValue(search.trim());
  const query = useMembers({
    buildingId: building.id,
    status,
    search: appliedSearch,
    // "Select all" covers the loaded requests, so load as many as one review accepts.
    limit: isPending ? MAX_PAGE_SIZE : undefined,
  });
  const members = query.data ?? [];
  const { getRowRef, fallbackRef, focusRemainingRow } = useRowFocus(
    members.map(({ userId }) => userId),
  );
  const review = useJoinRequestReview(building.id, members, focusRemainingRow);
  const { selectedIds, idsToReject } = review;

  function renderReviewButtons(name: string, userIds: string[], approveRef?: Ref<View>): ReactNode {
    return (
      <ReviewButtons
        name={name}
        approveRef={approveRef}
        onApprove={() => review.approveUsers(userIds)}
        onReject={() => review.setIdsToReject(userIds)}
      />
    );
  }

  function renderCheckbox({ userId, displayName }: Member): ReactNode {
    return (
      <Checkbox
        hidesLabel
        label={t('members.select', { name: displayName })}
        isChecked={selectedIds.includes(userId)}
        onChange={() => review.setSelectedIds(toggleItem(selectedIds, userId))}
      />
    );
  }

  function renderCard(member: Member): ReactNode {
    if (!isPending) {
      return (
        <Card onPress={() => setOpenMember(member)}>
          <MemberSummary
            member={member}
            trailing={member.role === 'manager' ? <MemberPills member={member} /> : <Chevron />}
          />
        </Card>
      );
    }
    return (
      <Card>
        <MemberSummary member={member} trailing={renderCheckbox(member)} />
        <Row justify="space-between" gap="sm" wraps>
          <MemberPills member={member} />
          {renderReviewButtons(member.displayName, [member.userId], getRowRef(member.userId))}
        </Row>
      </Card>
    );
  }

  const controls = (
    <>
      <Toolbar>
        <View ref={fallbackRef} tabIndex={-1} style={{ flexGrow: 1, borderRadius: radii.control }}>
          <SegmentedControl
            label={t('members.statusFilter')}
            options={STATUSES.map((value) => ({
              value,
              label: joinDetails(t(`members.statuses.${value}`), counts?.[value].toLocaleString()),
            }))}
            value={status}
            onChange={(nextStatus) => navigation.setParams({ status: nextStatus })}
          />
        </View>
        <SearchField label={t('members.search')} value={search} onChange={setSearch} />
      </Toolbar>
      {isPending && members.length > 0 && (
        <Row justify="space-between" wraps>
          <Checkbox
            label={
              selectedIds.length > 0
                ? t('members.selectedCount', { count: selectedIds.length })
                : t('members.selectAll')
            }
            isChecked={selectedIds.length === members.length}
            onChange={(isChecked) =>
              review.setSelectedIds(isChecked ? members.map(({ userId }) => userId) : [])
            }
          />
          {selectedIds.length > 0 &&
            renderReviewButtons(
              t('members.selectedCount', { count: selectedIds.length }),
              selectedIds,
            )}
        </Row>
      )}
    </>
  );

  return (
    <>
      <MemberList
        status={status}
        query={query}
        isSearching={appliedSearch !== ''}
        mainAction={{
          label: t('buildings.invite.label'),
          icon: 'person-add-outline',
          onPress: () => navigation.setParams({ sheet: 'invite' }),
        }}
        controls={controls}
        renderCard={renderCard}
        renderNameCell={(member) => (
          <Row gap="xs">
            {isPending && renderCheckbox(member)}
            <Column fills>
              <MemberSummary member={member} />
            </Column>
          </Row>
        )}
        renderReviewCell={(member) =>
          renderReviewButtons(member.displayName, [member.userId], getRowRef(member.userId))
        }
        onOpen={setOpenMember}
      />
      {route.params?.sheet === 'invite' && (
        <InviteLinkSheet onClose={() => navigation.setParams({ sheet: undefined })} />
      )}
      {openMember && <MemberSheet member={openMember} onClose={() => setOpenMember(null)} />}
      {idsToReject.length > 0 && (
        <ConfirmSheet
          title={t('members.reject.title', review.describeUsers(idsToReject))}
          message={t('members.reject.message')}
          confirmLabel={t('members.reject.label')}
          isBusy={review.isPending}
          onConfirm={review.confirmRejection}
          onClose={() => review.setIdsToReject([])}
        />
      )}
    </>
  );
}
