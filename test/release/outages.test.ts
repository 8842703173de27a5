import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getChannelScope } from '../support/chat';
import { sendMessage } from '../support/chat-server';
import { createBuilding, createUser } from '../support/factories';
import { downloadMedia, uploadPhoto } from '../support/media';
import { getOutcome } from '../support/outcomes';
import { connectSocket } from '../support/socket-client';
import { waitUntil } from '../support/wait';
import { startCluster, type Cluster } from './support/cluster';
import { startMixedLoad } from './support/mixed-load';

let cluster: Cluster;

beforeAll(async () => {
  cluster = await startCluster();
});

afterAll(() => cluster.stop());

async function restoreDatabase(serverIndex: number) {
  cluster.databaseProxies[serverIndex].restore();
  const { http } = cluster.servers[serverIndex];
  await waitUntil('a healthy process', async () => (await http.get('/health')).status === 200);
}

describe('under load', () => {
  test.each(['resetConnections', 'stall'] as const)(
    'the database fault %s gives 503 and loses nothing',
    async (fault) => {
      const load = await startMixedLoad(cluster);

      for (const proxy of cluster.databaseProxies) proxy[fault]();
      await load.waitForOutcome('unavailable');
      const health = await cluster.servers[0].http.get('/health');
      await Promise.all([restoreDatabase(0), restoreDatabase(1)]);

      expect(health.status).toBe(503);
      await load.stopAndVerify();
    },
  );

  test('mail is sent when the mail server returns', async () => {
    const load = await startMixedLoad(cluster);

    cluster.mailProxy.resetConnections();
    const user = await createUser(cluster.servers[0]);
    await waitUntil('a failed mail job', async () => {
      const { rowCount } = await cluster.pool.query(
        `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_verification_code' AND last_error IS NOT NULL`,
      );
      return rowCount;
    });
    cluster.mailProxy.restore();

    await cluster.installation.mailbox.readMail(user.email, /Confirm/);
    await load.stopAndVerify();
  });

  test('an unwritable DATA_DIR fails only uploads, with 503', async () => {
    const { DATA_DIR } = cluster.installation.settings;
    const load = await startMixedLoad(cluster);
    const { manager } = load.building;

    // Permissions would not stop root, so a file replaces the directory.
    await rename(DATA_DIR, `${DATA_DIR}.moved`);
    await writeFile(DATA_DIR, '');
    const uploadOutcome = await getOutcome(uploadPhoto(manager));
    await load.stopAndVerify();
    await rm(DATA_DIR);
    await rename(`${DATA_DIR}.moved`, DATA_DIR);

    expect(uploadOutcome).toBe('unavailable');
    expect((await downloadMedia(manager, await uploadPhoto(manager))).status).toBe(200);
  });
});

describe('a process that missed events', () => {
  /** The manager calls the first process, and both sockets are on the second. */
  async function joinChannel() {
    const { buildingId, manager, addEmployee } = await createBuilding(cluster.servers[0]);
    const employee = await addEmployee();
    const channel = await getChannelScope(manager, buildingId);
    const managerConnection = await connectSocket(cluster.servers[1], manager);
    const employeeConnection = await connectSocket(cluster.servers[1], employee);
    for (const { socket } of [managerConnection, employeeConnection]) {
      await socket.emitWithAck('conversation:join', channel);
    }
    return { buildingId, manager, employee, channel, managerConnection, employeeConnection };
  }

  test('sends a removed member nothing, and makes its clients reconnect', async () => {
    const { buildingId, manager, employee, channel, managerConnection, employeeConnection } =
      await joinChannel();
    const disconnectReason = new Promise((resolve) =>
      managerConnection.socket.once('disconnect', resolve),
    );

    cluster.databaseProxies[1].resetConnections();
    await manager.call('updateMember', { buildingId, userId: employee.id, status: 'removed' });
    await restoreDatabase(1);
    managerConnection.socket.emit('message:send', { ...channel, id: randomUUID(), text: 'Hello' });

    expect(await disconnectReason).toBe('transport close');
    expect(employeeConnection.listPayloads('message:new')).toEqual([]);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('relays events again, from process %i to %i', async (senderIndex, receiverIndex) => {
    const { buildingId, manager } = await createBuilding(cluster.servers[0]);
    const channel = await getChannelScope(manager, buildingId);
    const { socket, listPayloads } = await connectSocket(cluster.servers[receiverIndex], manager);
    await socket.emitWithAck('conversation:join', channel);

    const message = await sendMessage(cluster.servers[senderIndex], manager, channel);

    expect(await waitUntil('a message', () => listPayloads('message:new')[0])).toEqual(message);
  });
});

test('a process stops cleanly while its database is unreachable', async () => {
  cluster.databaseProxies[1].resetConnections();
  await cluster.servers[1].http.get('/health');

  expect((await cluster.servers[1].stop()).exitCode).toBe(0);
});
