import type { Booking } from '@lintel/core/contract/bookings';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { cancelBooking } from '../../services/bookings';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { formatDateAndTimeRange } from '../../utils/format-time';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function CancelBookingSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const cancellation = useAction(async () => {
    await cancelBooking(booking.id);
    showToast(t('bookings.cancel.done'));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('bookings.cancel.title')}
      message={t('bookings.cancel.message', {
        name: booking.resource.name,
        slot: formatDateAndTimeRange(parseIsoRange(booking), timezone),
      })}
      confirmLabel={t('bookings.cancel.confirm')}
      cancelLabel={t('bookings.cancel.keep')}
      isBusy={cancellation.isPending}
      onConfirm={cancellation.run}
      onClose={onClose}
    />
  );
}
