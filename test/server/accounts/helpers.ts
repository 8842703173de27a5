import { milliseconds } from 'date-fns/milliseconds';
import { createApiClient } from '../../support/api-client';
import { getOutcome } from '../../support/outcomes';
import type { TestServer } from '../../support/test-server';

export function advanceClock({ clock }: TestServer, duration: Parameters<typeof milliseconds>[0]) {
  clock.set(new Date(clock.now().getTime() + milliseconds(duration)));
}

/** Calls with `accessToken` alone, so that the client cannot refresh it. */
export function checkAccessToken(server: TestServer, { accessToken }: { accessToken?: string }) {
  return getOutcome(createApiClient(server, { accessToken }).call('getProfile', {}));
}

export async function requestSignInCode(server: TestServer, email: string) {
  await createApiClient(server).call('requestSignInCode', { email });
  return server.mailbox.readCode(email, /sign-in/);
}

export async function requestResetCode(server: TestServer, email: string) {
  await createApiClient(server).call('requestPasswordReset', { email });
  return server.mailbox.readCode(email, /Reset/);
}

/** The rows of the tables as JSON text. */
export async function dumpTables({ context }: TestServer, tableNames: string[]) {
  const results = await Promise.all(tableNames.map((name) => context.pool.query(`TABLE ${name}`)));
  return JSON.stringify(results.map(({ rows }) => rows));
}
