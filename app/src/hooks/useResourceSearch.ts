import { isFree, isHeld, type ResourceSchedule } from '@lintel/core/rules/schedules';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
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
import type { BookingSlot } from './useBookingSlot';

type QueryField =
  'data' | 'error' | 'isFetching' | 'isLoading' | 'isPaused' | 'isPending' | 'refetch';

export interface ResourceSearch extends BookingSlot {
  query: Pick<UseQueryResult<ResourceSchedule[]>, QueryField>;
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

function findMatches(
  schedules: ResourceSchedule[],
  filters: ResourceFilters,
  slot: TimeRange,
): Pick<ResourceSearch, 'matches' | 'freeCount'> {
  const matches = schedules.filter(
    (schedule) => matchesFilters(schedule.resource, filters) || isHeld(schedule, slot),
  );
  const freeMatches = matches.filter((schedule) => isFree(schedule, slot));
  const takenMatches = matches.filter((schedule) => !isFree(schedule, slot));
  return { matches: [...freeMatches, ...takenMatches], freeCount: freeMatches.length };
}

/** The Book screen's filters and results for `bookingSlot`. */
export function useResourceSearch(bookingSlot: BookingSlot): ResourceSearch {
  const { type, date, slot } = bookingSlot;
  const storedFilters = useBookingPreferences(type).filters;
  const deferredFilters = useDeferredValue(storedFilters);
  const building = useBuilding();
  // The query's result is a new object in every render, and would render the results with it.
  const { data, error, isFetching, isLoading, isPaused, isPending, refetch } = useSchedules(
    building,
    type,
    date,
  );
  const schedules = data ?? NO_SCHEDULES;
  const filterOptions = useMemo(
    () => listFilterOptions(schedules.map(({ resource }) => resource)),
    [schedules],
  );
  const filters = restrictFilters(storedFilters, filterOptions);
  const results = useMemo(
    () => findMatches(schedules, restrictFilters(deferredFilters, filterOptions), slot),
    [schedules, deferredFilters, filterOptions, slot],
  );

  return {
    ...bookingSlot,
    ...results,
    query: { data, error, isFetching, isLoading, isPaused, isPending, refetch },
    schedules,
    filters,
    filterOptions,
    setFilters: (changes) => saveBookingPreferences(type, { filters: { ...filters, ...changes } }),
  };
}
