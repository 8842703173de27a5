import type { Booking } from '@lintel/core/contract/bookings';
import type { Resource, ResourceType } from '@lintel/core/contract/resources';
import { findTimeViolation, getLastStartDate } from '@lintel/core/rules/booking-rules';
import { addLocalDays, getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { getPrimaryFeature, isAssignable, type ParkingFeature } from '@lintel/core/rules/parking';
import {
  findRenewalDate,
  getMaxLastDate,
  getWeekStart,
  listOccurrenceDates,
  type Recurrence,
} from '@lintel/core/rules/recurrence';
import type { ResourceSchedule } from '@lintel/core/rules/schedules';
import { moveSlotToDate } from '@lintel/core/rules/slots';
import { parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

const EXTENSION_MINUTES = 30;

/** The first date is that of the draft's slot. */
export type DraftRecurrence = Omit<Recurrence, 'firstDate'>;

/** What the confirm sheet shows and edits. */
export interface BookingDraft {
  /** Null for any free parking space that has `feature`. */
  resource: Resource | null;
  feature?: ParkingFeature | null;
  slot: TimeRange;
  title?: string;
  recurrence?: DraftRecurrence;
  isEditingTime?: boolean;
}

export function getDraftType({ resource }: BookingDraft): ResourceType {
  return resource?.type ?? 'parking';
}

/** The schedule of the draft's resource, or those of the spaces that it could be assigned. */
export function listRequestedSchedules(
  schedules: ResourceSchedule[],
  { resource, feature = null }: BookingDraft,
): ResourceSchedule[] {
  return schedules.filter((schedule) =>
    resource ? schedule.resource.id === resource.id : isAssignable(schedule.resource, feature),
  );
}

/** The dates on which the series can end: the last occurrence of each week. */
export function listLastDates(
  { resource, slot }: BookingDraft,
  recurrence: DraftRecurrence,
  now: Date,
  timeZone: string,
): LocalDate[] {
  const firstDate = getLocalDate(slot.start, timeZone);
  const isParking = resource === null || resource.type === 'parking';
  const lastDate = isParking ? getLastStartDate(now, timeZone) : getMaxLastDate(firstDate);
  const dates = listOccurrenceDates({ ...recurrence, firstDate, lastDate });
  const lastDateByWeek = new Map(dates.map((date) => [getWeekStart(date), date]));
  return dates.length > 0 ? [...lastDateByWeek.values()] : [lastDate];
}

/** Moves the chosen last date onto one of `listLastDates`, which change with the other fields. */
export function resolveRecurrence(
  draft: BookingDraft,
  now: Date,
  timeZone: string,
): DraftRecurrence | undefined {
  const { recurrence } = draft;
  if (!recurrence) return undefined;
  const lastDates = listLastDates(draft, recurrence, now, timeZone);
  const lastDate = lastDates.filter((date) => date <= recurrence.lastDate).at(-1) ?? lastDates[0];
  return { ...recurrence, lastDate: lastDate ?? recurrence.lastDate };
}

/** Undefined if the booking's resource or `slot` cannot be booked. */
function copyBooking(
  booking: Booking,
  slot: TimeRange,
  now: Date,
  timeZone: string,
): BookingDraft | undefined {
  const { resource, title } = booking;
  if (!resource.active || findTimeViolation(slot, now, timeZone)) return undefined;
  const feature = resource.type === 'parking' ? getPrimaryFeature(resource) : null;
  return { resource, feature, slot, title: title ?? undefined };
}

export function createExtensionDraft(
  booking: Booking,
  now: Date,
  timeZone: string,
): BookingDraft | undefined {
  if (booking.status === 'cancelled' || booking.resource.type === 'parking') return undefined;
  const start = new Date(booking.end);
  return copyBooking(booking, { start, end: addMinutes(start, EXTENSION_MINUTES) }, now, timeZone);
}

/** The same time on the next day or, for a cancelled booking that is still ahead, the same slot. */
export function createRebookingDraft(
  booking: Booking,
  now: Date,
  timeZone: string,
): BookingDraft | undefined {
  const range = parseIsoRange(booking);
  const nextDate = addLocalDays(getLocalDate(max([range.start, now]), timeZone), 1);
  const keepsSlot = booking.status === 'cancelled' && range.start > now;
  const slot = keepsSlot ? range : moveSlotToDate(range, nextDate, now, timeZone);
  const draft = copyBooking(booking, slot, now, timeZone);
  return draft && { ...draft, isEditingTime: true };
}

/** Continues a parking series. Undefined until its next date has entered the booking window. */
export function createRenewalDraft(
  booking: Booking,
  now: Date,
  timeZone: string,
): BookingDraft | undefined {
  const { series, resource } = booking;
  if (!series || resource.type !== 'parking') return undefined;
  const firstDate = findRenewalDate(series, getLocalDate(now, timeZone));
  const lastDate = getLastStartDate(now, timeZone);
  if (!firstDate || firstDate > lastDate) return undefined;
  return {
    resource: series.resourceId && resource.active ? resource : null,
    feature: series.feature,
    slot: moveSlotToDate(parseIsoRange(booking), firstDate, now, timeZone),
    recurrence: { weekdays: series.weekdays, intervalWeeks: series.intervalWeeks, lastDate },
  };
}
