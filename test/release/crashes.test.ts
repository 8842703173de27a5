import { afterAll, beforeAll, expect, test } from 'vitest';
import { getChannelScope, listMessageTexts } from '../support/chat';
import { sendMessage } from '../support/chat-server';
import { createBuilding, createUser, type TestUser } from '../support/factories';
import { uploadPhoto } from '../support/media';
import { startAnotherSession } from '../support/sessions';
import { waitUntil } from '../support/wait';
import { startCluster, type Cluster } from './support/cluster';
import { RECOVERY_TIMEOUT_MS, startMixedLoad } from './support/mixed-load';

let cluster: Cluster;

beforeAll(async () => {
  cluster = await startCluster();
});

afterAll(() => cluster.stop());

function listMails({ email }: TestUser, subject: RegExp) {
  return cluster.installation.mailbox.messages.filter(
    (mail) => mail.to === email && subject.test(mail.subject),
  );
}

function killServers() {
  return Promise.all(cluster.servers.map((server) => server.kill()));
}

function replaceServers() {
  return Promise.all([cluster.replaceServer(0), cluster.replaceServer(1)]);
}

async function countRows(query: string, values: unknown[] = []) {
  return (await cluster.pool.query(query, values)).rowCount;
}

test('an erasure that a kill interrupted is completed once by two starting processes', async () => {
  const user = await createUser(cluster.servers[0]);
  await uploadPhoto(user);
  await user.call('requestDeletion', {});
  const session = await startAnotherSession(cluster.servers[0], user);
  // The receipt is an erasure's last write, so this lock stops it just before its commit.
  const lockHolder = await cluster.pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE erasure_receipts');
  // The response waits for the user's lock, which the erasure can take first and hold until the kill.
  const settledRequest = Promise.allSettled([session.call('expediteErasure', {})]);
  await waitUntil('a blocked erasure', () =>
    countRows(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND starts_with(query, 'insert into "erasure_receipts"')`,
    ),
  );

  await killServers();
  await settledRequest;
  lockHolder.release(true);
  await replaceServers();
  await waitUntil(
    'a sent receipt',
    async () => (await countRows('SELECT FROM erasure_receipts')) === 0,
  );

  expect(await countRows('SELECT FROM users WHERE id = $1', [user.id])).toBe(0);
  expect(listMails(user, /has been erased/)).toHaveLength(1);
});

test('a job that a killed process held is run by another', async () => {
  cluster.mailProxy.resetConnections();
  cluster.mailProxy.stall();
  const user = await createUser(cluster.servers[0]);
  await waitUntil('a mail job in progress', cluster.mailProxy.hasConnections);

  await killServers();
  cluster.mailProxy.restore();
  await replaceServers();

  await expect
    .poll(() => listMails(user, /Confirm/), { timeout: RECOVERY_TIMEOUT_MS })
    .toHaveLength(1);
});

test('a message that is resent after a restart is stored once', async () => {
  const { buildingId, manager } = await createBuilding(cluster.servers[0]);
  const channel = await getChannelScope(manager, buildingId);
  const message = await sendMessage(cluster.servers[1], manager, channel, { text: 'Hello' });

  await cluster.servers[1].kill();
  await cluster.replaceServer(1);
  const repeatedMessage = await sendMessage(cluster.servers[1], manager, channel, {
    id: message.id,
    text: 'Hello',
  });

  expect(repeatedMessage).toEqual(message);
  expect(await listMessageTexts(manager, channel)).toEqual(['Hello']);
});

test('a process that is killed under load loses nothing', async () => {
  const load = await startMixedLoad(cluster);

  await cluster.servers[1].kill();
  await load.waitForOutcome('no_response');
  await cluster.replaceServer(1);

  await load.stopAndVerify();
});
