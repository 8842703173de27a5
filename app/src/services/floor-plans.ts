import type { FloorPlan, PinChange } from '@lintel/core/contract/floor-plans';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { TransferOptions } from '../file-store';
import { compareNames } from '../utils/text';
import { callApi } from './client/api';
import { loadWithUpdates, updateLiveQuery } from './client/live-query';
import { invalidateQueries } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';
import { applyPinChange } from '../utils/floor-plans';
import type { LocalFile } from './files';
import { uploadFile } from './media';

/** Nested under the resources' key, because moving a resource to another floor hides its pin. */
function getPlansKey(buildingId: string): QueryKey {
  return getBuildingKey(buildingId, 'resources', 'floor-plans');
}

function reloadPlans({ buildingId }: { buildingId: string }): Promise<void> {
  return invalidateQueries(getPlansKey(buildingId));
}

function storePinChange(change: PinChange): void {
  updateLiveQuery<FloorPlan[]>(getPlansKey(change.buildingId), (plans) =>
    plans.map((plan) => applyPinChange(plan, change)),
  );
}

export function useFloorPlans(buildingId: string): UseQueryResult<FloorPlan[]> {
  return useQuery({
    queryKey: getPlansKey(buildingId),
    queryFn: ({ queryKey }) =>
      loadWithUpdates(queryKey, async () => {
        const { items } = await callApi('listFloorPlans', { buildingId });
        return items.sort((a, b) => compareNames(a.floor, b.floor));
      }),
  });
}

export async function uploadFloorPlan(
  target: Pick<FloorPlan, 'buildingId' | 'floor'>,
  file: LocalFile,
  options: TransferOptions,
): Promise<void> {
  const { url } = await uploadFile(file, 'document', options);
  await callApi('saveFloorPlan', { ...target, imageUrl: url });
  await reloadPlans(target);
}

export async function deleteFloorPlan({ buildingId, id }: FloorPlan): Promise<void> {
  await callApi('deleteFloorPlan', { buildingId, planId: id });
  await reloadPlans({ buildingId });
}

export async function savePinChange(change: PinChange): Promise<void> {
  const { point, ...scope } = change;
  await (point ? callApi('savePin', { ...scope, ...point }) : callApi('deletePin', scope));
  storePinChange(change);
}

export const floorPlanEventHandlers: EventHandlers = {
  'floor-plans:changed': reloadPlans,
  'pin:changed': storePinChange,
};
