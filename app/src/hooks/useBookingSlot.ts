import type { ResourceType } from '@lintel/core/contract/resources';
import { findTimeViolation } from '@lintel/core/rules/booking-rules';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { fitSlotToOpeningHours, getDefaultOpenDate } from '@lintel/core/rules/open-slots';
import { getDefaultSlot, getUsualHours, moveSlotToDate } from '@lintel/core/rules/slots';
import { parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { useState } from 'react';
import { saveBookingPreferences } from '../stores/booking-preferences';
import { useBuilding } from '../stores/building';
import { useNow } from './useNow';
import { useUsualHours } from './useUsualHours';

export interface BookingSlot {
  type: ResourceType;
  date: LocalDate;
  slot: TimeRange;
  /** The slot that choosing `date` would select. */
  getSlotOn(date: LocalDate): TimeRange;
  setDate(date: LocalDate): void;
  setSlot(slot: TimeRange): void;
}

/** Route parameters. They come from the URL, so they can be any text. */
export interface LinkedSlot {
  start?: string;
  end?: string;
}

/** The slot to search for. A choice that has passed, or is outside the opening hours, moves. */
export function useBookingSlot(
  type: ResourceType,
  { start = '', end = '' }: LinkedSlot = {},
): BookingSlot {
  const building = useBuilding();
  const { timezone } = building;
  const now = useNow();
  const hours = useUsualHours(type);
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const [chosenSlots, setChosenSlots] = useState<Partial<Record<ResourceType, TimeRange>>>({});
  const [appliedLink, setAppliedLink] = useState({ start: '', end: '' });
  const today = getLocalDate(now, timezone);

  function chooseSlot(slot: TimeRange): void {
    if (findTimeViolation(slot, now, timezone)) return;
    setChosenDate(getLocalDate(slot.start, timezone));
    setChosenSlots({ ...chosenSlots, [type]: slot });
  }

  if (start !== appliedLink.start || end !== appliedLink.end) {
    setAppliedLink({ start, end });
    chooseSlot(parseIsoRange({ start, end }));
  }

  function getPreferredSlot(date: LocalDate): TimeRange {
    const chosenSlot = chosenSlots[type];
    if (!chosenSlot) return getDefaultSlot(date, hours, now, timezone);
    const isStillValid =
      getLocalDate(chosenSlot.start, timezone) === date &&
      !findTimeViolation(chosenSlot, now, timezone);
    return isStillValid ? chosenSlot : moveSlotToDate(chosenSlot, date, now, timezone);
  }

  function getSlotOn(date: LocalDate): TimeRange {
    return fitSlotToOpeningHours(getPreferredSlot(date), building, now);
  }

  function storeHours(slot: TimeRange): void {
    const chosenHours = getUsualHours(type, slot, timezone);
    // Today's start follows the clock, so it says nothing about the usual start.
    const { startMinute } = getLocalDate(slot.start, timezone) === today ? hours : chosenHours;
    saveBookingPreferences(type, { hours: { ...chosenHours, startMinute } });
  }

  const date = chosenDate && chosenDate >= today ? chosenDate : getDefaultOpenDate(building, now);
  return {
    type,
    date,
    slot: getSlotOn(date),
    getSlotOn,
    setDate: setChosenDate,
    setSlot: (slot) => {
      chooseSlot(slot);
      storeHours(slot);
    },
  };
}
