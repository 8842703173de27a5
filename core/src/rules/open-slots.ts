import { addMinutes } from 'date-fns/addMinutes';
import { daysInWeek } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import {
  getAvailabilityWindow,
  getEarliestStart,
  getNextStart,
  STEP_MINUTES,
} from './booking-rules';
import { addLocalDays, getLocalDate, type LocalDate } from './building-time';
import {
  getOpenRange,
  isWithinOpeningHours,
  listClosedHours,
  type BuildingHours,
} from './opening-hours';
import { getDefaultDate, listEndTimes, listStartTimes, moveSlotToStart } from './slots';
import { getDurationMinutes, hasOverlap, type TimeRange } from './time-ranges';

// Adapts what `slots.ts` offers to a building's opening hours.

/** The default date or, if the building does not open again on it, the next on which it does. */
export function getDefaultOpenDate(building: BuildingHours, now: Date): LocalDate {
  const defaultDate = getDefaultDate(now, building.timezone);
  for (let dayCount = 0; dayCount <= daysInWeek; dayCount++) {
    const date = addLocalDays(defaultDate, dayCount);
    const openRange = getOpenRange(building, date);
    if (openRange && openRange.end > getNextStart(now)) return date;
  }
  return defaultDate;
}

/** What the From and To pickers offer. For a `slot` outside the hours, they offer every time. */
export function listOpenTimes(
  slot: TimeRange,
  building: BuildingHours,
  now: Date,
): { startTimes: Date[]; endTimes: Date[] } {
  const { timezone } = building;
  const closedHours = isWithinOpeningHours(building, slot)
    ? listClosedHours(building, getAvailabilityWindow(slot, timezone))
    : [];
  const isOpen = (range: TimeRange): boolean =>
    !closedHours.some((closedRange) => hasOverlap(closedRange, range));

  const allStartTimes = listStartTimes(getLocalDate(slot.start, timezone), now, timezone);
  const openStartTimes = allStartTimes.filter((start) =>
    isOpen({ start, end: addMinutes(start, STEP_MINUTES) }),
  );
  return {
    // The building can close while a sheet is open, and a picker needs at least one option.
    startTimes: openStartTimes.length > 0 ? openStartTimes : allStartTimes,
    endTimes: listEndTimes(slot.start).filter((end) => isOpen({ start: slot.start, end })),
  };
}

/** Moves a slot that lies outside `range` to its nearer end. */
function moveSlotTowards(slot: TimeRange, range: TimeRange): TimeRange {
  if (hasOverlap(slot, range)) return slot;
  const latestStart = addMinutes(range.end, -getDurationMinutes(slot));
  return moveSlotToStart(slot, slot.start < range.start ? range.start : latestStart);
}

/** Shortens or moves `slot` into its date's remaining hours. With none left, it stays as it is. */
export function fitSlotToOpeningHours(
  slot: TimeRange,
  building: BuildingHours,
  now: Date,
): TimeRange {
  if (isWithinOpeningHours(building, slot)) return slot;
  const openRange = getOpenRange(building, getLocalDate(slot.start, building.timezone));
  if (!openRange || openRange.end <= now) return slot;
  const { start, end } = moveSlotTowards(slot, openRange);
  const fittedSlot = {
    start: max([start, openRange.start, getEarliestStart(now)]),
    end: min([end, openRange.end]),
  };
  return fittedSlot.start < fittedSlot.end ? fittedSlot : slot;
}
