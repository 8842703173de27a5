import { reasonFormSchema } from '@lintel/core/contract/board';
import { formatIsoRange, isSameRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { moveMemberBooking } from '../../services/board';
import { showToast } from '../../stores/toast';
import type { MemberBooking } from '../../utils/board-rows';
import { describeMemberError } from '../../utils/board-text';
import { joinDetails } from '../../utils/text';
import { TargetFields, type BookingTarget } from '../bookings/TargetFields';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Banner } from '../ui/Banner';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

export function MoveMemberBookingSheet({
  booking,
  onClose,
}: {
  booking: MemberBooking;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [target, setTarget] = useState<BookingTarget>({
    resource: booking.resource,
    slot: booking,
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { resource, slot } = target;
  const isUnchanged = resource.id === booking.resource.id && isSameRange(slot, booking);

  const form = useSchemaForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    describeFailure: (error) => describeMemberError(error, booking.ownerName),
    onSubmit: async ({ reason }) => {
      setWasSubmitted(true);
      if (isUnchanged) return;
      await moveMemberBooking(resource.buildingId, {
        bookingId: booking.id,
        resourceId: resource.id,
        ...formatIsoRange(slot),
        reason,
      });
      showToast(t('board.move.done'));
      onClose();
    },
  });

  return (
    <Sheet
      leading={<ResourceIcon type={resource.type} />}
      title={t('board.move.label')}
      subtitle={joinDetails(booking.ownerName, booking.title)}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
    >
      <TargetFields
        target={target}
        movedBooking={{ resource: booking.resource, ...formatIsoRange(booking) }}
        onChange={setTarget}
      />
      <FormTextField
        form={form}
        name="reason"
        label={t('board.reason.label')}
        hint={t('board.reason.hint', { name: booking.ownerName })}
      />
      {wasSubmitted && isUnchanged && <Banner text={t('board.move.unchanged')} />}
      <SubmitButton form={form} label={t('board.move.confirm')} />
    </Sheet>
  );
}
