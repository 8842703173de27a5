import type { Closure } from '@lintel/core/contract/closures';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import type { ClosureReason } from '@lintel/core/rules/closures';
import {
  findClosedRange,
  type ClosedRange,
  type ResourceSchedule,
} from '@lintel/core/rules/schedules';
import { findBusyUntil, parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { t } from 'i18next';
import { coversWholeDays, getPeriodDates } from './closure-period';
import { formatDate, formatLaterTime, formatTime, pickDateFormat } from './format-time';
import { formatFloor } from './resource-text';
import { joinDetails } from './text';

export function isHoldReason(reason: ClosureReason): boolean {
  return reason === 'member' || reason === 'visitor';
}

export function getClosureKind({ reason, heldFor }: Closure): 'closure' | 'hold' {
  return heldFor || isHoldReason(reason) ? 'hold' : 'closure';
}

export function formatClosureScope({ resource, floor }: Closure): string {
  if (resource) return resource.name;
  return floor === null ? t('closures.wholeBuilding') : formatFloor({ floor });
}

/** The reason, or the member of a hold where the viewer may see them, followed by the note. */
export function formatClosureReason({
  reason,
  note,
  heldFor,
}: Pick<ClosedRange, 'reason' | 'note'> & Partial<Pick<Closure, 'heldFor'>>): string {
  const status = heldFor
    ? t('closures.heldFor', { name: heldFor.displayName })
    : t(`closures.status.${reason}`);
  return joinDetails(status, note);
}

/** The time at which something ends, where 00:00 would read as the start of the day. */
export function formatEndTime(end: Date, lastDate: LocalDate, timeZone: string): string {
  const isMidnight = getLocalDate(end, timeZone) !== lastDate;
  return isMidnight ? t('closures.form.midnight') : formatTime(end, timeZone);
}

export function formatClosurePeriod(
  closure: Pick<Closure, 'start' | 'end'>,
  now: Date,
  timeZone: string,
): string {
  const period = parseIsoRange(closure);
  const { firstDate, lastDate } = getPeriodDates(period, timeZone);
  const dateFormat = pickDateFormat(lastDate, getLocalDate(now, timeZone), 'shortDate');
  const firstDay = formatDate(firstDate, dateFormat);
  const lastDay = formatDate(lastDate, dateFormat);
  const isOneDay = firstDate === lastDate;
  if (coversWholeDays(period, timeZone)) return isOneDay ? firstDay : `${firstDay} – ${lastDay}`;

  const startTime = formatTime(period.start, timeZone);
  const endTime = formatEndTime(period.end, lastDate, timeZone);
  return isOneDay
    ? `${firstDay}, ${startTime}–${endTime}`
    : `${firstDay}, ${startTime} – ${lastDay}, ${endTime}`;
}

/** The status of one resource. Closed hours apply to all, so the screen explains those once. */
export function formatClosedStatus({ reason }: ClosedRange): string {
  return reason === 'outside_hours' ? t('closures.closed') : t(`closures.status.${reason}`);
}

/** Why a resource cannot be booked during `slot`, or undefined if it can. */
export function describeUnavailability(
  schedule: ResourceSchedule,
  slot: TimeRange,
  timeZone: string,
): string | undefined {
  const closedRange = findClosedRange(schedule, slot);
  if (closedRange) return formatClosedStatus(closedRange);
  const busyUntil = findBusyUntil(schedule.busyRanges, slot);
  if (!busyUntil) return undefined;
  return t('bookings.book.takenUntil', { time: formatLaterTime(busyUntil, slot.start, timeZone) });
}
