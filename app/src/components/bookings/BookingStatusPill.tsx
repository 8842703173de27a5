import type { Booking } from '@lintel/core/contract/bookings';
import { getDurationMinutes } from '@lintel/core/rules/time-ranges';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../theme/colors';
import { getBookingState } from '../../utils/booking-state';
import { formatDuration } from '../../utils/format-time';
import { Pill } from '../ui/Pill';

const TONE_BY_STATE = {
  running: 'success',
  ended: 'neutral',
  cancelled: 'danger',
} satisfies Record<string, Tone>;

interface BookingStatusPillProps {
  booking: Booking;
  /** Shown for a booking that starts in more than an hour. */
  fallback?: ReactNode;
}

export function BookingStatusPill({ booking, fallback }: BookingStatusPillProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const state = getBookingState(booking, now);
  if (state !== 'upcoming') {
    return <Pill tone={TONE_BY_STATE[state]} label={t(`bookings.status.${state}`)} />;
  }

  const minutesUntilStart = Math.ceil(
    getDurationMinutes({ start: now, end: new Date(booking.start) }),
  );
  if (minutesUntilStart > minutesInHour) return fallback;
  return (
    <Pill
      tone="accent"
      label={t('bookings.status.startsIn', { duration: formatDuration(minutesUntilStart) })}
    />
  );
}
