import { hasStarted } from '@lintel/core/rules/booking-rules';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../utils/format-time';
import { Pill } from '../ui/Pill';

/** Marks a booking that is running or starts within an hour. */
export function BookingStatusPill({ range }: { range: TimeRange }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (hasStarted(range, now)) return <Pill tone="success" label={t('bookings.status.now')} />;
  const minutesUntilStart = Math.ceil(getDurationMinutes({ start: now, end: range.start }));
  if (minutesUntilStart > minutesInHour) return null;
  return (
    <Pill
      tone="accent"
      label={t('bookings.status.startsIn', { duration: formatDuration(minutesUntilStart) })}
    />
  );
}
