import type { Booking } from '@lintel/core/contract/bookings';
import { hasStarted } from '@lintel/core/rules/booking-rules';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';

type BookingState = 'upcoming' | 'running' | 'ended' | 'cancelled';

export function getBookingState(booking: Booking, now: Date): BookingState {
  const range = parseIsoRange(booking);
  if (booking.status === 'cancelled') return 'cancelled';
  if (range.end <= now) return 'ended';
  return hasStarted(range, now) ? 'running' : 'upcoming';
}

export function isEditable(booking: Booking, now: Date): boolean {
  return getBookingState(booking, now) === 'upcoming';
}
