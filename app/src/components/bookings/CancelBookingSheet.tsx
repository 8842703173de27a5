import type { Booking } from '@lintel/core/contract/bookings';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { cancelBooking } from '../../services/bookings';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { formatDateAndTimeRange } from '../../utils/format-time';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SegmentedControl } from '../ui/SegmentedControl';

const SCOPES = ['single', 'following'] as const;

export function CancelBookingSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('single');
  const cancellation = useAction(async () => {
    await cancelBooking(booking, scope);
    showToast(t(`bookings.cancel.${scope}.done`));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('bookings.cancel.title')}
      message={t(`bookings.cancel.${scope}.message`, {
        name: booking.resource.name,
        slot: formatDateAndTimeRange(parseIsoRange(booking), timezone),
      })}
      confirmLabel={t(`bookings.cancel.${scope}.confirm`)}
      cancelLabel={t('bookings.cancel.keep')}
      isBusy={cancellation.isPending}
      onConfirm={cancellation.run}
      onClose={onClose}
    >
      {booking.series && (
        <SegmentedControl
          label={t('bookings.cancel.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`bookings.cancel.${value}.option`) }))}
          value={scope}
          onChange={(value) => setScope(value)}
        />
      )}
    </ConfirmSheet>
  );
}
