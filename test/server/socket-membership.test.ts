import { once } from 'node:events';
import { createSocketTransport } from '@lintel/app/src/adapters/socket-io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBuilding } from '../support/factories';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { insertTestUser } from '../support/stored-users';

const server = setUpServer();

test('rejects a handshake with an unknown token', async () => {
  await expect(connectSocket(server, { tokens: { accessToken: 'unknown' } })).rejects.toMatchObject(
    { data: { code: 'signed_out' } },
  );
});

test("the app's handshake carries the bearer header", async () => {
  const listener = { onConnect: vi.fn(), onDisconnect: vi.fn(), onEvent: vi.fn() };
  const connection = createSocketTransport(server.url).open(async () => 'token', listener);
  onTestFinished(connection.close);

  const [request] = await once(server.http.server, 'upgrade');

  expect(request.headers.authorization).toBe('Bearer token');
});

test("the app's socket connects with the next token after a rejection", async () => {
  const tokens = ['expired', (await insertTestUser(server)).tokens.accessToken];
  const onConnect = vi.fn();

  const connection = createSocketTransport(server.url).open(async () => tokens.shift(), {
    onConnect,
    onDisconnect: () => connection.connect(),
    onEvent: vi.fn(),
  });
  onTestFinished(connection.close);

  await expect.poll(() => onConnect).toHaveBeenCalledOnce();
});

test('tells an applicant of their approval', async () => {
  const { buildingId, manager, addApplicant } = await createBuilding(server);
  const applicant = await addApplicant();
  const { listPayloads } = await connectSocket(server, applicant);

  await manager.call('updateMember', { buildingId, userId: applicant.id, status: 'active' });

  await expect.poll(() => listPayloads('membership:changed')).toEqual([{ buildingId }]);
});

test("delivers none of the building's events to a removed member", async () => {
  const { buildingId, manager, addEmployee, addRoom } = await createBuilding(server);
  const employee = await addEmployee();
  const { socket, listPayloads } = await connectSocket(server, employee);
  await socket.emitWithAck('building:subscribe', { buildingId });
  await addRoom('Birch');
  await expect.poll(() => listPayloads('resources:changed')).toHaveLength(1);

  await manager.call('updateMember', { buildingId, userId: employee.id, status: 'removed' });
  await addRoom('Linden');

  // Events arrive in order, so this one proves that the one before it was withheld.
  await employee.call('updateProfile', { displayName: 'Mira' });
  await expect.poll(() => listPayloads('account:changed')).toHaveLength(1);
  expect(listPayloads('resources:changed')).toHaveLength(1);
});
