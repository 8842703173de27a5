import { expect, test } from 'vitest';
import { addDocument } from '../support/documents';
import { createBuilding } from '../support/factories';
import { fileHelpRequest, resolveHelpRequest } from '../support/help';
import { publishPost } from '../support/news';
import { addService, requestService } from '../support/services';
import { getParisInstant, getParisRange } from '../support/time';
import { describeBackends } from './support/backends';

describeBackends((backend) => {
  test("has only the caller's own bookings", async () => {
    const { buildingId, manager, addEmployee, addRoom } = await createBuilding(backend);
    const employee = await addEmployee();
    const { id: resourceId } = await addRoom();
    const booking = await manager.call('createBooking', {
      resourceId,
      ...getParisRange('10:00', '11:00'),
    });
    await employee.call('createBooking', { resourceId, ...getParisRange('11:00', '12:00') });

    const { bookings } = await manager.call('getHome', { buildingId });

    expect(bookings).toEqual({ items: [booking], nextCursor: null });
  });

  test("has only the caller's own unresolved help requests", async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const openRequest = await fileHelpRequest(manager, buildingId);
    await resolveHelpRequest(manager, await fileHelpRequest(manager, buildingId));
    await fileHelpRequest(await addEmployee(), buildingId);

    expect((await manager.call('getHome', { buildingId })).helpRequests).toEqual([openRequest]);
  });

  test('has the three latest posts', async () => {
    const building = await createBuilding(backend);
    for (const time of ['07:01', '07:02', '07:03', '07:04']) {
      backend.clock.set(getParisInstant(time));
      await publishPost(building, { title: time });
    }

    const { news } = await building.manager.call('getHome', { buildingId: building.id });

    expect(news.map(({ title }) => title)).toEqual(['07:04', '07:03', '07:02']);
  });

  test('has no manager tasks for an employee', async () => {
    const { buildingId, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();

    expect((await employee.call('getHome', { buildingId })).managerTasks).toBeNull();
  });

  test("counts a manager's queues and completed steps", async () => {
    const building = await createBuilding(backend);
    const { buildingId, manager } = building;
    await building.addApplicant();
    await building.addApplicant();
    await building.addRoom();
    await addDocument(building);
    await manager.call('createZone', { buildingId, name: 'Library', floor: '3' });
    await fileHelpRequest(manager, buildingId);
    await requestService(manager, await addService(building));

    expect((await manager.call('getHome', { buildingId })).managerTasks).toEqual({
      queueCounts: { joinRequests: 2, helpRequests: 1, serviceRequests: 1, messageReports: 0 },
      completedSteps: {
        resources: true,
        services: true,
        zones: true,
        documents: true,
        members: true,
      },
    });
  });

  test("ignores the records of the manager's other building", async () => {
    const otherBuilding = await createBuilding(backend);
    await otherBuilding.addApplicant();
    await otherBuilding.addRoom();
    const { buildingId, manager } = await createBuilding(backend, {}, otherBuilding.manager);

    expect((await manager.call('getHome', { buildingId })).managerTasks).toEqual({
      queueCounts: { joinRequests: 0, helpRequests: 0, serviceRequests: 0, messageReports: 0 },
      completedSteps: {
        resources: false,
        services: false,
        zones: false,
        documents: false,
        members: false,
      },
    });
  });
});
