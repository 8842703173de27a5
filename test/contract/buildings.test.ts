import { expect, test } from 'vitest';
import { createBuilding, createUser } from '../support/factories';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  test('makes the creator an active manager who sees the invite code', async () => {
    const { manager } = await createBuilding(backend);

    expect((await manager.call('listBuildings', {})).items).toMatchObject([
      { role: 'manager', status: 'active', inviteCode: expect.stringMatching(/^[A-Z2-9]{8}$/) },
    ]);
  });

  test('lists a requested building as pending, without the invite code', async () => {
    const { addApplicant } = await createBuilding(backend);
    const applicant = await addApplicant();

    const [building] = (await applicant.call('listBuildings', {})).items;

    expect(building).toMatchObject({ role: 'employee', status: 'pending' });
    expect(building).not.toHaveProperty('inviteCode');
  });

  test('deletes a building for its only member, and drops its applicants', async () => {
    const { buildingId, manager, addApplicant } = await createBuilding(backend);
    const applicant = await addApplicant();

    await manager.call('deleteBuilding', { buildingId });

    expect((await manager.call('listBuildings', {})).items).toEqual([]);
    expect((await applicant.call('listBuildings', {})).items).toEqual([]);
  });

  test('refuses to delete a building that has another member', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    await addEmployee();

    await expect(manager.call('deleteBuilding', { buildingId })).rejects.toMatchObject({
      code: 'has_other_members',
    });
  });

  test('keeps the role of a member who joins again', async () => {
    const { manager, inviteCode } = await createBuilding(backend);

    expect(await manager.call('joinBuilding', { code: inviteCode! })).toMatchObject({
      role: 'manager',
      status: 'active',
    });
  });

  test('rejects an invite code that has been regenerated', async () => {
    const { buildingId, manager, inviteCode } = await createBuilding(backend);
    const user = await createUser(backend);

    await manager.call('regenerateInviteCode', { buildingId });

    await expect(user.call('joinBuilding', { code: inviteCode! })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('answers a stranger with not_member', async () => {
    const { buildingId } = await createBuilding(backend);
    const stranger = await createUser(backend);

    await expect(stranger.call('listResources', { buildingId })).rejects.toMatchObject({
      code: 'not_member',
    });
  });

  test("answers an applicant's subscription with membership_pending", async () => {
    const { buildingId, addApplicant } = await createBuilding(backend);
    const socket = await openSocket(backend, await addApplicant());

    expect(await socket.emitCommand('building:subscribe', { buildingId })).toMatchObject({
      code: 'membership_pending',
    });
  });

  test("answers an employee's call of a manager's endpoint with manager_only", async () => {
    const { buildingId, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();

    await expect(employee.call('regenerateInviteCode', { buildingId })).rejects.toMatchObject({
      code: 'manager_only',
    });
  });
});
