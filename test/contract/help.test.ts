import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import {
  fileHelpRequest,
  getRequestScope,
  HELP_FIELDS,
  resolveHelpRequest,
  setHelpStatus,
} from '../support/help';
import { uploadPhoto } from '../support/media';
import { DEFAULT_NOW } from '../support/time';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  test('files an open request with its photos in order', async () => {
    const { buildingId, manager } = await createBuilding(backend);
    const photoUrls = [await uploadPhoto(manager), await uploadPhoto(manager)];

    expect(await fileHelpRequest(manager, buildingId, { photoUrls })).toMatchObject({
      ...HELP_FIELDS,
      photoUrls,
      userId: manager.id,
      status: 'open',
      assigneeId: null,
    });
  });

  test('stores a resent request once', async () => {
    const { buildingId, manager } = await createBuilding(backend);
    const fields = { id: randomUUID(), photoUrls: [await uploadPhoto(manager)] };

    const [request] = await Promise.all([
      fileHelpRequest(manager, buildingId, fields),
      fileHelpRequest(manager, buildingId, fields),
    ]);

    expect((await manager.call('listHelpRequests', { buildingId })).items).toEqual([request]);
  });

  test('lists only their own requests to an employee', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();
    const ownRequest = await fileHelpRequest(employee, buildingId);
    await fileHelpRequest(manager, buildingId);

    expect((await employee.call('listHelpRequests', { buildingId })).items).toEqual([ownRequest]);
  });

  test('records each status change with its actor and note', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();
    const request = await resolveHelpRequest(manager, await fileHelpRequest(employee, buildingId));

    const { statusChanges } = await setHelpStatus(employee, request, 'open', 'Still dripping');

    expect(statusChanges).toEqual([
      { status: 'in_progress', actorName: 'Tomas Okafor', note: null, createdAt: DEFAULT_NOW },
      { status: 'resolved', actorName: 'Tomas Okafor', note: null, createdAt: DEFAULT_NOW },
      { status: 'open', actorName: 'Mira Holt', note: 'Still dripping', createdAt: DEFAULT_NOW },
    ]);
  });

  test('counts the requests that match a filter', async () => {
    const { buildingId, manager } = await createBuilding(backend);
    await fileHelpRequest(manager, buildingId, { category: 'cleaning' });
    await fileHelpRequest(manager, buildingId, { category: 'it' });
    const assignedRequest = await fileHelpRequest(manager, buildingId, { category: 'it' });
    await manager.call('updateHelpRequest', {
      ...getRequestScope(assignedRequest),
      assigneeId: manager.id,
    });

    expect(
      await manager.call('countHelpRequests', { buildingId, category: 'it', assignee: 'none' }),
    ).toEqual({ open: 1, in_progress: 0, resolved: 0, closed: 0 });
  });

  test('publishes a change to the requester', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();
    const request = await fileHelpRequest(employee, buildingId);
    const socket = await openSocket(backend, employee);

    await setHelpStatus(manager, request, 'in_progress');

    await expect
      .poll(() => socket.listPayloads('help-requests:changed'))
      .toContainEqual({ buildingId });
  });
});
