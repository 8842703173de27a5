import type { TestBuilding, TestUser } from './factories';
import { createJpeg, uploadFile } from './media';

export async function uploadPlanImage(user: TestUser, size = { width: 800, height: 600 }) {
  return (await uploadFile(user, 'document', await createJpeg(size))).url;
}

export async function addFloorPlan(
  { buildingId, manager }: Pick<TestBuilding, 'buildingId' | 'manager'>,
  floor = '2',
) {
  const imageUrl = await uploadPlanImage(manager);
  return manager.call('saveFloorPlan', { buildingId, floor, imageUrl });
}

/** Adds a plan of floor 2 with the room Birch on it. */
export async function addPinnedRoom(building: TestBuilding) {
  const plan = await addFloorPlan(building);
  const room = await building.addRoom('Birch', { floor: '2' });
  const scope = { buildingId: building.buildingId, planId: plan.id, resourceId: room.id };
  const pin = { resourceId: room.id, x: 0.25, y: 0.75 };
  await building.manager.call('savePin', { ...scope, ...pin });
  return { plan, room, scope, pin };
}
