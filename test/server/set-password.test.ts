import { expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createUser, generateEmail, PASSWORD } from '../support/factories';
import { startAnotherSession } from '../support/sessions';
import { setUpServer } from '../support/set-up-server';

const NEW_PASSWORD = 'amber harbour lantern';
const CHANGE = { currentPassword: PASSWORD, password: NEW_PASSWORD };

const server = setUpServer();

test('the new password replaces the old one', async () => {
  const user = await createUser(server);

  await user.call('setPassword', CHANGE);

  await expect(startAnotherSession(server, user, NEW_PASSWORD)).resolves.toBeDefined();
  await expect(startAnotherSession(server, user)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('a change ends every session but the current one', async () => {
  const user = await createUser(server);
  await startAnotherSession(server, user);

  await user.call('setPassword', CHANGE);

  expect((await user.call('listSessions', {})).items).toMatchObject([{ isCurrent: true }]);
});

test.each([undefined, 'wrong password'])(
  'currentPassword %s is rejected',
  async (currentPassword) => {
    const user = await createUser(server);

    await expect(user.call('setPassword', { ...CHANGE, currentPassword })).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  },
);

test('ten wrong guesses block the right password too', async () => {
  const user = await createUser(server);
  for (let attempt = 0; attempt < 10; attempt++) {
    await user.send('setPassword', { ...CHANGE, currentPassword: 'wrong password' });
  }

  await expect(user.call('setPassword', CHANGE)).rejects.toMatchObject({ code: 'try_later' });
});

test('a common password is rejected', async () => {
  const user = await createUser(server);

  await expect(
    user.call('setPassword', { ...CHANGE, password: '1234567890' }),
  ).rejects.toMatchObject({
    details: { fields: { password: 'too_common' } },
  });
});

test('an account that was created by code sets its first password', async () => {
  const email = generateEmail();
  const visitor = createApiClient(server);
  await visitor.call('requestSignInCode', { email });
  const code = await server.mailbox.readCode(email, /sign-in code/);
  const user = createApiClient(server, await visitor.call('signInWithCode', { email, code }));

  await user.call('setPassword', { password: NEW_PASSWORD });

  await expect(startAnotherSession(server, { email }, NEW_PASSWORD)).resolves.toBeDefined();
});
