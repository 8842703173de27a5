import { expect, test } from 'vitest';
import { insertTestBuilding, runErasure, signInAgain } from '../../support/deletion';
import { setUpServer } from '../../support/set-up-server';
import { insertTestMember, insertTestUser } from '../../support/stored-users';
import { DEFAULT_NOW, getParisInstant } from '../../support/time';

const server = setUpServer();

/** Leaves out those who await deletion. */
async function listManagerIds(buildingId: string) {
  const { rows } = await server.context.pool.query(
    `SELECT id FROM memberships JOIN users ON id = user_id
    WHERE building_id = $1 AND role = 'manager' AND deletion_requested_at IS NULL ORDER BY joined_at`,
    [buildingId],
  );
  return rows.map(({ id }) => id);
}

async function isBuildingStored(buildingId: string) {
  const { rowCount } = await server.context.pool.query('SELECT FROM buildings WHERE id = $1', [
    buildingId,
  ]);
  return rowCount === 1;
}

function addMemberAt(time: string, buildingId: string) {
  server.clock.set(getParisInstant(time));
  return insertTestMember(server, buildingId);
}

async function createStaffedBuilding() {
  const building = await insertTestBuilding(server);
  const senior = await addMemberAt('07:01', building.id);
  const junior = await addMemberAt('07:02', building.id);
  server.clock.set(DEFAULT_NOW);
  return { ...building, senior, junior };
}

test('proposes the longest-standing member', async () => {
  const { buildingId, manager, senior } = await createStaffedBuilding();

  const { successions } = await manager.call('previewDeletion', {});

  expect(successions).toMatchObject([{ buildingId, successor: { userId: senior.id } }]);
});

test('prefers a confirmed address to a longer membership', async () => {
  const { buildingId, manager, addEmployee } = await insertTestBuilding(server);
  await addEmployee();
  const confirmedMember = await addMemberAt('07:01', buildingId);

  await manager.call('requestDeletion', {});

  expect(await listManagerIds(buildingId)).toEqual([confirmedMember.id]);
});

test('promotes the chosen successor', async () => {
  const { buildingId, manager, junior } = await createStaffedBuilding();

  await manager.call('requestDeletion', { successors: [{ buildingId, userId: junior.id }] });

  expect(await listManagerIds(buildingId)).toEqual([junior.id]);
});

test('tells the successor', async () => {
  const { manager, senior } = await createStaffedBuilding();

  await manager.call('requestDeletion', {});

  expect((await senior.call('listNotifications', {})).items).toMatchObject([
    { kind: 'member_promoted' },
  ]);
});

test('replaces a chosen successor who awaits deletion', async () => {
  const { buildingId, manager, senior, junior } = await createStaffedBuilding();
  await senior.call('requestDeletion', {});

  await manager.call('requestDeletion', { successors: [{ buildingId, userId: senior.id }] });

  expect(await listManagerIds(buildingId)).toEqual([junior.id]);
});

test('an employee cannot promote anyone by naming a successor', async () => {
  const { buildingId, manager, senior, junior } = await createStaffedBuilding();

  await senior.call('requestDeletion', { successors: [{ buildingId, userId: junior.id }] });

  expect(await listManagerIds(buildingId)).toEqual([manager.id]);
});

test('keeping the account leaves both as managers', async () => {
  const { buildingId, manager, senior } = await createStaffedBuilding();
  await manager.call('requestDeletion', {});

  await signInAgain(server, manager);
  await manager.call('cancelDeletionRequest', {});

  expect(await listManagerIds(buildingId)).toEqual([manager.id, senior.id]);
});

test('a building keeps a manager when both request deletion at the same moment', async () => {
  const { buildingId, manager, senior, junior } = await createStaffedBuilding();
  await manager.call('updateMember', { buildingId, userId: senior.id, role: 'manager' });

  await Promise.all([manager, senior].map((user) => user.call('requestDeletion', {})));

  expect(await listManagerIds(buildingId)).toEqual([junior.id]);
});

test('a member who keeps their account takes over a building whose manager was erased', async () => {
  const { buildingId, manager } = await insertTestBuilding(server);
  const employee = await addMemberAt('07:01', buildingId);
  await employee.call('requestDeletion', {});
  server.clock.set(DEFAULT_NOW);
  await manager.call('requestDeletion', {});
  await runErasure(server);

  await signInAgain(server, employee);
  await employee.call('cancelDeletionRequest', {});

  expect(await listManagerIds(buildingId)).toEqual([employee.id]);
});

test('a building with no other active member takes no new joiners', async () => {
  const { manager, inviteCode } = await insertTestBuilding(server);
  const visitor = await insertTestUser(server);

  await manager.call('requestDeletion', {});

  await expect(visitor.call('joinBuilding', { code: inviteCode! })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a building with only pending and removed members is erased with its manager', async () => {
  const { buildingId, manager } = await insertTestBuilding(server);
  await insertTestMember(server, buildingId, { status: 'pending' });
  await insertTestMember(server, buildingId, { status: 'removed' });

  await manager.call('requestDeletion', {});
  await runErasure(server);

  expect(await isBuildingStored(buildingId)).toBe(false);
});
