import { expect, test } from 'vitest';
import type { ApiClient } from '../support/api-client';
import { createUser } from '../support/factories';
import { startAnotherSession } from '../support/sessions';
import { describeBackends } from './support/backends';

async function getCurrentSession(client: ApiClient) {
  const { items } = await client.call('listSessions', {});
  return items.find((session) => session.isCurrent)!;
}

async function isSignedIn(client: ApiClient) {
  return (await client.send('getProfile', {})).status === 200;
}

describeBackends((backend) => {
  test("lists the caller's sessions with their devices", async () => {
    const user = await createUser(backend);
    const phone = await startAnotherSession(backend, user);
    await createUser(backend);

    await phone.call('describeDevice', { type: 'phone', name: 'Pixel 9' });

    const { items } = await user.call('listSessions', {});
    expect(items.map(({ isCurrent, device }) => [isCurrent, device?.name]).sort()).toEqual([
      [false, 'Pixel 9'],
      [true, undefined],
    ]);
  });

  test('ends one session', async () => {
    const user = await createUser(backend);
    const phone = await startAnotherSession(backend, user);

    await user.call('endSession', { sessionId: (await getCurrentSession(phone)).id });

    expect(await Promise.all([user, phone].map(isSignedIn))).toEqual([true, false]);
  });

  test("does not end another user's session", async () => {
    const [user, otherUser] = [await createUser(backend), await createUser(backend)];

    await user.call('endSession', { sessionId: (await getCurrentSession(otherUser)).id });

    expect(await isSignedIn(otherUser)).toBe(true);
  });

  test("ends the caller's other sessions", async () => {
    const [user, otherUser] = [await createUser(backend), await createUser(backend)];
    const phone = await startAnotherSession(backend, user);

    await user.call('endOtherSessions', {});

    expect(await Promise.all([user, phone, otherUser].map(isSignedIn))).toEqual([
      true,
      false,
      true,
    ]);
  });
});
