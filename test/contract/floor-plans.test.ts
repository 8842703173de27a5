import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { addFloorPlan, addPinnedRoom } from '../support/floor-plans';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  async function setUpPlan() {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const listPlans = async () => (await manager.call('listFloorPlans', { buildingId })).items;
    return { ...building, ...(await addPinnedRoom(building)), listPlans };
  }

  test('replacing the image keeps the pins', async () => {
    const { plan, pin, listPlans, ...building } = await setUpPlan();

    const { imageUrl } = await addFloorPlan(building, plan.floor);

    expect(await listPlans()).toEqual([{ ...plan, imageUrl, pins: [pin] }]);
  });

  test('saving a pin again moves it', async () => {
    const { manager, scope, listPlans } = await setUpPlan();

    await manager.call('savePin', { ...scope, x: 1, y: 0 });

    expect(await listPlans()).toMatchObject([{ pins: [{ x: 1, y: 0 }] }]);
  });

  test('rejects a pin for a resource of another floor', async () => {
    const { manager, scope, addRoom } = await setUpPlan();
    const { id: resourceId } = await addRoom('Quay', { floor: '3' });

    await expect(
      manager.call('savePin', { ...scope, resourceId, x: 0, y: 0 }),
    ).rejects.toMatchObject({ code: 'floor_mismatch' });
  });

  test('omits the pin of a resource that has moved to another floor', async () => {
    const { buildingId, manager, room, listPlans } = await setUpPlan();

    await manager.call('updateResource', { buildingId, resourceId: room.id, floor: '3' });

    expect(await listPlans()).toMatchObject([{ pins: [] }]);
  });

  test('sends pin:changed for a deleted pin', async () => {
    const { buildingId, manager, scope, addEmployee } = await setUpPlan();
    const socket = await openSocket(backend, await addEmployee());
    await socket.emitCommand('building:subscribe', { buildingId });

    await manager.call('deletePin', scope);

    await expect
      .poll(() => socket.listPayloads('pin:changed'))
      .toContainEqual({ ...scope, point: null });
  });
});
