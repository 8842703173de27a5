import { expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { DEFAULT_ERASE_AT } from '../support/deletion';
import { createBuilding, createUser, PASSWORD } from '../support/factories';
import { DEFAULT_NOW, getParisInstant } from '../support/time';
import { describeBackends, openSocket } from './support/backends';

const EXPECTED_REQUEST = { deletionRequestedAt: DEFAULT_NOW, eraseAt: DEFAULT_ERASE_AT };

describeBackends((backend) => {
  async function createRequester() {
    const user = await createUser(backend);
    await user.call('requestDeletion', {});
    return user;
  }

  async function signIn({ email }: { email: string }) {
    const tokens = await createApiClient(backend).call('signInWithPassword', {
      email,
      password: PASSWORD,
    });
    return createApiClient(backend, tokens);
  }

  test('a request signs the user out', async () => {
    const user = await createRequester();

    await expect(user.call('getProfile', {})).rejects.toMatchObject({ code: 'signed_out' });
  });

  test("a request sets the time on the user's record", async () => {
    const client = await signIn(await createRequester());

    expect((await client.call('getProfile', {})).deletionRequestedAt).toBe(DEFAULT_NOW);
  });

  test('a retry with the revoked token returns the first result', async () => {
    const user = await createRequester();
    backend.clock.set(getParisInstant('09:00'));

    expect(await user.call('requestDeletion', {})).toEqual(EXPECTED_REQUEST);
  });

  test('the revoked token can read the request', async () => {
    const user = await createRequester();

    expect(await user.call('getDeletionRequest', {})).toEqual({ request: EXPECTED_REQUEST });
  });

  test('keeping the account clears the time, also when it is repeated', async () => {
    const client = await signIn(await createRequester());

    await client.call('cancelDeletionRequest', {});

    expect((await client.call('cancelDeletionRequest', {})).deletionRequestedAt).toBeNull();
  });

  test('"erase now" needs a pending request', async () => {
    const user = await createUser(backend);

    await expect(user.call('expediteErasure', {})).rejects.toMatchObject({ code: 'not_found' });
  });

  test("a request raises the building's revision and tells its members", async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();
    const { emitCommand, listPayloads } = await openSocket(backend, manager);
    await emitCommand('building:subscribe', { buildingId });

    await employee.call('requestDeletion', {});

    await expect.poll(() => listPayloads('personal-data:changed')).toEqual([{ buildingId }]);
    expect((await manager.call('listBuildings', {})).items).toMatchObject([
      { personalDataRevision: 1 },
    ]);
  });
});
