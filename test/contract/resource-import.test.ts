import { expect, test } from 'vitest';
import { createDeskCsv, createResourceCsv, parseCsv } from '../support/csv';
import { createBuilding } from '../support/factories';
import { describeBackends } from './support/backends';

describeBackends((backend) => {
  async function setUpBuilding() {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    return {
      ...building,
      importCsv: (csv: string) => manager.call('importResources', { buildingId, csv }),
      listResources: async () => (await manager.call('listResources', { buildingId })).items,
    };
  }

  test('a preview returns the rows as read and writes nothing', async () => {
    const { buildingId, manager, listResources } = await setUpBuilding();
    const csv = createResourceCsv('parking,P01,-1,,,');

    const { rows } = await manager.call('importResources', { buildingId, csv, preview: 'true' });

    expect(rows).toMatchObject([{ line: 2, name: 'P01', capacity: 1, action: 'create' }]);
    expect(await listResources()).toEqual([]);
  });

  test('an import updates a matching resource and adds the others', async () => {
    const { addRoom, importCsv, listResources } = await setUpBuilding();
    const birch = await addRoom('Birch');

    await importCsv(createResourceCsv('room,BIRCH,2,12,,', 'room,Oak,2,4,Screen,'));

    expect(await listResources()).toMatchObject([
      { ...birch, capacity: 12 },
      { name: 'Oak', capacity: 4, equipment: ['Screen'], active: true },
    ]);
  });

  test('one bad line prevents the whole import', async () => {
    const { importCsv, listResources } = await setUpBuilding();

    await expect(importCsv(`${createDeskCsv(2)}\nroom,Oak,2,many,,`)).rejects.toMatchObject({
      code: 'invalid_input',
      message: 'Nothing was imported. Line 4: capacity "many" is invalid',
      details: { rows: [{ line: 4 }] },
    });
    expect(await listResources()).toEqual([]);
  });

  test('importing an export changes nothing', async () => {
    const { buildingId, manager, addRoom, importCsv, listResources } = await setUpBuilding();
    await addRoom('Birch', { equipment: ['Screen, 55"'] });
    await addRoom('=1+1', { active: false });
    const expectedResources = await listResources();

    await importCsv(await manager.call('exportResources', { buildingId }));

    expect(await listResources()).toEqual(expectedResources);
  });

  test('an export escapes a formula, but not a negative floor', async () => {
    const { buildingId, manager, addParkingSpace } = await setUpBuilding();
    await addParkingSpace('=1+1');

    const csv = await manager.call('exportResources', { buildingId });

    expect(parseCsv(csv)).toMatchObject([{ name: "'=1+1", floor: '-1' }]);
  });

  test('the template can be imported', async () => {
    const { buildingId, manager, importCsv } = await setUpBuilding();

    const { rows } = await importCsv(await manager.call('getResourceTemplate', { buildingId }));

    expect(rows.map(({ type }) => type)).toEqual(['room', 'office', 'parking']);
  });

  test('a numbered run skips the names that its floor has', async () => {
    const { buildingId, manager, addParkingSpace, listResources } = await setUpBuilding();
    const space = await addParkingSpace('P02', { equipment: ['Accessible'] });

    const counts = await manager.call('createNumberedResources', {
      buildingId,
      type: 'parking',
      firstName: 'P01',
      lastName: 'P03',
      floor: '-1',
      capacity: 1,
    });

    expect(counts).toEqual({ createdCount: 2, skippedCount: 1 });
    expect(await listResources()).toMatchObject([{ name: 'P01' }, space, { name: 'P03' }]);
  });
});
