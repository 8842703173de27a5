import type { Booking } from '@lintel/core/contract/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { getBookingState } from '../../utils/booking-state';
import { AddToCalendarButton } from '../calendars/AddToCalendarButton';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { CancelBookingSheet } from './CancelBookingSheet';
import { ChangeBookingSheet } from './ChangeBookingSheet';

export function BookingActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<'change' | 'cancel'>();
  const state = getBookingState(booking, now);

  if (state !== 'upcoming' && state !== 'running') return null;
  return (
    <Column gap="sm">
      {state === 'upcoming' && (
        <Button label={t('bookings.change.title')} onPress={() => setOpenSheet('change')} />
      )}
      <AddToCalendarButton booking={booking} />
      {state === 'upcoming' && (
        <Button
          variant="dangerOutline"
          label={t('bookings.cancel.single.confirm')}
          onPress={() => setOpenSheet('cancel')}
        />
      )}

      {openSheet === 'change' && (
        <ChangeBookingSheet booking={booking} onClose={() => setOpenSheet(undefined)} />
      )}
      {openSheet === 'cancel' && (
        <CancelBookingSheet booking={booking} onClose={() => setOpenSheet(undefined)} />
      )}
    </Column>
  );
}
