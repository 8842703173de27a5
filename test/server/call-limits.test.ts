import { CALLS_PER_USER, CREATIONS_PER_USER } from '@lintel/server/call-limits';
import { consumeProcessRateLimit, type RateLimit } from '@lintel/server/rate-limit';
import { expect, test } from 'vitest';
import { bookResource } from '../support/booking-scenario';
import { insertTestBuilding } from '../support/deletion';
import { getOutcome, runInParallel } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { insertTestMember, insertTestUser } from '../support/stored-users';
import { getParisRange } from '../support/time';

const server = setUpServer();

function exhaustLimit(limit: RateLimit, user: { id: string }) {
  return runInParallel(limit.maxAttempts, () => consumeProcessRateLimit(limit, user.id));
}

test('a user beyond the call limit is told when to retry', async () => {
  const user = await insertTestUser(server);
  await exhaustLimit(CALLS_PER_USER, user);

  const { status, headers } = await user.send('getProfile', {});

  expect(status).toBe(429);
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

test('a user beyond the creation limit can read but not book', async () => {
  const { buildingId, addRoom } = await insertTestBuilding(server);
  const room = await addRoom();
  const member = await insertTestMember(server, buildingId);
  await exhaustLimit(CREATIONS_PER_USER, member);

  expect(await getOutcome(bookResource(member, room, getParisRange('10:00', '11:00')))).toBe(
    'try_later',
  );
  expect(await getOutcome(member.call('getProfile', {}))).toBe('success');
});

test("a user's 101st socket is refused", async () => {
  const user = await insertTestUser(server);
  await runInParallel(100, () => connectSocket(server, user));

  await expect(connectSocket(server, user)).rejects.toMatchObject({ data: { code: 'try_later' } });
});

test('a socket that floods the server is closed', async () => {
  const { socket } = await connectSocket(server, await insertTestUser(server));

  for (let count = 0; count < 6000; count += 1) socket.emit('unknown:event');

  await expect.poll(() => socket.connected).toBe(false);
});
