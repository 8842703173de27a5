import type { ResourceType } from '@lintel/core/contract/resources';
import { findTimeViolation } from '@lintel/core/rules/booking-rules';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { getDefaultDate, getDefaultSlot, moveSlotToDate } from '@lintel/core/rules/slots';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { useState } from 'react';
import { useUsualHours } from '../stores/booking-preferences';
import { useBuilding } from '../stores/building';
import { useNow } from './useNow';

interface BookingSlot {
  date: LocalDate;
  slot: TimeRange;
  setDate(date: LocalDate): void;
  setSlot(slot: TimeRange): void;
}

/** The slot to search for. It is always bookable: a choice that has passed moves forward. */
export function useBookingSlot(type: ResourceType): BookingSlot {
  const { timezone } = useBuilding();
  const now = useNow();
  const usualHours = useUsualHours(type);
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const [chosenSlots, setChosenSlots] = useState<Partial<Record<ResourceType, TimeRange>>>({});

  const date =
    chosenDate && chosenDate >= getLocalDate(now, timezone)
      ? chosenDate
      : getDefaultDate(now, timezone);

  function resolveSlot(chosenSlot: TimeRange | undefined): TimeRange {
    if (!chosenSlot) return getDefaultSlot(date, usualHours, now, timezone);
    const isStillValid =
      getLocalDate(chosenSlot.start, timezone) === date &&
      !findTimeViolation(chosenSlot, now, timezone);
    return isStillValid ? chosenSlot : moveSlotToDate(chosenSlot, date, now, timezone);
  }

  return {
    date,
    slot: resolveSlot(chosenSlots[type]),
    setDate: setChosenDate,
    setSlot: (slot) => {
      setChosenDate(getLocalDate(slot.start, timezone));
      setChosenSlots({ ...chosenSlots, [type]: slot });
    },
  };
}
