import type { RequestInput } from '@lintel/core/contract/api';
import type { BoardResource, DaySummary } from '@lintel/core/contract/board';
import type { Booking } from '@lintel/core/contract/bookings';
import type { Building } from '@lintel/core/contract/buildings';
import type { ResourceType } from '@lintel/core/contract/resources';
import { getDayRange, type LocalDate } from '@lintel/core/rules/building-time';
import { formatUnixRange, type UnixRange } from '@lintel/core/rules/time-ranges';
import { useQuery, type Query, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { Unsubscribe } from '../ports';
import { overlapsRange } from '../utils/availability-changes';
import { throttleTask } from '../utils/throttle';
import { useAvailabilitySubscription } from './availability-subscription';
import { reloadAfterWrite } from './bookings';
import { callApi } from './client/api';
import { callApiIdempotently } from './client/idempotency';
import { fetchAllPages } from './client/pagination';
import { MEMORY_ONLY, queryClient } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

// Availability events name nobody, so they cannot patch a manager's board. They mark its queries
// as outdated instead, and one throttled task reloads those.

const RELOAD_INTERVAL_MS = 2000;

/** What a query covers. It is the last part of the query's key. */
interface BoardScope {
  day: UnixRange;
  /** Undefined for the summary, which covers all types. */
  type?: ResourceType;
}

const outdatedQueries = new Set<Query>();
let requestReload: (() => void) | undefined;

async function reloadOutdatedQueries(): Promise<void> {
  const queries = new Set(outdatedQueries);
  outdatedQueries.clear();
  const filters = { predicate: (query: Query) => queries.has(query) };
  // Invalidation alone does not restart the first fetch of a query.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function startBoardService(): Unsubscribe {
  requestReload = throttleTask(reloadOutdatedQueries, RELOAD_INTERVAL_MS);
  return () => {
    requestReload = undefined;
    outdatedQueries.clear();
  };
}

function getBoardKey(buildingId: string, ...scope: BoardScope[]): QueryKey {
  return getBuildingKey(buildingId, 'bookings', 'board', ...scope);
}

function reloadMatchingQueries(
  buildingId: string,
  isAffected: (scope: BoardScope) => boolean,
): void {
  const queries = queryClient.getQueryCache().findAll({
    queryKey: getBoardKey(buildingId),
    predicate: ({ queryKey }) => isAffected(queryKey.at(-1) as BoardScope),
  });
  for (const query of queries) outdatedQueries.add(query);
  if (queries.length > 0) requestReload?.();
}

function reloadBoard({ buildingId }: { buildingId: string }): void {
  reloadMatchingQueries(buildingId, () => true);
}

export function useBoard(
  { id: buildingId, timezone }: Building,
  type: ResourceType,
  date: LocalDate,
): UseQueryResult<BoardResource[]> {
  useAvailabilitySubscription(buildingId, type, reloadBoard);
  return useQuery({
    queryKey: getBoardKey(buildingId, { day: formatUnixRange(getDayRange(date, timezone)), type }),
    queryFn: () =>
      fetchAllPages((cursor) => callApi('getBoard', { buildingId, type, date, cursor })),
    // Other people's names and plates are not needed offline.
    meta: MEMORY_ONLY,
  });
}

export function useDaySummary(
  { id: buildingId, timezone }: Building,
  date: LocalDate,
): UseQueryResult<DaySummary> {
  useAvailabilitySubscription(buildingId, 'room');
  useAvailabilitySubscription(buildingId, 'office');
  // Subscriptions are sent in order, so one reload after the last covers all three.
  useAvailabilitySubscription(buildingId, 'parking', reloadBoard);
  return useQuery({
    queryKey: getBoardKey(buildingId, { day: formatUnixRange(getDayRange(date, timezone)) }),
    queryFn: () => callApi('getDaySummary', { buildingId, date }),
  });
}

export async function createMemberBooking(
  buildingId: string,
  input: RequestInput<'createMemberBooking'>,
): Promise<Booking> {
  const write = callApiIdempotently('createMemberBooking', input);
  const booking = await reloadAfterWrite(buildingId, write);
  // The id belonged to a booking that was made, despite a lost response, and then cancelled.
  return booking.status === 'cancelled' ? createMemberBooking(buildingId, input) : booking;
}

export function moveMemberBooking(
  buildingId: string,
  input: RequestInput<'moveMemberBooking'>,
): Promise<Booking> {
  return reloadAfterWrite(buildingId, callApi('moveMemberBooking', input));
}

export async function cancelMemberBooking(
  buildingId: string,
  input: RequestInput<'cancelMemberBooking'>,
): Promise<void> {
  await reloadAfterWrite(buildingId, callApi('cancelMemberBooking', input));
}

export const boardEventHandlers: EventHandlers = {
  'availability:changed': (change) =>
    reloadMatchingQueries(
      change.buildingId,
      ({ day, type = change.type }) => type === change.type && overlapsRange(change, day),
    ),
  'board:changed': reloadBoard,
  // Also sent when a member changes their name or plate.
  'members:changed': reloadBoard,
};
