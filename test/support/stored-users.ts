import type { MembershipState } from '@lintel/core/rules/membership-rules';
import { runTransaction } from '@lintel/server/db/transaction';
import { startSession } from '@lintel/server/domains/accounts/operations/sessions';
import { insertUser } from '@lintel/server/domains/accounts/queries';
import { upsertMembership } from '@lintel/server/domains/members/queries';
import { createApiClient } from './api-client';
import { generateEmail, type TestUser } from './factories';
import type { TestServer } from './test-server';

// For tests that need many users: these skip the password hash and the mail of a sign-up.

/** A signed-in user with a confirmed address and no password. */
export async function insertTestUser(
  server: TestServer,
  displayName = 'Mira Holt',
): Promise<TestUser> {
  const values = {
    email: generateEmail(),
    emailConfirmed: true,
    displayName,
    createdAt: server.clock.now(),
  };
  const { user, ...tokens } = await runTransaction(server.context, async (transaction) =>
    startSession(transaction, (await insertUser(transaction.db, values))!),
  );
  return { ...JSON.parse(JSON.stringify(user)), ...createApiClient(server, tokens) };
}

export async function setMembership(
  server: TestServer,
  buildingId: string,
  userId: string,
  { role = 'employee', status = 'active' }: Partial<MembershipState> = {},
) {
  const joinedAt = server.clock.now();
  await upsertMembership(server.context.db, { buildingId, userId, role, status, joinedAt });
}

/** A signed-in member; an active employee unless `state` says otherwise. */
export async function insertTestMember(
  server: TestServer,
  buildingId: string,
  { displayName, ...state }: Partial<MembershipState> & { displayName?: string } = {},
) {
  const user = await insertTestUser(server, displayName);
  await setMembership(server, buildingId, user.id, state);
  return user;
}
