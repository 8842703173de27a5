import { updateUser } from '@lintel/server/domains/accounts/queries';
import { createApiClient } from '../../support/api-client';
import { createBuilding } from '../../support/factories';
import { insertTestMember, insertTestUser, setMembership } from '../../support/stored-users';
import type { TestServer } from '../../support/test-server';
import type { AllowedCallers } from './sample';

export type SharedCallers = Awaited<ReturnType<typeof createSharedCallers>>;
export type CallerName = keyof SharedCallers['callers'] | 'manager';

/** Leaves the user's session open, like that of someone who signs in again after the request. */
export async function markAwaitingDeletion({ context, clock }: TestServer, userId: string) {
  await updateUser(context.db, userId, { deletionRequestedAt: clock.now() });
}

export function createPermittedCaller(
  server: TestServer,
  buildingId: string,
  allowed: AllowedCallers,
) {
  if (allowed === 'managers') return insertTestMember(server, buildingId, { role: 'manager' });
  if (allowed === 'members') return insertTestMember(server, buildingId);
  return insertTestUser(server);
}

/** The callers whose calls are refused. They change nothing, so all samples share them. */
export async function createSharedCallers(server: TestServer) {
  const otherBuilding = await createBuilding(server, { name: 'Other House' });
  const callers = {
    anonymous: createApiClient(server),
    stranger: await insertTestUser(server),
    pending: await insertTestUser(server),
    removed: await insertTestUser(server),
    otherBuildingManager: otherBuilding.manager,
    employee: await insertTestUser(server),
    awaitingDeletion: await insertTestUser(server),
  };
  await markAwaitingDeletion(server, callers.awaitingDeletion.id);
  return { callers, otherBuildingId: otherBuilding.buildingId };
}

/** All but `employee` get the manager role, so that only their status can cause the refusal. */
export async function addMemberships(
  server: TestServer,
  buildingId: string,
  { pending, removed, employee, awaitingDeletion }: SharedCallers['callers'],
) {
  await Promise.all([
    setMembership(server, buildingId, pending.id, { role: 'manager', status: 'pending' }),
    setMembership(server, buildingId, removed.id, { role: 'manager', status: 'removed' }),
    setMembership(server, buildingId, awaitingDeletion.id, { role: 'manager' }),
    setMembership(server, buildingId, employee.id),
  ]);
}
