import { hasStarted } from '@lintel/core/rules/booking-rules';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useSubmission } from '../../hooks/useSubmission';
import { createMemberBooking } from '../../services/board';
import { showToast } from '../../stores/toast';
import { describeMemberError } from '../../utils/board-text';
import { formatResourceDetails } from '../../utils/resource-text';
import { UserAvatar } from '../accounts/UserAvatar';
import { TargetFields, type BookingTarget } from '../bookings/TargetFields';
import { TitleField } from '../bookings/TitleField';
import { MemberPicker, type PickedMember } from '../members/MemberPicker';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

export interface MemberBookingDraft {
  target: BookingTarget;
  /** Without one, the sheet first asks who the booking is for. */
  member?: PickedMember;
}

interface BookForMemberSheetProps {
  initialDraft: MemberBookingDraft;
  onClose(): void;
}

export function BookForMemberSheet({ initialDraft, onClose }: BookForMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [member, setMember] = useState(initialDraft.member);
  const [target, setTarget] = useState(initialDraft.target);
  const [title, setTitle] = useState('');
  const { resource, slot } = target;

  async function bookForMember(): Promise<void> {
    if (!member) return;
    const input = {
      userId: member.userId,
      resourceId: resource.id,
      ...formatIsoRange(slot),
      title,
    };
    await createMemberBooking(resource.buildingId, input);
    showToast(t('board.book.done', { resource: resource.name, name: member.displayName }));
    onClose();
  }

  const { submit, isSubmitting, errorText, clearError } = useSubmission(bookForMember, (error) =>
    describeMemberError(error, member?.displayName ?? ''),
  );

  function changeTarget(nextTarget: BookingTarget): void {
    clearError();
    setTarget(nextTarget);
  }

  function clearMember(): void {
    clearError();
    setMember(undefined);
  }

  const sheetProps = { onClose, hasUnsavedChanges: title.trim() !== '' };
  if (!member) {
    return (
      <Sheet {...sheetProps} title={t('board.book.title')}>
        <MemberPicker
          buildingId={resource.buildingId}
          searchLabel={t('board.book.search')}
          onPick={setMember}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      leading={<ResourceIcon type={resource.type} />}
      title={resource.name}
      subtitle={formatResourceDetails(resource)}
    >
      <RowGroup>
        <GroupRow
          leading={<UserAvatar user={member} />}
          title={t('board.book.member', { name: member.displayName })}
          trailing={<TextLink label={t('board.book.changeMember')} onPress={clearMember} />}
        />
      </RowGroup>
      <TargetFields target={target} onChange={changeTarget}>
        {resource.type !== 'parking' && (
          <TitleField value={title} onChange={setTitle} onSubmit={submit} />
        )}
      </TargetFields>
      <Banner tone="danger" text={errorText} />
      <Button label={t('common.confirm')} isBusy={isSubmitting} onPress={submit} />
      {hasStarted(slot, now) && (
        <Text variant="detail" isCentered>
          {t('bookings.confirm.cannotCancel')}
        </Text>
      )}
    </Sheet>
  );
}
