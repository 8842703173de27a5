import type { Booking } from '@lintel/core/contract/bookings';
import type { Resource } from '@lintel/core/contract/resources';
import { useTranslation } from 'react-i18next';
import { changeBooking } from '../services/bookings';
import { showToast } from '../stores/toast';
import { useAction } from './useAction';

interface Move {
  booking: Booking;
  resource: Resource;
}

/** Moves one of the user's bookings to another resource, keeping its time. */
export function useMoveBooking(): ReturnType<typeof useAction<Move>> {
  const { t } = useTranslation();
  return useAction(async ({ booking, resource }: Move) => {
    await changeBooking(booking, { resourceId: resource.id });
    showToast(t('bookings.move.done', { name: resource.name }));
  });
}
