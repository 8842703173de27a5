import type { BoardBooking, BoardResource } from '@lintel/core/contract/board';
import type { Booking } from '@lintel/core/contract/bookings';
import type { Closure } from '@lintel/core/contract/closures';
import type { Resource } from '@lintel/core/contract/resources';
import { coversResource } from '@lintel/core/rules/closures';
import type { ResourceSchedule } from '@lintel/core/rules/schedules';
import {
  isSameRange,
  parseIsoRange,
  parseUnixRange,
  type TimeRange,
} from '@lintel/core/rules/time-ranges';
import { compareFloors, compareNames } from './text';

/** A booking as a manager sees it. */
export interface MemberBooking extends BoardBooking, TimeRange {
  resource: Resource;
}

export interface BoardBlock extends TimeRange {
  /** Set if the viewer owns the booking. */
  ownBookingId?: string;
  /** Set for managers only. */
  booking?: MemberBooking;
}

export interface BoardRow extends ResourceSchedule {
  busyRanges: BoardBlock[];
  /** For managers only: the records behind the resource's closed and held ranges. */
  closures?: Closure[];
}

function compareRows({ resource: a }: BoardRow, { resource: b }: BoardRow): number {
  return compareFloors(a.floor, b.floor) || compareNames(a.name, b.name);
}

export function listMemberBookings({ bookings, ...resource }: BoardResource): MemberBooking[] {
  return bookings.map((booking) => ({ ...booking, ...parseUnixRange(booking.range), resource }));
}

/** Takes the bookings from `resources`, and the closed times from `schedules`. */
export function createManagerRows(
  resources: BoardResource[],
  schedules: ResourceSchedule[],
  dayClosures: Closure[],
  viewerId: string,
): BoardRow[] {
  const scheduleById = new Map(schedules.map((schedule) => [schedule.resource.id, schedule]));
  const rows = resources.map((resource) => {
    const { closedRanges = [], heldRanges = [] } = scheduleById.get(resource.id) ?? {};
    const busyRanges = listMemberBookings(resource).map((booking) => ({
      start: booking.start,
      end: booking.end,
      ownBookingId: booking.userId === viewerId ? booking.id : undefined,
      booking,
    }));
    const closures = dayClosures.filter((closure) => coversResource(closure, resource));
    return { resource, busyRanges, closedRanges, heldRanges, closures };
  });
  return rows.sort(compareRows);
}

export function createEmployeeRows(
  schedules: ResourceSchedule[],
  ownBookings: Booking[],
): BoardRow[] {
  const rows = schedules.map((schedule) => {
    const candidates = ownBookings.filter(
      ({ resourceId, status }) => resourceId === schedule.resource.id && status === 'confirmed',
    );
    const busyRanges = schedule.busyRanges.map((range) => ({
      ...range,
      ownBookingId: candidates.find((booking) => isSameRange(parseIsoRange(booking), range))?.id,
    }));
    return { ...schedule, busyRanges };
  });
  return rows.sort(compareRows);
}
