import { getMediaId } from '@lintel/core/contract/media';
import { addFloorPlan } from '../../support/floor-plans';
import type { MarkerSource } from './marker-source';

export const floorPlanMarkers: MarkerSource = {
  async fillFields({ building: { buildingId, addRoom }, person, createMarker, trackMarker }) {
    const floor = createMarker('floor plan label', 'kept');
    const plan = await addFloorPlan({ buildingId, manager: person }, floor);
    trackMarker('floor plan image', 'kept', getMediaId(plan.imageUrl));
    const room = await addRoom('Pinned room', { floor });
    await person.call('savePin', { buildingId, planId: plan.id, resourceId: room.id, x: 0, y: 0 });
  },

  readAsOthers: ({ building: { buildingId }, colleague }) =>
    colleague.call('listFloorPlans', { buildingId }),
};
