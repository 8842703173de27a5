import { hashToken } from '@lintel/server/crypto';
import { REFRESHES_PER_SESSION } from '@lintel/server/domains/accounts/rate-limits';
import { READS_PER_FEED } from '@lintel/server/domains/calendars/operations';
import {
  CALLS_PER_USER,
  CREATIONS_PER_USER,
  PUBLIC_CALLS_PER_IP,
} from '@lintel/server/rate-limits/call-limits';
import { consumeProcessRateLimit, type RateLimit } from '@lintel/server/rate-limits/counters';
import { expect, test } from 'vitest';
import { bookResource } from '../support/booking-scenario';
import { insertTestBuilding } from '../support/deletion';
import { countOutcomes, getOutcome, runInParallel } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { connectSocket } from '../support/socket-client';
import { insertTestMember, insertTestUser } from '../support/stored-users';
import { getParisInstant, getParisRange } from '../support/time';

const server = setUpServer();

function exhaustLimit(limit: RateLimit, subject: string) {
  for (let count = 0; count < limit.maxAttempts; count += 1) {
    consumeProcessRateLimit(server.clock, limit, subject);
  }
}

async function getSessionRow(user: { id: string }) {
  const { rows } = await server.context.pool.query('SELECT * FROM sessions WHERE user_id = $1', [
    user.id,
  ]);
  return rows[0];
}

test('a user beyond the call limit is told when to retry', async () => {
  const user = await insertTestUser(server);
  exhaustLimit(CALLS_PER_USER, user.id);

  const { status, headers } = await user.send('getProfile', {});

  expect(status).toBe(429);
  expect(headers['retry-after']).toBe('60');
});

test.each([
  ['07:00:59', 'try_later'],
  ['07:01:00', 'success'],
])(
  "by the server's clock, a call limit reached at 07:00 gives at %s %s",
  async (time, expected) => {
    const user = await insertTestUser(server);
    exhaustLimit(CALLS_PER_USER, user.id);

    server.clock.set(getParisInstant(time));

    expect(await getOutcome(user.call('getProfile', {}))).toBe(expected);
  },
);

test.each([
  ['07:14:59', { try_later: 7 }],
  ['07:15:00', { success: 6, try_later: 1 }],
])(
  "by the server's clock, a stored limit reached at 07:00 gives at %s %o",
  async (time, expected) => {
    const { email, send } = await insertTestUser(server);
    const requestCodes = () => runInParallel(7, () => send('requestSignInCode', { email }));
    await requestCodes();

    server.clock.set(getParisInstant(time));

    expect(countOutcomes(await requestCodes())).toEqual(expected);
  },
);

test('a user beyond the creation limit can read but not book', async () => {
  const { buildingId, addRoom } = await insertTestBuilding(server);
  const room = await addRoom();
  const member = await insertTestMember(server, buildingId);
  exhaustLimit(CREATIONS_PER_USER, member.id);

  expect(await getOutcome(bookResource(member, room, getParisRange('10:00', '11:00')))).toBe(
    'try_later',
  );
  expect(await getOutcome(member.call('getProfile', {}))).toBe('success');
});

test('an address beyond the limit on public calls cannot refresh, sign out or read a feed', async () => {
  const remoteAddress = '192.0.2.1';
  exhaustLimit(PUBLIC_CALLS_PER_IP, remoteAddress);

  const responses = await Promise.all([
    server.http.inject({ remoteAddress, method: 'POST', url: '/auth/refresh' }),
    server.http.inject({ remoteAddress, method: 'POST', url: '/auth/logout' }),
    server.http.inject({ remoteAddress, url: '/calendar-feeds/unknown/bookings.ics' }),
  ]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([429, 429, 429]);
});

test('a refresh beyond the limit leaves the session unchanged', async () => {
  const user = await insertTestUser(server);
  const session = await getSessionRow(user);
  exhaustLimit(REFRESHES_PER_SESSION, session.id);

  expect(await getOutcome(user.call('refreshSession', user.tokens))).toBe('try_later');
  expect(await getSessionRow(user)).toEqual(session);
});

test('a feed beyond its limit is refused', async () => {
  const { buildingId } = await insertTestBuilding(server);
  const member = await insertTestMember(server, buildingId);
  const { url } = await member.call('createCalendarFeed', { buildingId });
  exhaustLimit(READS_PER_FEED, hashToken(url.split('/').at(-2)!));

  expect((await fetch(url)).status).toBe(429);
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
