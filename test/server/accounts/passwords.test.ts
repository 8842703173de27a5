import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { createUser, generateEmail, PASSWORD } from '../../support/factories';
import { countOutcomes, getOutcome, runInParallel } from '../../support/outcomes';
import { setUpServer } from '../../support/set-up-server';
import { connectSocket } from '../../support/socket-client';
import { checkAccessToken, dumpTables, requestResetCode, requestSignInCode } from './helpers';

const server = setUpServer();

const NEW_PASSWORD = 'quiet harbour lantern';

function tryPassword(email: string, password: string) {
  return getOutcome(createApiClient(server).call('signInWithPassword', { email, password }));
}

describe('sign-up', () => {
  test.each([
    ['9 characters', 'plumtrees', 'too_small'],
    ['129 characters', PASSWORD.padEnd(129, 'x'), 'too_big'],
    ['a common password', 'Password123', 'too_common'],
    ['a run of digits', '1234567890', 'too_common'],
    ['one repeated letter', 'aaaaaaaaaa', 'too_common'],
  ])('rejects %s', async (_description, password, expected) => {
    await expect(createUser(server, { password })).rejects.toMatchObject({
      details: { fields: { password: expected } },
    });
  });

  test.each([
    ['10 lower-case letters', 'plumwindow'],
    ['128 characters', PASSWORD.padEnd(128, 'x')],
  ])('accepts a password of %s', async (_description, password) => {
    const { email } = await createUser(server, { password });

    expect(await tryPassword(email, password)).toBe('success');
  });

  test('hashes the password with Argon2id at 19 MiB, t=2, p=1', async () => {
    const { id } = await createUser(server);

    const { rows } = await server.context.pool.query('SELECT * FROM users WHERE id = $1', [id]);

    expect(rows[0].password_hash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });

  test('creates one account from parallel requests with different spellings', async () => {
    const spellings = [
      'Mira.Holt@Example.test',
      'mira.holt@example.test ',
      ' MIRA.HOLT@EXAMPLE.TEST',
    ];

    const responses = await Promise.all(
      spellings.map((email) =>
        createApiClient(server).send('signUp', { email, password: PASSWORD }),
      ),
    );

    expect(countOutcomes(responses)).toEqual({ success: 1, email_taken: 2 });
  });
});

describe('sign-in', () => {
  test('accepts another Unicode encoding of the same password', async () => {
    const password = 'érable près du quai';
    const { email } = await createUser(server, { password: password.normalize('NFC') });

    expect(await tryPassword(email, password.normalize('NFD'))).toBe('success');
  });

  test('responds alike to a wrong password and an unknown address', async () => {
    const { email, send } = await createUser(server);

    const known = await send('signInWithPassword', { email, password: 'wrong' });
    const unknown = await send('signInWithPassword', { email: generateEmail(), password: 'wrong' });

    expect([known.status, known.data]).toEqual([401, unknown.data]);
  });

  test('checks only 10 of 15 parallel wrong passwords', async () => {
    const { email, send } = await createUser(server);

    const responses = await runInParallel(15, () =>
      send('signInWithPassword', { email, password: 'wrong' }),
    );

    expect(countOutcomes(responses)).toEqual({ invalid_credentials: 10, try_later: 5 });
  });

  test('does not count right passwords against the limit', async () => {
    const { email } = await createUser(server);

    for (let attempt = 0; attempt < 11; attempt++) {
      expect(await tryPassword(email, PASSWORD)).toBe('success');
    }
  });

  test.for([
    [5000, 'success'],
    [10_000, 'try_later'],
  ])(
    'after %i calls from one IP address gives %s',
    async ([callCount, expected], { onTestFinished }) => {
      const { pool } = server.context;
      const { email } = await createUser(server);
      await pool.query("UPDATE rate_limits SET points = $1 WHERE key LIKE 'auth_calls:%'", [
        callCount,
      ]);
      onTestFinished(() => pool.query('DELETE FROM rate_limits'));

      expect(await tryPassword(email, PASSWORD)).toBe(expected);
    },
  );

  test('stores no e-mail or IP address in a limiter key', async () => {
    await tryPassword(generateEmail(), 'wrong');

    expect(await dumpTables(server, ['rate_limits'])).not.toMatch(/@|127\.0\.0\.1/);
  });
});

describe('password reset', () => {
  async function resetPassword(email: string) {
    const code = await requestResetCode(server, email);
    return createApiClient(server).call('resetPassword', { email, code, password: NEW_PASSWORD });
  }

  test('replaces the password', async () => {
    const { email } = await createUser(server);

    await resetPassword(email);

    expect(await tryPassword(email, PASSWORD)).toBe('invalid_credentials');
    expect(await tryPassword(email, NEW_PASSWORD)).toBe('success');
  });

  test('ends the other sessions with their sockets', async () => {
    const user = await createUser(server);
    const { socket } = await connectSocket(server, user);

    const newTokens = await resetPassword(user.email);

    expect(await getOutcome(user.call('getProfile', {}))).toBe('signed_out');
    await expect.poll(() => socket.connected).toBe(false);
    expect(await checkAccessToken(server, newTokens)).toBe('success');
  });

  test('keeps the code usable when the new password is rejected', async () => {
    const { email, call } = await createUser(server);
    const code = await requestResetCode(server, email);
    const tryReset = (password: string) =>
      getOutcome(call('resetPassword', { email, code, password }));

    expect(await tryReset('password123')).toBe('invalid_input');
    expect(await tryReset(NEW_PASSWORD)).toBe('success');
  });

  test('mails nothing to an address without an account', async () => {
    const email = generateEmail();

    await createApiClient(server).call('requestPasswordReset', { email });
    await server.waitForJobs();

    expect(server.mailbox.messages.map(({ to }) => to)).not.toContain(email);
  });
});

describe('code sign-in to an account with a password', () => {
  async function signInWithCode(email: string) {
    const code = await requestSignInCode(server, email);
    return createApiClient(server).call('signInWithCode', { email, code });
  }

  test('revokes the password, sessions and sockets of an unconfirmed sign-up', async () => {
    const user = await createUser(server);
    const { socket } = await connectSocket(server, user);

    expect(await signInWithCode(user.email)).toMatchObject({ passwordRemoved: true });

    expect(await tryPassword(user.email, PASSWORD)).toBe('invalid_credentials');
    expect(await getOutcome(user.call('getProfile', {}))).toBe('signed_out');
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('revokes nothing once the address is confirmed', async () => {
    const user = await createUser(server);
    await user.call('confirmEmail', { code: await server.mailbox.readCode(user.email, /Confirm/) });

    expect(await signInWithCode(user.email)).not.toHaveProperty('passwordRemoved');

    expect(await tryPassword(user.email, PASSWORD)).toBe('success');
    expect(await checkAccessToken(server, user.tokens)).toBe('success');
  });
});
