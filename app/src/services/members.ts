import type { RequestInput, ResponseBody } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import type { Member } from '@lintel/core/contract/members';
import { isActiveManager } from '@lintel/core/rules/membership-rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reloadBuildings } from './buildings';
import { callApi } from './client/api';
import { usePagedQuery, type PagedQuery } from './client/pagination';
import { invalidateQueries, MEMORY_ONLY } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';

function reloadMembers({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getBuildingKey(buildingId, 'members'));
}

export function useMembers({
  buildingId,
  ...filter
}: RequestInput<'listMembers'>): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: getBuildingKey(buildingId, 'members', 'list', filter),
    fetchPage: (cursor) => callApi('listMembers', { buildingId, ...filter, cursor }),
    keepsPreviousItems: Boolean(filter.search),
    // Other people's names and addresses are not needed offline.
    meta: MEMORY_ONLY,
  });
}

/** Has no data for an employee. */
export function useMemberCounts(building: Building): UseQueryResult<ResponseBody<'countMembers'>> {
  return useQuery({
    queryKey: getBuildingKey(building.id, 'members', 'counts', building.role),
    queryFn: () => callApi('countMembers', { buildingId: building.id }),
    enabled: isActiveManager(building),
  });
}

export function useIsOnlyMember(building: Building): boolean {
  return useMemberCounts(building).data?.active === 1;
}

export function usePendingMemberCount(building: Building): number | undefined {
  return useMemberCounts(building).data?.pending;
}

export async function updateMember(input: RequestInput<'updateMember'>): Promise<void> {
  await callApi('updateMember', input);
  // The caller may have changed their own role.
  await Promise.all([reloadMembers(input), reloadBuildings()]);
}

/** Returns the ids of the users whose request was still pending. */
export async function reviewJoinRequests(
  input: RequestInput<'reviewJoinRequests'>,
): Promise<string[]> {
  const { userIds } = await callApi('reviewJoinRequests', input);
  await reloadMembers(input);
  return userIds;
}

export const memberEventHandlers: EventHandlers = { 'members:changed': reloadMembers };
