import type { AvailabilityChange } from '@lintel/core/contract/availability';
import type { ResourceBusyTimes } from '@lintel/core/contract/bookings';
import type { Building } from '@lintel/core/contract/buildings';
import type { ResourceType } from '@lintel/core/contract/resources';
import type { Page } from '@lintel/core/contract/schemas';
import { getAvailabilityWindow, getBookingWindow } from '@lintel/core/rules/booking-rules';
import { getDayRange, getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import {
  applyOpeningHours,
  parseSchedule,
  type ResourceSchedule,
} from '@lintel/core/rules/schedules';
import {
  formatIsoRange,
  formatUnixRange,
  parseUnixRange,
  type UnixRange,
} from '@lintel/core/rules/time-ranges';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useCallback } from 'react';
import { useClockStore } from '../stores/clock';
import { applyChange, isConsistentChange, overlapsRange } from '../utils/availability-changes';
import { compareNames } from '../utils/text';
import { getAvailabilityKey, useAvailabilitySubscription } from './availability-subscription';
import { callApi } from './client/api';
import { fetchAllPages } from './client/pagination';
import { invalidateQueries, queryClient } from './client/query-client';
import type { EventHandlers } from './client/socket';

interface AvailabilityRequest {
  type: ResourceType;
  /** The response contains every busy range that overlaps this. */
  window: UnixRange;
  fetchPage(cursor: string | undefined): Promise<Page<ResourceBusyTimes>>;
}

/** For each request in flight, the changes that have arrived since it was sent. */
const changeBuffers = new Set<AvailabilityChange[]>();

function createDayRequest(
  building: Building,
  type: ResourceType,
  date: LocalDate,
): AvailabilityRequest {
  const day = getDayRange(date, building.timezone);
  return {
    type,
    window: formatUnixRange(getAvailabilityWindow(day, building.timezone)),
    fetchPage: (cursor) =>
      callApi('getAvailability', { buildingId: building.id, type, ...formatIsoRange(day), cursor }),
  };
}

function createParkingRequest(building: Building, today: LocalDate): AvailabilityRequest {
  return {
    type: 'parking',
    window: formatUnixRange(getBookingWindow(today, building.timezone)),
    fetchPage: (cursor) => callApi('getParkingAvailability', { buildingId: building.id, cursor }),
  };
}

/** The response can be older than events that overtook it, so those are applied to it. */
async function fetchBusyTimes(request: AvailabilityRequest): Promise<ResourceBusyTimes[]> {
  const buffer: AvailabilityChange[] = [];
  changeBuffers.add(buffer);
  const items = await fetchAllPages(request.fetchPage).finally(() => changeBuffers.delete(buffer));
  const changes = buffer.filter(
    (change) => change.type === request.type && overlapsRange(change, request.window),
  );
  // A release is ambiguous: the range in the response can belong to a newer booking.
  const hasRelease = changes.some(({ isBusy }) => !isBusy);
  return hasRelease ? fetchBusyTimes(request) : changes.reduce(applyChange, items);
}

function parseSchedules(
  items: ResourceBusyTimes[],
  building: Building,
  window: UnixRange,
): ResourceSchedule[] {
  const schedules = applyOpeningHours(items.map(parseSchedule), building, parseUnixRange(window));
  return schedules.sort((a, b) => compareNames(a.resource.name, b.resource.name));
}

/**
 * Live schedules. The whole day is loaded, so changing the time or a filter needs no request.
 * For parking that holds for every bookable date, since each shows its number of free spaces.
 */
export function useSchedules(
  building: Building,
  type: ResourceType,
  date: LocalDate,
): UseQueryResult<ResourceSchedule[]> {
  const today = useClockStore(({ now }) => getLocalDate(now, building.timezone));
  const request =
    type === 'parking' && date >= today
      ? createParkingRequest(building, today)
      : createDayRequest(building, type, date);
  const [windowStart, windowEnd] = request.window;
  const selectSchedules = useCallback(
    (items: ResourceBusyTimes[]) => parseSchedules(items, building, [windowStart, windowEnd]),
    [building, windowStart, windowEnd],
  );
  useAvailabilitySubscription(building.id, type);
  return useQuery({
    queryKey: [...getAvailabilityKey({ buildingId: building.id, type }), request.window],
    queryFn: () => fetchBusyTimes(request),
    select: selectSchedules,
    meta: { maxStoredAgeMs: millisecondsInDay },
  });
}

/** Bypasses the cache, which is outdated while no screen is subscribed. */
export async function fetchRoomSchedules(
  building: Building,
  date: LocalDate,
): Promise<ResourceSchedule[]> {
  const request = createDayRequest(building, 'room', date);
  return parseSchedules(await fetchBusyTimes(request), building, request.window);
}

function handleChange(change: AvailabilityChange): void {
  for (const buffer of changeBuffers) buffer.push(change);

  const cachedQueries = queryClient.getQueriesData<ResourceBusyTimes[]>({
    queryKey: getAvailabilityKey(change),
    predicate: ({ queryKey }) => overlapsRange(change, queryKey.at(-1) as UnixRange),
  });
  for (const [queryKey, items] of cachedQueries) {
    if (items && isConsistentChange(items, change)) {
      queryClient.setQueryData(queryKey, applyChange(items, change));
    } else if (!queryClient.isFetching({ queryKey })) void invalidateQueries(queryKey);
  }
}

export const availabilityEventHandlers: EventHandlers = { 'availability:changed': handleChange };
