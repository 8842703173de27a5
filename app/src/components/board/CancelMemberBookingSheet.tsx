import { reasonFormSchema } from '@lintel/core/contract/board';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { cancelMemberBooking } from '../../services/board';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import type { MemberBooking } from '../../utils/board-rows';
import { formatDateAndTimeRange } from '../../utils/format-time';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

export function CancelMemberBookingSheet({
  booking,
  onClose,
}: {
  booking: MemberBooking;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId, timezone } = useBuilding();
  const form = useSchemaForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await cancelMemberBooking(buildingId, { bookingId: booking.id, reason });
      showToast(t('bookings.cancel.single.done'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('bookings.cancel.title')}
      subtitle={joinDetails(booking.resource.name, formatDateAndTimeRange(booking, timezone))}
      form={form}
      submitLabel={t('bookings.cancel.single.confirm')}
      isDestructive
      secondaryButton={
        <Button variant="outline" label={t('bookings.cancel.keep')} onPress={onClose} />
      }
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="reason"
        label={t('board.reason.label')}
        hint={t('board.reason.hint', { name: booking.ownerName })}
      />
    </FormSheet>
  );
}
