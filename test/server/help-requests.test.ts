import { HELP_STATUSES } from '@lintel/core/rules/help-status';
import { describe, expect, test } from 'vitest';
import { insertTestBuilding, runErasure, signInAgain } from '../support/deletion';
import type { TestUser } from '../support/factories';
import {
  fileHelpRequest,
  getRequestScope,
  resolveHelpRequest,
  setHelpStatus,
} from '../support/help';
import { downloadMedia, uploadPhoto } from '../support/media';
import { countOutcomes, getOutcome, runInParallel } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember } from '../support/stored-users';
import { getParisInstant } from '../support/time';

const server = setUpServer();

async function createScenario() {
  const { buildingId, manager } = await insertTestBuilding(server);
  const employee = await insertTestMember(server, buildingId);
  const request = await fileHelpRequest(employee, buildingId);
  return { buildingId, manager, employee, request, scope: getRequestScope(request) };
}

async function listNotifiedRequestIds(user: TestUser, kind: string) {
  const { items } = await user.call('listNotifications', {});
  return items.filter((item) => item.kind === kind).map(({ facts }) => facts.requestId);
}

describe('status changes', () => {
  test.each(HELP_STATUSES)('lets a manager move %s to no status but the next', async (current) => {
    const { manager, request } = await createScenario();
    const nextIndex = HELP_STATUSES.indexOf(current) + 1;
    for (const status of HELP_STATUSES.slice(1, nextIndex)) {
      await setHelpStatus(manager, request, status);
    }

    for (const status of HELP_STATUSES.toSpliced(nextIndex, 1)) {
      expect(await getOutcome(setHelpStatus(manager, request, status))).toBe('invalid_transition');
    }
  });

  test('does not let the requester move a request forward', async () => {
    const { employee, request } = await createScenario();

    expect(await getOutcome(setHelpStatus(employee, request, 'in_progress'))).toBe('manager_only');
  });

  test('applies one of 20 simultaneous changes', async () => {
    const { manager, scope } = await createScenario();

    const responses = await runInParallel(20, () =>
      manager.send('updateHelpRequest', { ...scope, status: 'in_progress' }),
    );

    expect(countOutcomes(responses)).toEqual({ success: 1, invalid_transition: 19 });
    expect((await manager.call('getHelpRequest', scope)).statusChanges).toHaveLength(1);
  });

  test('either closes or reopens a request when both are sent at once', async () => {
    const { manager, employee, request, scope } = await createScenario();
    await resolveHelpRequest(manager, request);

    const responses = await Promise.all([
      manager.send('updateHelpRequest', { ...scope, status: 'closed' }),
      employee.send('updateHelpRequest', { ...scope, status: 'open' }),
    ]);

    expect(countOutcomes(responses)).toEqual({ success: 1, invalid_transition: 1 });
  });
});

describe('a request that was resolved on 10 June at 09:00', () => {
  async function createResolvedScenario(timeOn17June: string) {
    const scenario = await createScenario();
    server.clock.set(getParisInstant('09:00', '2027-06-10'));
    await resolveHelpRequest(scenario.manager, scenario.request);
    server.clock.set(getParisInstant(timeOn17June, '2027-06-17'));
    return scenario;
  }

  test.each([
    ['08:59', 'success'],
    ['09:00', 'invalid_transition'],
  ])('answers a reopening on 17 June at %s with %s', async (time, expectedOutcome) => {
    const { employee, request } = await createResolvedScenario(time);

    expect(await getOutcome(setHelpStatus(employee, request, 'open'))).toBe(expectedOutcome);
  });

  test.each([
    ['08:59', []],
    ['09:00', [{ status: 'closed', actorName: null }]],
  ])('gets from two job runs on 17 June at %s the changes %j', async (time, expectedChanges) => {
    const { employee, scope } = await createResolvedScenario(time);

    await runInParallel(2, () => server.runPeriodicJob('close_help_requests'));

    const { statusChanges } = await employee.call('getHelpRequest', scope);
    expect(statusChanges.slice(2)).toMatchObject(expectedChanges);
  });
});

describe('notifications', () => {
  test('tells managers of a new and of a reopened request', async () => {
    const { manager, employee, request } = await createScenario();
    await resolveHelpRequest(manager, request);

    await setHelpStatus(employee, request, 'open');

    for (const kind of ['help_requested', 'help_reopened']) {
      expect(await listNotifiedRequestIds(manager, kind)).toEqual([request.id]);
    }
  });

  test('tells the requester of each change', async () => {
    const { manager, employee, request } = await createScenario();

    await resolveHelpRequest(manager, request);
    await setHelpStatus(manager, request, 'closed');

    for (const kind of ['help_in_progress', 'help_resolved', 'help_closed']) {
      expect(await listNotifiedRequestIds(employee, kind)).toEqual([request.id]);
    }
  });
});

