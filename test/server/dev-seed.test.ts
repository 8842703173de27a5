import { TEST_LOGINS, TEST_PASSWORD } from '@lintel/dev/seed/logins';
import { seedDatabaseIfEmpty } from '@lintel/dev/seed/seed';
import { markSeedComplete, prepareSeed } from '@lintel/dev/server/seed-state';
import { users } from '@lintel/server/domains/accounts/tables';
import { beforeEach, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createBuilding } from '../support/factories';
import { setUpServer } from '../support/set-up-server';

const SEED_TIMEOUT_MS = 120_000;

const server = setUpServer();

beforeEach(() => prepareSeed(server.context.config, true));

/** Stands for the first steps of the seed. */
async function createPartialSeed() {
  await createBuilding(server);
  await server.waitForJobs();
}

test('the next start deletes the data of an interrupted seed', async () => {
  await createPartialSeed();

  await prepareSeed(server.context.config, false);

  expect(await server.context.db.$count(users)).toBe(0);
});

test.each([
  { shouldReseed: false, expectedUserCount: 1 },
  { shouldReseed: true, expectedUserCount: 0 },
])(
  'after a complete seed, a start with shouldReseed $shouldReseed keeps $expectedUserCount of 1 users',
  async ({ shouldReseed, expectedUserCount }) => {
    await createPartialSeed();
    await markSeedComplete(server.context.config);

    await prepareSeed(server.context.config, shouldReseed);

    expect(await server.context.db.$count(users)).toBe(expectedUserCount);
  },
);

test('the seed creates every test login', { timeout: SEED_TIMEOUT_MS }, async () => {
  await seedDatabaseIfEmpty(server.context, server.clock);

  for (const { email, displayName } of Object.values(TEST_LOGINS)) {
    const input = { email, password: TEST_PASSWORD };
    const { user } = await createApiClient(server).call('signInWithPassword', input);
    expect(user).toMatchObject({ displayName, emailConfirmed: true });
  }
});
