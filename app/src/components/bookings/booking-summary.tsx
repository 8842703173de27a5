import type { Booking } from '@lintel/core/contract/bookings';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import { formatTimeRange } from '../../utils/format-time';
import { formatFloor } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { ResourceIcon } from '../resources/ResourceIcon';
import type { ItemSummaryProps } from '../ui/ItemSummary';
import { BookingStatusPill } from './BookingStatusPill';

/** How a booking appears in a row or card. */
export function createBookingSummary(booking: Booking, timeZone: string): ItemSummaryProps {
  const { resource } = booking;
  const range = parseIsoRange(booking);
  return {
    leading: <ResourceIcon type={resource.type} />,
    title: joinDetails(resource.name, booking.title),
    detail: joinDetails(formatTimeRange(range, timeZone), formatFloor(resource)),
    trailing: <BookingStatusPill range={range} />,
  };
}
