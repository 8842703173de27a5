import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { endpoints, socketCommands } from '@lintel/core/contract/api';
import { commandHandlers } from '@lintel/server/handlers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { createBuilding } from '../../support/factories';
import { setUpServer } from '../../support/set-up-server';
import { connectSocket } from '../../support/socket-client';
import { insertTestUser } from '../../support/stored-users';
import {
  addMemberships,
  createPermittedCaller,
  createSharedCallers,
  markAwaitingDeletion,
  type SharedCallers,
} from './callers';
import { accessSamples } from './registry';
import type { AccessSample, AllowedCallers, Refusals } from './sample';

const SIGNED_IN_REFUSALS: Refusals = {
  anonymous: 'signed_out',
  awaitingDeletion: 'deletion_pending',
};
const MEMBER_REFUSALS: Refusals = {
  ...SIGNED_IN_REFUSALS,
  stranger: 'not_member',
  pending: 'membership_pending',
  removed: 'not_member',
  otherBuildingManager: 'not_member',
};
const REFUSALS: Record<AllowedCallers, Refusals> = {
  anyone: {},
  signed_in_or_awaiting_deletion: { anonymous: 'signed_out' },
  signed_in: SIGNED_IN_REFUSALS,
  members: MEMBER_REFUSALS,
  managers: { ...MEMBER_REFUSALS, employee: 'manager_only' },
};

const EXPECTED_STATUS_BY_CODE = {
  signed_out: 401,
  deletion_pending: 403,
  membership_pending: 403,
  not_member: 403,
  manager_only: 403,
  not_found: 404,
};

const QUOTED_UUID = /(?<=")[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(?=")/g;

const registeredRoutes = new Set<string>();
function recordRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives a HEAD route with the same handler from each GET route.
    registeredRoutes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
  });
}
beforeAll(() => subscribe('fastify.initialization', recordRoutes));
afterAll(() => void unsubscribe('fastify.initialization', recordRoutes));

const server = setUpServer();
let shared: SharedCallers;
beforeAll(async () => {
  shared = await createSharedCallers(server);
});

async function prepareSample(sample: AccessSample) {
  const building = await createBuilding(server, {}, await insertTestUser(server));
  await addMemberships(server, building.buildingId, shared.callers);
  const caller = await createPermittedCaller(server, building.buildingId, sample.allowed);
  const context = { ...building, server, caller };
  const input = await sample.createInput(context);
  if (sample.allowed === 'signed_in_or_awaiting_deletion') {
    await markAwaitingDeletion(server, caller.id);
  }
  return {
    context,
    input,
    callers: { ...shared.callers, manager: building.manager },
    permittedCaller: sample.allowed === 'anyone' ? shared.callers.anonymous : caller,
  };
}

async function emitCommand(client: ApiClient, name: string, input: object) {
  const body = await connectSocket(server, client).then(
    ({ socket }) => socket.emitWithAck(name, input),
    (handshakeError) => handshakeError.data,
  );
  return { outcome: body.code ?? 'success', body };
}

/** `outcome` is "success" or the error code. */
async function sendCall(client: ApiClient, name: string, input: object) {
  if (name in socketCommands) return emitCommand(client, name, input);
  const config = await accessSamples[name].createRequestConfig?.();
  const { status, data: body } = await client.send(name, input, config);
  if (status < 300) return { outcome: 'success', body };
  if (body.code in EXPECTED_STATUS_BY_CODE) expect(status).toBe(EXPECTED_STATUS_BY_CODE[body.code]);
  return { outcome: body.code, body };
}

/** The ids of existing records in an input that names its building. `id` names a new record. */
function listRecordIds({ buildingId, ...fields }): string[] {
  if (!buildingId) return [];
  return JSON.stringify({ ...fields, id: undefined }).match(QUOTED_UUID) ?? [];
}

async function expectForeignIdsRejected(name: string, sample: AccessSample, input: object) {
  const recordIds = listRecordIds(input);
  if (recordIds.length === 0) return;
  const { outcome, body } = await sendCall(shared.callers.otherBuildingManager, name, {
    ...input,
    buildingId: shared.otherBuildingId,
  });
  const description = "with record ids under another building's path";
  expect(outcome, description).toBe(sample.ignoresForeignIds ? 'success' : 'not_found');
  if (sample.ignoresForeignIds) {
    for (const id of recordIds) expect(JSON.stringify(body), description).not.toContain(id);
  }
}

test('every registered route and socket command has a sample in ./samples', () => {
  const sampledCalls = Object.keys(accessSamples).map((name) =>
    name in endpoints ? `${endpoints[name].method} ${endpoints[name].path}` : name,
  );
  expect(sampledCalls.sort()).toEqual(
    [...registeredRoutes, ...Object.keys(commandHandlers)].sort(),
  );
});

test.each(Object.entries<AccessSample>(accessSamples))(
  '%s admits only its permitted callers',
  async (name, sample) => {
    const { context, input, callers, permittedCaller } = await prepareSample(sample);
    const expectedRefusals = { ...REFUSALS[sample.allowed], ...sample.refusals };

    const actualRefusals = {};
    for (const callerName of Object.keys(expectedRefusals)) {
      actualRefusals[callerName] = (await sendCall(callers[callerName], name, input)).outcome;
    }
    expect(actualRefusals).toEqual(expectedRefusals);
    await expectForeignIdsRejected(name, sample, input);

    await sample.preparePermittedCall?.(context);
    const { outcome, body } = await sendCall(permittedCaller, name, input);
    expect(outcome, body.message).toBe('success');
  },
);
