import type { ResourceType } from '@lintel/core/contract/resources';
import { isFree, isHeld, type ResourceSchedule } from '@lintel/core/rules/schedules';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSchedules } from '../services/availability';
import { saveBookingPreferences, useBookingPreferences } from '../stores/booking-preferences';
import { useBuilding } from '../stores/building';
import {
  listFilterOptions,
  matchesFilters,
  restrictFilters,
  type FilterOptions,
  type ResourceFilters,
} from '../utils/resource-filters';
import { useBookingSlot, type BookingSlot, type LinkedSlot } from './useBookingSlot';

export interface ResourceSearch extends BookingSlot {
  type: ResourceType;
  query: UseQueryResult<ResourceSchedule[]>;
  /** Every active resource of the type. */
  schedules: ResourceSchedule[];
  /** Those that pass the filters or are held for the user, the free ones first. */
  matches: ResourceSchedule[];
  freeCount: number;
  filters: ResourceFilters;
  filterOptions: FilterOptions;
  setFilters(changes: Partial<ResourceFilters>): void;
}

const NO_SCHEDULES: ResourceSchedule[] = [];

/** The state of the Book screen. */
export function useResourceSearch(type: ResourceType, linkedSlot?: LinkedSlot): ResourceSearch {
  const bookingSlot = useBookingSlot(type, linkedSlot);
  const preferences = useBookingPreferences(type);
  const query = useSchedules(useBuilding(), type, bookingSlot.date);
  const schedules = query.data ?? NO_SCHEDULES;
  const filterOptions = useMemo(
    () => listFilterOptions(schedules.map(({ resource }) => resource)),
    [schedules],
  );
  const filters = restrictFilters(preferences.filters, filterOptions);
  const matches = schedules.filter(
    (schedule) => matchesFilters(schedule.resource, filters) || isHeld(schedule, bookingSlot.slot),
  );
  const freeMatches = matches.filter((schedule) => isFree(schedule, bookingSlot.slot));
  const takenMatches = matches.filter((schedule) => !isFree(schedule, bookingSlot.slot));
  const orderedMatches = [...freeMatches, ...takenMatches];

  return {
    ...bookingSlot,
    type,
    query,
    schedules,
    matches: orderedMatches,
    freeCount: freeMatches.length,
    filters,
    filterOptions,
    setFilters: (changes) => saveBookingPreferences(type, { filters: { ...filters, ...changes } }),
  };
}
