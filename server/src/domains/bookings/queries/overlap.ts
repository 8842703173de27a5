import { MAX_BOOKING_MINUTES } from '@lintel/core/rules/booking-rules';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { subMinutes } from 'date-fns/subMinutes';
import { and, gt, lt, type SQL } from 'drizzle-orm';
import type { Bindable } from '../../../db/prepared-query';
import { bookings, isConfirmed } from '../tables';

export interface OverlapBounds {
  windowStart: Date;
  windowEnd: Date;
  /** No booking that starts earlier reaches the window, so the index scan skips the history. */
  earliestStart: Date;
}

export function getOverlapBounds({ start, end }: TimeRange): OverlapBounds {
  return {
    windowStart: start,
    windowEnd: end,
    earliestStart: subMinutes(start, MAX_BOOKING_MINUTES),
  };
}

/** The confirmed bookings that overlap the window. */
export function matchOverlappingBookings(bounds: Bindable<OverlapBounds>): SQL | undefined {
  return and(
    isConfirmed,
    gt(bookings.start, bounds.earliestStart),
    lt(bookings.start, bounds.windowEnd),
    gt(bookings.end, bounds.windowStart),
  );
}
