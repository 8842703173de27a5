import { randomUUID } from 'node:crypto';
import { runTransaction } from '@lintel/server/db/transaction';
import { revokeAllAccess } from '@lintel/server/workflows/revoke-access';
import { expect, test } from 'vitest';
import type { TestUser } from '../support/factories';
import { setUpServer } from '../support/set-up-server';
import { insertTestUser } from '../support/stored-users';

const server = setUpServer();

async function createUserWithToken(token = randomUUID()) {
  const user = await insertTestUser(server);
  await user.call('putDeviceToken', { token, platform: 'ios' });
  return user;
}

async function listTokens(user: TestUser) {
  const { rows } = await server.context.pool.query(
    'SELECT token FROM device_tokens WHERE user_id = $1',
    [user.id],
  );
  return rows.map((row) => row.token);
}

test("replaces the session's previous token", async () => {
  const user = await createUserWithToken();

  await user.call('putDeviceToken', { token: 'rotated', platform: 'ios' });

  expect(await listTokens(user)).toEqual(['rotated']);
});

test('moves a token to the next user of the device', async () => {
  const token = randomUUID();
  const firstUser = await createUserWithToken(token);

  const secondUser = await createUserWithToken(token);

  expect([await listTokens(firstUser), await listTokens(secondUser)]).toEqual([[], [token]]);
});

test('deletes the token at sign-out', async () => {
  const user = await createUserWithToken();

  await user.call('signOut', { refreshToken: user.tokens.refreshToken });

  expect(await listTokens(user)).toEqual([]);
});

test('deletes the token when all access is revoked', async () => {
  const user = await createUserWithToken();

  await runTransaction(server.context, (transaction) => revokeAllAccess(transaction, user.id));

  expect(await listTokens(user)).toEqual([]);
});
