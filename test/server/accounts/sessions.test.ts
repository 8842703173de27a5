import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { generateEmail, PASSWORD } from '../../support/factories';
import { getOutcome } from '../../support/outcomes';
import { setUpServer } from '../../support/set-up-server';
import { insertTestUser } from '../../support/stored-users';
import { advanceClock, checkAccessToken, dumpTables, requestSignInCode } from './helpers';

const server = setUpServer();

function refreshTokens({ refreshToken }: { refreshToken?: string }) {
  return createApiClient(server).call('refreshSession', { refreshToken });
}

describe('tokens', () => {
  test('are stored only as hashes', async () => {
    const { accessToken, refreshToken } = (await insertTestUser(server)).tokens;
    await refreshTokens({ refreshToken });

    const dump = await dumpTables(server, ['sessions', 'access_tokens']);

    for (const secret of [accessToken, ...refreshToken!.split('.')]) {
      expect(dump).not.toContain(secret);
    }
  });

  test.each([
    [899, 'success'],
    [900, 'signed_out'],
  ])('an access token that is %i seconds old gives %s', async (seconds, expected) => {
    const { tokens } = await insertTestUser(server);

    advanceClock(server, { seconds });

    expect(await checkAccessToken(server, tokens)).toBe(expected);
  });

  test('a session expires after 30 idle days', async () => {
    const { tokens } = await insertTestUser(server);

    advanceClock(server, { days: 30 });

    expect(await getOutcome(refreshTokens(tokens))).toBe('signed_out');
  });

  test('a refresh restarts the idle period', async () => {
    const { tokens } = await insertTestUser(server);
    advanceClock(server, { days: 29 });
    const nextTokens = await refreshTokens(tokens);

    advanceClock(server, { days: 29 });

    expect(await getOutcome(refreshTokens(nextTokens))).toBe('success');
  });
});

describe('a repeated refresh token', () => {
  test('returns the same successor for as long as that is unused', async () => {
    const { tokens } = await insertTestUser(server);
    const { refreshToken } = await refreshTokens(tokens);

    advanceClock(server, { days: 3 });

    expect(await refreshTokens(tokens)).toMatchObject({ refreshToken });
  });

  test('restarts the idle period too', async () => {
    const { tokens } = await insertTestUser(server);
    await refreshTokens(tokens);
    advanceClock(server, { days: 29 });
    const nextTokens = await refreshTokens(tokens);

    advanceClock(server, { days: 2 });

    expect(await getOutcome(refreshTokens(nextTokens))).toBe('success');
  });

  test('returns the same successor for 30 seconds, even if that has been used', async () => {
    const { tokens } = await insertTestUser(server);
    const { refreshToken } = await refreshTokens(tokens);
    await refreshTokens({ refreshToken });

    advanceClock(server, { seconds: 30 });

    expect(await refreshTokens(tokens)).toMatchObject({ refreshToken });
  });

  test('ends the session after that', async () => {
    const { tokens } = await insertTestUser(server);
    const latestTokens = await refreshTokens(await refreshTokens(tokens));
    advanceClock(server, { seconds: 31 });

    expect(await getOutcome(refreshTokens(tokens))).toBe('signed_out');

    expect(await getOutcome(refreshTokens(latestTokens))).toBe('signed_out');
    expect(await checkAccessToken(server, latestTokens)).toBe('signed_out');
  });

  test("leaves the user's other sessions open", async () => {
    const { email, tokens, call } = await insertTestUser(server);
    const code = await requestSignInCode(server, email);
    const otherTokens = await call('signInWithCode', { email, code });
    await refreshTokens(await refreshTokens(tokens));
    advanceClock(server, { seconds: 31 });

    expect(await getOutcome(refreshTokens(tokens))).toBe('signed_out');

    expect(await checkAccessToken(server, otherTokens)).toBe('success');
  });
});

describe('the refresh cookie', () => {
  function sendAsBrowser(name, input, headers = {}) {
    return createApiClient(server).send(name, input, {
      headers: { 'x-token-transport': 'cookie', origin: server.url, ...headers },
    });
  }

  const signUp = () => sendAsBrowser('signUp', { email: generateEmail(), password: PASSWORD });
  const getCookie = (response) => response.headers['set-cookie'][0].split(';')[0];

  test('is HttpOnly, SameSite=Strict and limited to /auth', async () => {
    const { headers } = await signUp();

    expect(headers['set-cookie'][0].split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/auth']),
    );
  });

  test('replaces the refresh token in response bodies', async () => {
    const signUpResponse = await signUp();
    const refreshResponse = await sendAsBrowser(
      'refreshSession',
      {},
      { cookie: getCookie(signUpResponse) },
    );

    for (const { data } of [signUpResponse, refreshResponse]) {
      expect(Object.keys(data)).toEqual(['accessToken', 'user']);
    }
  });

  test('rotates at a refresh', async () => {
    const cookie = getCookie(await signUp());

    expect(getCookie(await sendAsBrowser('refreshSession', {}, { cookie }))).not.toBe(cookie);
  });

  test.each([
    ['refreshSession', 'https://other.example.test'],
    ['refreshSession', undefined],
    ['signOut', 'null'],
  ])('is refused for %s with Origin %s', async (name, origin) => {
    const cookie = getCookie(await signUp());

    expect(await sendAsBrowser(name, {}, { cookie, origin })).toMatchObject({
      status: 403,
      data: { code: 'forbidden_origin' },
    });
  });

  test('cannot be exchanged for a token in the body', async () => {
    const headers = { cookie: getCookie(await signUp()), 'x-token-transport': undefined };

    expect((await sendAsBrowser('refreshSession', {}, headers)).data.code).toBe('signed_out');
  });

  test('is cleared and revoked at sign-out', async () => {
    const cookie = getCookie(await signUp());

    expect(getCookie(await sendAsBrowser('signOut', {}, { cookie }))).toBe('lintel_refresh=');
    expect((await sendAsBrowser('refreshSession', {}, { cookie })).data.code).toBe('signed_out');
  });
});
