import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { getOutcome } from '../support/outcomes';
import { addService, requestService } from '../support/services';
import { describeBackends } from './support/backends';

describeBackends((backend) => {
  test('only managers see a deactivated service', async () => {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const employee = await building.addEmployee();
    const service = await addService(building, { active: false });

    expect((await employee.call('listServices', { buildingId })).items).toEqual([]);
    expect((await manager.call('listServices', { buildingId })).items).toMatchObject([service]);
  });

  test.each([{ active: false }, { acceptsRequests: false }])(
    'a service with %o refuses requests',
    async (fields) => {
      const building = await createBuilding(backend);
      const service = await addService(building, fields);

      expect(await getOutcome(requestService(building.manager, service))).toBe(
        'requests_not_accepted',
      );
    },
  );

  test("a service counts only the caller's open requests", async () => {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const service = await addService(building);
    await addService(building, { name: 'Print room' });
    await requestService(await building.addEmployee(), service);
    await requestService(manager, service);
    const { id: requestId } = await requestService(manager, service);
    await manager.call('cancelServiceRequest', { buildingId, requestId });

    const { items } = await manager.call('listServices', { buildingId });

    expect(items.map((item) => item.ownOpenRequestCount)).toEqual([1, 0]);
  });

  test('a completed request cannot be cancelled', async () => {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    const { id: requestId } = await requestService(manager, await addService(building));
    await manager.call('closeServiceRequest', { buildingId, requestId, status: 'done' });

    const cancellation = manager.call('cancelServiceRequest', { buildingId, requestId });

    expect(await getOutcome(cancellation)).toBe('service_request_closed');
  });
});
