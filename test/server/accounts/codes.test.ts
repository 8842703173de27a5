import { expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { createUser, generateEmail } from '../../support/factories';
import { countOutcomes, getOutcome, runInParallel } from '../../support/outcomes';
import { setUpServer } from '../../support/set-up-server';
import { advanceClock, dumpTables, requestResetCode, requestSignInCode } from './helpers';

const server = setUpServer();

function sendCode(email: string, code: string) {
  return createApiClient(server).send('signInWithCode', { email, code });
}

function tryCode(email: string, code: string) {
  return getOutcome(createApiClient(server).call('signInWithCode', { email, code }));
}

/** Requests a code, sends `guessCount` wrong ones in parallel, and returns the right one. */
async function guessWrongCodes(email: string, guessCount: number) {
  const code = await requestSignInCode(server, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  await runInParallel(guessCount, () => sendCode(email, wrongCode));
  return code;
}

test.each(['requestSignInCode', 'requestPasswordReset'] as const)(
  '%s responds alike, with no token, to a known and an unknown address',
  async (name) => {
    const user = await createUser(server);

    for (const email of [user.email, generateEmail()]) {
      const { status, data } = await createApiClient(server).send(name, { email });
      expect({ status, data }).toEqual({ status: 202, data: {} });
    }
  },
);

test('mails one six-digit code in both the text and the HTML part', async () => {
  const email = generateEmail();
  await createApiClient(server).call('requestSignInCode', { email });

  const { text, html } = await server.mailbox.readMail(email);

  expect(html).toContain(`>${/^\d{6}$/m.exec(text)![0]}<`);
});

test('does not store a code in clear text', async () => {
  const code = await requestSignInCode(server, generateEmail());

  expect(await dumpTables(server, ['verification_codes'])).not.toContain(`"${code}"`);
});

test('accepts a code once when it is sent several times in parallel', async () => {
  const email = generateEmail();
  const code = await requestSignInCode(server, email);

  const responses = await runInParallel(6, () => sendCode(email, code));

  expect(countOutcomes(responses)).toEqual({ success: 1, invalid_credentials: 5 });
});

test.each([
  [599, 'success'],
  [600, 'invalid_credentials'],
])('a code that is %i seconds old gives %s', async (seconds, expected) => {
  const email = generateEmail();
  const code = await requestSignInCode(server, email);

  advanceClock(server, { seconds });

  expect(await tryCode(email, code)).toBe(expected);
});

test('rejects a code that was mailed for another purpose', async () => {
  const { email } = await createUser(server);

  expect(await tryCode(email, await requestResetCode(server, email))).toBe('invalid_credentials');
});

test('rejects a code that was mailed to another address', async () => {
  const code = await requestSignInCode(server, generateEmail());

  expect(await tryCode(generateEmail(), code)).toBe('invalid_credentials');
});

test.each([
  [4, 'success'],
  [5, 'invalid_credentials'],
])('after %i parallel wrong guesses the right code gives %s', async (guessCount, expected) => {
  const email = generateEmail();

  const code = await guessWrongCodes(email, guessCount);

  expect(await tryCode(email, code)).toBe(expected);
});

test('compares only 5 of 40 parallel guesses with the code', async () => {
  const { pool } = server.context;
  await pool.query('DELETE FROM verification_failures');

  await guessWrongCodes(generateEmail(), 40);

  expect((await pool.query('SELECT FROM verification_failures')).rowCount).toBe(5);
});

test('rejects even a right code after 10 wrong guesses in a day, naming the wait', async () => {
  const email = generateEmail();
  await guessWrongCodes(email, 5);
  advanceClock(server, { hours: 23 });
  await guessWrongCodes(email, 5);

  const response = await sendCode(email, await requestSignInCode(server, email));

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': '3600' },
    data: { code: 'try_later', retryAfterSeconds: 3600 },
  });
});

test('stops counting a wrong guess after 24 hours', async () => {
  const email = generateEmail();
  await guessWrongCodes(email, 5);
  advanceClock(server, { hours: 23 });
  await guessWrongCodes(email, 5);

  advanceClock(server, { hours: 1 });

  expect(await tryCode(email, await requestSignInCode(server, email))).toBe('success');
});

test('limits the code requests for one address', async () => {
  const email = generateEmail();

  const responses = await runInParallel(10, () =>
    createApiClient(server).send('requestSignInCode', { email }),
  );

  expect(countOutcomes(responses)).toEqual({ success: 6, try_later: 4 });
});

test('deletes the address of an unused code after it expires', async () => {
  const email = generateEmail();
  await requestSignInCode(server, email);
  advanceClock(server, { minutes: 10 });

  await server.runPeriodicJob('delete_expired_codes');

  expect(await dumpTables(server, ['verification_codes'])).not.toContain(email);
});
