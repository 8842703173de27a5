import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  test('lists members and applicants to a manager by name, page by page', async () => {
    const { buildingId, manager, addApplicant } = await createBuilding(backend);
    const { email } = await addApplicant({ displayName: 'Ada Lind' });

    const firstPage = await manager.call('listMembers', { buildingId, limit: 1 });
    const cursor = firstPage.nextCursor!;
    const secondPage = await manager.call('listMembers', { buildingId, limit: 1, cursor });

    expect(firstPage.items).toMatchObject([{ email, status: 'pending' }]);
    expect(secondPage).toMatchObject({ items: [{ email: manager.email }], nextCursor: null });
  });

  test('lists neither applicants nor addresses to an employee', async () => {
    const { buildingId, addApplicant, addEmployee } = await createBuilding(backend);
    await addApplicant({ displayName: 'Ada Lind' });
    const employee = await addEmployee();

    const { items } = await employee.call('listMembers', { buildingId });

    expect(items.map(({ displayName, email }) => [displayName, email])).toEqual([
      ['Mira Holt', undefined],
      ['Tomas Okafor', undefined],
    ]);
  });

  test('searches names without regard to case and accents', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    await addEmployee({ displayName: 'Inès Moreau' });

    const { items } = await manager.call('listMembers', { buildingId, search: 'INES' });

    expect(items).toMatchObject([{ displayName: 'Inès Moreau' }]);
  });

  test('counts active and pending members', async () => {
    const { buildingId, manager, addApplicant } = await createBuilding(backend);
    await addApplicant();

    expect(await manager.call('countMembers', { buildingId })).toEqual({ active: 1, pending: 1 });
  });

  test('reviews only the users who are still pending', async () => {
    const { buildingId, manager, addApplicant } = await createBuilding(backend);
    const applicant = await addApplicant();
    const userIds = [applicant.id, manager.id];

    expect(
      await manager.call('reviewJoinRequests', { buildingId, userIds, status: 'removed' }),
    ).toEqual({ userIds: [applicant.id] });
  });

  test('sends membership:changed to a removed member', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();
    const socket = await openSocket(backend, employee);

    await manager.call('updateMember', { buildingId, userId: employee.id, status: 'removed' });

    await expect
      .poll(() => socket.listPayloads('membership:changed'))
      .toContainEqual({ buildingId });
  });

  test('does not let a manager reinstate someone who has left', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();
    await employee.call('leaveBuilding', { buildingId });

    await expect(
      manager.call('updateMember', { buildingId, userId: employee.id, status: 'active' }),
    ).rejects.toMatchObject({ code: 'invalid_transition' });
  });

  test('does not let the last manager leave', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    await addEmployee();

    await expect(manager.call('leaveBuilding', { buildingId })).rejects.toMatchObject({
      code: 'last_manager',
    });
  });

  test('lets a manager leave after promoting another', async () => {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const { id: userId } = await addEmployee();
    await manager.call('updateMember', { buildingId, userId, role: 'manager' });

    await manager.call('leaveBuilding', { buildingId });

    expect((await manager.call('listBuildings', {})).items).toEqual([]);
  });
});
