import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  test("lists one type's resources by name", async () => {
    const { buildingId, manager, addRoom, addParkingSpace } = await createBuilding(backend);
    const linden = await addRoom('Linden');
    const birch = await addRoom('Birch');
    await addParkingSpace();

    const { items } = await manager.call('listResources', { buildingId, type: 'room' });

    expect(items).toEqual([birch, linden]);
  });

  test('rejects a name that the floor already has in another case', async () => {
    const { addRoom } = await createBuilding(backend);
    await addRoom('Birch');

    await expect(addRoom('BIRCH')).rejects.toMatchObject({ code: 'duplicate_resource' });
  });

  test('stores repeated spaces in a name as one', async () => {
    const { addRoom } = await createBuilding(backend);

    expect(await addRoom('North   wing')).toMatchObject({ name: 'North wing' });
  });

  test.each([
    ['Floor 2', '2'],
    ['level −1', '-1'],
    ['Floor 2 East', 'Floor 2 East'],
  ])('stores the floor "%s" as "%s"', async (floor, expectedFloor) => {
    const { addRoom } = await createBuilding(backend);

    expect((await addRoom('Birch', { floor })).floor).toBe(expectedFloor);
  });

  test('changes only the given fields', async () => {
    const { buildingId, manager, addRoom } = await createBuilding(backend);
    const room = await addRoom('Birch', { equipment: ['Screen'] });

    expect(
      await manager.call('updateResource', { buildingId, resourceId: room.id, capacity: 12 }),
    ).toEqual({ ...room, capacity: 12 });
  });

  test('lists a deactivated resource to managers only', async () => {
    const { buildingId, manager, addEmployee, addRoom } = await createBuilding(backend);
    const employee = await addEmployee();
    const room = await addRoom('Birch', { active: false });

    expect((await manager.call('listResources', { buildingId })).items).toEqual([room]);
    expect((await employee.call('listResources', { buildingId })).items).toEqual([]);
  });

  test('sends resources:changed to a subscribed member', async () => {
    const { buildingId, addEmployee, addRoom } = await createBuilding(backend);
    const socket = await openSocket(backend, await addEmployee());
    await socket.emitCommand('building:subscribe', { buildingId });

    await addRoom();

    await expect.poll(() => socket.listPayloads('resources:changed')).toEqual([{ buildingId }]);
  });
});
