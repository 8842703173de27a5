import type { Booking } from '@lintel/core/contract/bookings';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import { formatTimeRange } from '../../utils/format-time';
import { formatRecurrence } from '../../utils/recurrence-text';
import { formatFloor } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Chevron } from '../ui/Icon';
import type { ItemSummaryProps } from '../ui/ItemSummary';
import { BookingStatusPill } from './BookingStatusPill';

/** How a booking appears in a row or card that opens it. */
export function createBookingSummary(booking: Booking, timeZone: string): ItemSummaryProps {
  const { resource, series } = booking;
  return {
    leading: <ResourceIcon type={resource.type} isMuted={booking.status === 'cancelled'} />,
    title: joinDetails(resource.name, booking.title),
    detail: joinDetails(
      formatTimeRange(parseIsoRange(booking), timeZone),
      formatFloor(resource),
      series && formatRecurrence(series),
    ),
    trailing: <BookingStatusPill booking={booking} fallback={<Chevron />} />,
  };
}
