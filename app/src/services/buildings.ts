import type { RequestInput } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import { ApiError } from '@lintel/core/contract/errors';
import { QueryObserver, queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import type { Unsubscribe } from '../ports';
import { selectBuilding, useBuildingStore } from '../stores/building';
import { showToast } from '../stores/toast';
import { callApi } from './client/api';
import { fetchAllPages } from './client/pagination';
import { invalidateQueries, queryClient } from './client/query-client';
import { BUILDING_DATA_KEY, BUILDING_LIST_KEY } from './client/query-keys';
import type { EventHandlers } from './client/socket';

function fetchBuildings(): Promise<Building[]> {
  return fetchAllPages((cursor) => callApi('listBuildings', { cursor }));
}

const buildingListQuery = queryOptions({ queryKey: BUILDING_LIST_KEY, queryFn: fetchBuildings });

export function useBuildings(): UseQueryResult<Building[]> {
  return useQuery(buildingListQuery);
}

export function reloadBuildings(): Promise<void> {
  return invalidateQueries(BUILDING_LIST_KEY);
}

/** Returns the user's building of that name and address if there is one, as after a lost response. */
export async function createBuilding(input: RequestInput<'createBuilding'>): Promise<Building> {
  const existingBuilding = (await fetchBuildings()).find(
    ({ role, name, addressLabel }) =>
      role === 'manager' && name === input.name && addressLabel === input.addressLabel,
  );
  const building = existingBuilding ?? (await callApi('createBuilding', input));
  await reloadBuildings();
  return building;
}

export async function updateBuilding(input: RequestInput<'updateBuilding'>): Promise<void> {
  await callApi('updateBuilding', input);
  await reloadBuildings();
}

/** Returns undefined if a manager has already rejected the request. */
export async function joinBuilding(
  input: RequestInput<'joinBuilding'>,
): Promise<Building | undefined> {
  const { buildingId } = await callApi('joinBuilding', input);
  const buildings = await fetchBuildings();
  await queryClient.cancelQueries({ queryKey: BUILDING_LIST_KEY });
  queryClient.setQueryData(BUILDING_LIST_KEY, buildings);
  return buildings.find((building) => building.id === buildingId);
}

/** Selects a building of which the user is an active member, unless it is open already. */
export async function switchToBuilding(buildingId: string): Promise<void> {
  const isTarget = (building: Building | null): boolean =>
    building?.id === buildingId && building.status === 'active';
  if (isTarget(useBuildingStore.getState().building)) return;

  const building = (await queryClient.fetchQuery(buildingListQuery)).find(isTarget);
  if (!building) throw new ApiError('not_member', `No active membership in building ${buildingId}`);
  selectBuilding(building);
}

function returnToBuildingChoice(): Promise<void> {
  selectBuilding(null);
  return reloadBuildings();
}

export async function leaveBuilding(buildingId: string): Promise<void> {
  await callApi('leaveBuilding', { buildingId });
  await returnToBuildingChoice();
}

export async function deleteBuilding(buildingId: string): Promise<void> {
  await callApi('deleteBuilding', { buildingId });
  await returnToBuildingChoice();
}

export async function regenerateInviteCode(buildingId: string): Promise<void> {
  await callApi('regenerateInviteCode', { buildingId });
  await reloadBuildings();
}

function updateSelectedBuilding(buildings: Building[]): void {
  const selected = useBuildingStore.getState().building;
  if (!selected) return;
  const current = buildings.find((building) => building.id === selected.id);
  selectBuilding(current ?? null);
  if (!current) {
    const messageKey =
      selected.status === 'pending' ? 'buildings.requestEnded' : 'buildings.membershipEnded';
    showToast(t(messageKey, { name: selected.name }), { tone: 'info' });
  }
}

function listActiveIds(buildings: Building[]): string[] {
  return buildings.filter(({ status }) => status === 'active').map(({ id }) => id);
}

function removeInaccessibleData(buildings: Building[]): void {
  const activeIds = listActiveIds(buildings);
  queryClient.removeQueries({
    queryKey: BUILDING_DATA_KEY,
    predicate: ({ queryKey: [, buildingId] }) => !activeIds.includes(String(buildingId)),
  });
}

export function observeBuildingList(listener: (buildings: Building[]) => void): Unsubscribe {
  return new QueryObserver(queryClient, buildingListQuery).subscribe((result) => {
    // A stored list can be older than the stored selection.
    if (!result.isSuccess || result.fetchStatus !== 'idle' || result.isStale) return;
    listener(result.data);
  });
}

/** Applies approvals, role changes and removals whenever the server sends the building list. */
export function startBuildingListService(): Unsubscribe {
  return observeBuildingList((buildings) => {
    updateSelectedBuilding(buildings);
    removeInaccessibleData(buildings);
  });
}

/** For data outside the query cache that must be wiped when a membership ends. */
export function watchActiveBuildingIds(listener: (buildingIds: string[]) => void): Unsubscribe {
  return observeBuildingList((buildings) => listener(listActiveIds(buildings)));
}

export const buildingEventHandlers: EventHandlers = {
  'building:changed': reloadBuildings,
  'membership:changed': reloadBuildings,
};
