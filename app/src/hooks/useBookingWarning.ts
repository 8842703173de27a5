import type { Booking } from '@lintel/core/contract/bookings';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import { useTranslation } from 'react-i18next';
import { useClosures } from '../services/closures';
import { getBookingState } from '../utils/booking-state';
import { findBlockingClosure } from '../utils/closure-search';
import { useNow } from './useNow';

/** Why the user may not be able to use their booking: its resource is deactivated or closed. */
export function useBookingWarning(booking: Booking): string | undefined {
  const { t } = useTranslation();
  const { resource, buildingId, userId } = booking;
  const { data: closures = [] } = useClosures(buildingId);
  const state = getBookingState(booking, useNow());
  if (state === 'ended' || state === 'cancelled') return undefined;
  if (state === 'upcoming' && !resource.active) {
    return t(`bookings.mine.deactivated.${resource.type}`);
  }

  const closure = findBlockingClosure(closures, resource, parseIsoRange(booking), userId);
  return closure && t('closures.booking.stays', { status: t(`closures.status.${closure.reason}`) });
}
