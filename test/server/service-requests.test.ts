import { randomUUID } from 'node:crypto';
import type { Service } from '@lintel/core/contract/services';
import { beforeEach, expect, test } from 'vitest';
import { insertTestBuilding, readExportedRows } from '../support/deletion';
import type { TestUser } from '../support/factories';
import { countOutcomes, getOutcome, runInParallel } from '../support/outcomes';
import { addService, requestService } from '../support/services';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember } from '../support/stored-users';
import { getParisInstant } from '../support/time';

const server = setUpServer();

let buildingId: string;
let manager: TestUser;
let employee: TestUser;
let service: Service;

beforeEach(async () => {
  const building = await insertTestBuilding(server);
  ({ buildingId, manager } = building);
  employee = await insertTestMember(server, buildingId);
  service = await addService(building);
});

async function listNotificationKinds(user: TestUser) {
  return (await user.call('listNotifications', {})).items.map((item) => item.kind);
}

async function createRequestScope() {
  return { buildingId, requestId: (await requestService(employee, service)).id };
}

test('simultaneous repeats of an id make one request and one notification', async () => {
  const id = randomUUID();

  await runInParallel(5, () => requestService(employee, service, { id }));

  expect(await manager.call('countOpenServiceRequests', { buildingId })).toEqual({ count: 1 });
  expect((await manager.call('listNotifications', {})).items).toMatchObject([
    { kind: 'service_requested', count: 1 },
  ]);
});

test("the id of another person's request is a conflict", async () => {
  const { id } = await requestService(manager, service);

  expect(await getOutcome(requestService(employee, service, { id }))).toBe('id_conflict');
});

test('members list only their own requests', async () => {
  await requestService(manager, service);
  const request = await requestService(employee, service);

  expect((await employee.call('listOwnServiceRequests', { buildingId })).items).toEqual([request]);
});

test.each([
  ['listServiceRequests', ['First', 'Second']],
  ['listOwnServiceRequests', ['Second', 'First']],
] as const)('%s pages in the order %j', async (endpoint, expectedTexts) => {
  await requestService(manager, service, { text: 'First' });
  server.clock.set(getParisInstant('07:05'));
  await requestService(manager, service, { text: 'Second' });

  const firstPage = await manager.call(endpoint, { buildingId, limit: 1 });
  const secondPage = await manager.call(endpoint, { buildingId, cursor: firstPage.nextCursor! });

  expect([...firstPage.items, ...secondPage.items].map((item) => item.text)).toEqual(expectedTexts);
});

test.each([
  ['done', 'service_request_done'],
  ['cancelled', 'service_request_declined'],
] as const)('closing as %s moves the notification to the requester', async (status, kind) => {
  await manager.call('closeServiceRequest', { ...(await createRequestScope()), status });

  expect(await listNotificationKinds(employee)).toEqual([kind]);
  expect(await listNotificationKinds(manager)).toEqual([]);
});

test('cancelling twice succeeds and notifies the managers once', async () => {
  const scope = await createRequestScope();

  await employee.call('cancelServiceRequest', scope);
  await employee.call('cancelServiceRequest', scope);

  expect(await listNotificationKinds(manager)).toEqual(['service_request_cancelled']);
});

test('of a simultaneous cancellation and completion, one succeeds', async () => {
  const scope = await createRequestScope();

  const responses = await Promise.all([
    employee.send('cancelServiceRequest', scope),
    manager.send('closeServiceRequest', { ...scope, status: 'done' }),
  ]);

  expect(countOutcomes(responses)).toEqual({ success: 1, service_request_closed: 1 });
});

test('deactivating a service leaves its requests in the queue', async () => {
  const request = await requestService(employee, service);

  await manager.call('updateService', { buildingId, serviceId: service.id, active: false });

  expect((await manager.call('listServiceRequests', { buildingId })).items).toEqual([request]);
});

test.each([
  [0, 'invalid_input'],
  [500, 'success'],
  [501, 'invalid_input'],
])('a text of %i characters gives %s', async (length, expectedOutcome) => {
  const request = requestService(employee, service, { text: 'a'.repeat(length) });

  expect(await getOutcome(request)).toBe(expectedOutcome);
});

test('the deletion preview counts the open requests that would be cancelled', async () => {
  const { id: requestId } = await requestService(employee, service);
  await employee.call('cancelServiceRequest', { buildingId, requestId });
  await requestService(employee, service);

  const { counts } = await employee.call('previewDeletion', {});

  expect(counts).toMatchObject({ openServiceRequests: 1, serviceRequests: 2 });
});

test('a deletion request cancels open requests and hides the requester', async () => {
  await requestService(employee, service);

  await employee.call('requestDeletion', {});

  const { items } = await manager.call('listServiceRequests', { buildingId, status: 'cancelled' });
  expect(items).toMatchObject([{ userId: null, userName: 'Deleted user' }]);
});

test('the export names the service of each request', async () => {
  const { text } = await requestService(employee, service);

  expect(await readExportedRows(employee, 'service_requests')).toMatchObject([
    { text, serviceName: 'Concierge' },
  ]);
});