describe('assignment', () => {
  test('rejects an assignee who is not a manager', async () => {
    const { manager, employee, scope } = await createScenario();

    const call = manager.call('updateHelpRequest', { ...scope, assigneeId: employee.id });

    expect(await getOutcome(call)).toBe('invalid_assignee');
  });

  test("lists a demoted manager's requests as unassigned", async () => {
    const { buildingId, manager, request, scope } = await createScenario();
    const assignee = await insertTestMember(server, buildingId, { role: 'manager' });
    await manager.call('updateHelpRequest', { ...scope, assigneeId: assignee.id });

    await manager.call('updateMember', { buildingId, userId: assignee.id, role: 'employee' });

    const { items } = await manager.call('listHelpRequests', { buildingId, assignee: 'none' });
    expect(items).toMatchObject([{ id: request.id, assigneeId: null, assigneeName: null }]);
  });
});

describe('data deletion', () => {
  test("tells managers which of the person's requests are unresolved", async () => {
    const { buildingId, manager, employee, request } = await createScenario();
    await resolveHelpRequest(manager, await fileHelpRequest(employee, buildingId));

    await employee.call('requestDeletion', {});

    expect(await listNotifiedRequestIds(manager, 'help_requester_deleted')).toEqual([request.id]);
  });

  test('retracts only the notifications about a person who keeps their account', async () => {
    const { buildingId, manager, employee } = await createScenario();
    const colleague = await insertTestMember(server, buildingId);
    const colleagueRequest = await fileHelpRequest(colleague, buildingId);
    await colleague.call('requestDeletion', {});
    await employee.call('requestDeletion', {});

    await signInAgain(server, employee);
    await employee.call('cancelDeletionRequest', {});

    expect(await listNotifiedRequestIds(manager, 'help_requester_deleted')).toEqual([
      colleagueRequest.id,
    ]);
  });

  test("keeps an erased person's request without its text and notes", async () => {
    const { manager, employee, request, scope } = await createScenario();
    await setHelpStatus(manager, request, 'in_progress', 'On my way, Mira');
    await employee.call('requestDeletion', {});

    await runErasure(server);

    expect(await manager.call('getHelpRequest', scope)).toMatchObject({
      requesterName: 'Deleted user',
      location: '',
      description: '',
      statusChanges: [{ status: 'in_progress', note: null }],
    });
  });
});

test('serves a photo to the requester and managers only', async () => {
  const { buildingId, manager, employee } = await createScenario();
  const colleague = await insertTestMember(server, buildingId);
  const photoUrl = await uploadPhoto(employee);
  await fileHelpRequest(employee, buildingId, { photoUrls: [photoUrl] });

  const responses = await Promise.all(
    [employee, manager, colleague].map((user) => downloadMedia(user, photoUrl)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404]);
});

test("rejects the id of someone else's request", async () => {
  const { buildingId, manager, request } = await createScenario();

  expect(await getOutcome(fileHelpRequest(manager, buildingId, { id: request.id }))).toBe(
    'id_conflict',
  );
});

test('pages from the newest request to the oldest', async () => {
  const { buildingId, employee, request } = await createScenario();
  server.clock.set(getParisInstant('07:01'));
  const newerRequest = await fileHelpRequest(employee, buildingId);

  const firstPage = await employee.call('listHelpRequests', { buildingId, limit: 1 });
  const lastPage = await employee.call('listHelpRequests', {
    buildingId,
    cursor: firstPage.nextCursor!,
  });

  expect([...firstPage.items, ...lastPage.items]).toEqual([newerRequest, request]);
});

test.each([
  [3, 3],
  [101, 100],
])('counts %i closed requests as %i', async (closedCount, expectedCount) => {
  const { buildingId, manager, request } = await createScenario();
  await server.context.pool.query(
    `INSERT INTO help_requests (id, building_id, category, location, description, status, created_at, updated_at)
     SELECT gen_random_uuid(), building_id, category, location, description, 'closed', created_at, updated_at
     FROM help_requests, generate_series(1, $2) WHERE id = $1`,
    [request.id, closedCount],
  );

  expect(await manager.call('countHelpRequests', { buildingId })).toEqual({
    open: 1,
    in_progress: 0,
    resolved: 0,
    closed: expectedCount,
  });
});
