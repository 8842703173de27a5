import type { ResourceType } from '@lintel/core/contract/resources';
import { findTimeViolation } from '@lintel/core/rules/booking-rules';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import {
  getDefaultDate,
  getDefaultSlot,
  getUsualHours,
  moveSlotToDate,
} from '@lintel/core/rules/slots';
import { parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import { useState } from 'react';
import { saveBookingPreferences, useBookingPreferences } from '../stores/booking-preferences';
import { useBuilding } from '../stores/building';
import { useNow } from './useNow';

export interface BookingSlot {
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

/** The slot to search for. It is always bookable: a choice that has passed moves forward. */
export function useBookingSlot(
  type: ResourceType,
  { start = '', end = '' }: LinkedSlot = {},
): BookingSlot {
  const { timezone } = useBuilding();
  const now = useNow();
  const { hours } = useBookingPreferences(type);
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

  function getSlotOn(date: LocalDate): TimeRange {
    const chosenSlot = chosenSlots[type];
    if (!chosenSlot) return getDefaultSlot(date, hours, now, timezone);
    const isStillValid =
      getLocalDate(chosenSlot.start, timezone) === date &&
      !findTimeViolation(chosenSlot, now, timezone);
    return isStillValid ? chosenSlot : moveSlotToDate(chosenSlot, date, now, timezone);
  }

  function rememberHours(slot: TimeRange): void {
    const chosenHours = getUsualHours(type, slot, timezone);
    // Today's start follows the clock, so it says nothing about the usual start.
    const { startMinute } = getLocalDate(slot.start, timezone) === today ? hours : chosenHours;
    saveBookingPreferences(type, { hours: { ...chosenHours, startMinute } });
  }

  const date = chosenDate && chosenDate >= today ? chosenDate : getDefaultDate(now, timezone);
  return {
    date,
    slot: getSlotOn(date),
    getSlotOn,
    setDate: setChosenDate,
    setSlot: (slot) => {
      chooseSlot(slot);
      rememberHours(slot);
    },
  };
}
