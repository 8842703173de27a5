import type { Booking } from '@lintel/core/contract/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { addBookingToCalendar } from '../../services/calendars';
import { Button } from '../ui/Button';

export function AddToCalendarButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const addition = useAction(() => addBookingToCalendar(booking));
  return (
    <Button
      variant="outline"
      icon="calendar-outline"
      label={t('calendars.addBooking')}
      isBusy={addition.isPending}
      onPress={addition.run}
    />
  );
}
