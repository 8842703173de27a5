import { expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createUser, generateEmail, PASSWORD } from '../support/factories';
import { getParisInstant } from '../support/time';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  const visitor = createApiClient(backend);

  async function requestSignInCode(email: string) {
    await visitor.call('requestSignInCode', { email });
    return backend.mailbox.readCode(email, /sign-in code/);
  }

  test('signs in with the address in another case and with a trailing space', async () => {
    const user = await createUser(backend, { email: 'Mira.Holt@Example.test' });
    const email = 'mira.holt@example.test ';

    const result = await visitor.call('signInWithPassword', { email, password: PASSWORD });

    expect(result.user.id).toBe(user.id);
  });

  test('rejects a wrong password', async () => {
    const { email } = await createUser(backend);

    await expect(
      visitor.call('signInWithPassword', { email, password: 'wrong password' }),
    ).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  test('rejects a second account for one address', async () => {
    const { email } = await createUser(backend);

    await expect(createUser(backend, { email })).rejects.toMatchObject({ code: 'email_taken' });
  });

  test('names the invalid field of a sign-up', async () => {
    await expect(createUser(backend, { password: 'short' })).rejects.toMatchObject({
      code: 'invalid_input',
      details: { fields: { password: 'too_small' } },
    });
  });

  test('confirms the address with the code mailed at sign-up', async () => {
    const user = await createUser(backend);
    const code = await backend.mailbox.readCode(user.email, /Confirm/);

    expect(await user.call('confirmEmail', { code })).toMatchObject({ emailConfirmed: true });
  });

  test('creates a confirmed, unnamed account at the first code sign-in', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(email);

    const { user } = await visitor.call('signInWithCode', { email, code });

    expect(user).toMatchObject({ displayName: '', emailConfirmed: true, hasPassword: false });
  });

  test('accepts a sign-in code only once', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(email);
    await visitor.call('signInWithCode', { email, code });

    await expect(visitor.call('signInWithCode', { email, code })).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('removes the password of an unconfirmed account at a code sign-in', async () => {
    const { email } = await createUser(backend);
    const code = await requestSignInCode(email);

    expect(await visitor.call('signInWithCode', { email, code })).toMatchObject({
      passwordRemoved: true,
      user: { hasPassword: false },
    });
  });

  test('ends earlier sessions at a password reset', async () => {
    const user = await createUser(backend);
    await visitor.call('requestPasswordReset', { email: user.email });
    const code = await backend.mailbox.readCode(user.email, /Reset/);

    await visitor.call('resetPassword', { email: user.email, code, password: 'quince gate lamp' });

    await expect(user.call('getProfile', {})).rejects.toMatchObject({ code: 'signed_out' });
  });

  test('expires an access token after 15 minutes', async () => {
    const user = await createUser(backend);

    backend.clock.set(getParisInstant('07:15'));

    expect((await user.send('getProfile', {})).data.code).toBe('signed_out');
  });

  test('rotates the refresh token', async () => {
    const { refreshToken } = (await createUser(backend)).tokens;

    const tokens = await visitor.call('refreshSession', { refreshToken });

    expect(tokens.refreshToken).not.toBe(refreshToken);
    expect((await createApiClient(backend, tokens).send('getProfile', {})).status).toBe(200);
  });

  test('returns the same refresh token when a refresh is repeated', async () => {
    const { refreshToken } = (await createUser(backend)).tokens;

    const first = await visitor.call('refreshSession', { refreshToken });
    const second = await visitor.call('refreshSession', { refreshToken });

    expect(second.refreshToken).toBe(first.refreshToken);
  });

  test('rejects both tokens after sign-out', async () => {
    const user = await createUser(backend);

    await user.call('signOut', { refreshToken: user.tokens.refreshToken });

    await expect(user.call('getProfile', {})).rejects.toMatchObject({ code: 'signed_out' });
  });

  test("closes the session's socket at sign-out", async () => {
    const user = await createUser(backend);
    const socket = await openSocket(backend, user);

    await user.call('signOut', { refreshToken: user.tokens.refreshToken });

    await expect.poll(socket.getStatus).toBe('rejected');
  });

  test('rejects a socket with an unknown token', async () => {
    const socket = await openSocket(backend, { tokens: { accessToken: 'unknown' } });

    expect(socket.getStatus()).toBe('rejected');
  });

  test('changes only the given fields of the profile', async () => {
    const user = await createUser(backend, { displayName: 'Mira Holt' });

    expect(await user.call('updateProfile', { plate: 'ab-123-cd' })).toMatchObject({
      displayName: 'Mira Holt',
      plate: 'AB-123-CD',
    });
  });
});
