import type { FloorPlan, PinChange } from '@lintel/core/contract/floor-plans';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { showToast } from '../stores/toast';
import { applyPinChange } from '../utils/plan-pins';
import { describePlanError } from '../utils/plan-text';
import { compareFloors } from '../utils/text';
import { callApi } from './client/api';
import { loadWithUpdates, updateLiveQuery } from './client/live-query';
import { invalidateQueries } from './client/query-client';
import { getBuildingKey } from './client/query-keys';
import type { EventHandlers } from './client/socket';
import { saveFileForUpload, type LocalFile } from './files';
import { defineOutboxKind, useOutboxItems, type OutboxItem } from './outbox/queue';

type PlanTarget = Pick<FloorPlan, 'buildingId' | 'floor'>;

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
        return items.sort((a, b) => compareFloors(a.floor, b.floor));
      }),
  });
}

const planOutbox = defineOutboxKind<PlanTarget>({
  name: 'floor-plan',
  purpose: 'document',
  sendItem: async ({ payload, fileUrls: [imageUrl = ''] }) => {
    await callApi('saveFloorPlan', { ...payload, imageUrl });
    await reloadPlans(payload);
    showToast(t('floorPlans.image.saved'));
  },
  describeError: describePlanError,
});

export async function queueFloorPlan(target: PlanTarget, pickedFile: LocalFile): Promise<void> {
  const { buildingId } = target;
  const file = await saveFileForUpload(pickedFile, buildingId);
  planOutbox.enqueue({ buildingId, payload: target, files: [file] });
}

export function useQueuedFloorPlans(buildingId: string): OutboxItem<PlanTarget>[] {
  return useOutboxItems(planOutbox, buildingId);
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
