import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { describeBackends, openSocket } from './support/backends';

describeBackends((backend) => {
  /** An employee, whose inbox holds their approval. */
  async function createEmployee() {
    const { buildingId, manager, addEmployee } = await createBuilding(backend);
    const employee = await addEmployee();

    /** Returns the id of the resulting notification. */
    async function promoteEmployee() {
      await manager.call('updateMember', { buildingId, userId: employee.id, role: 'manager' });
      const { items } = await employee.call('listNotifications', {});
      return items.find(({ kind }) => kind === 'member_promoted')!.id;
    }
    return { employee, manager, promoteEmployee };
  }

  test('notifies an applicant of their approval', async () => {
    const { employee } = await createEmployee();

    expect((await employee.call('listNotifications', {})).items).toMatchObject([
      { kind: 'membership_approved', buildingName: 'Alder House', path: '', readAt: null },
    ]);
  });

  test('publishes a promotion over the socket', async () => {
    const { employee, promoteEmployee } = await createEmployee();
    const { listPayloads } = await openSocket(backend, employee);

    const id = await promoteEmployee();

    await expect.poll(() => listPayloads('notification:new')).toContainEqual({ id, alert: true });
  });

  test('publishes without an alert once alerts for the category are off', async () => {
    const { employee, promoteEmployee } = await createEmployee();
    const { listPayloads } = await openSocket(backend, employee);
    await employee.call('updateNotificationSettings', { category: 'membership', alert: false });

    const id = await promoteEmployee();

    await expect.poll(() => listPayloads('notification:new')).toContainEqual({ id, alert: false });
  });

  test('changes one setting and keeps the others', async () => {
    const { employee } = await createEmployee();
    const defaults = await employee.call('getNotificationSettings', {});

    await employee.call('updateNotificationSettings', { category: 'news', email: true });
    await employee.call('updateNotificationSettings', { category: 'news', alert: false });

    expect(await employee.call('getNotificationSettings', {})).toEqual({
      ...defaults,
      news: { alert: false, email: true },
    });
  });

  test('marks one notification as read', async () => {
    const { employee, promoteEmployee } = await createEmployee();
    await promoteEmployee();
    const { items } = await employee.call('listNotifications', {});

    await employee.call('markNotificationsRead', { notificationId: items[0].id });

    expect(await employee.call('countUnreadNotifications', {})).toEqual({ count: 1 });
  });

  test('marks all notifications as read', async () => {
    const { employee, promoteEmployee } = await createEmployee();
    await promoteEmployee();

    await employee.call('markNotificationsRead', {});

    expect(await employee.call('countUnreadNotifications', {})).toEqual({ count: 0 });
  });

  test("does not mark another user's notification", async () => {
    const { employee, manager } = await createEmployee();
    const { items } = await employee.call('listNotifications', {});

    await manager.call('markNotificationsRead', { notificationId: items[0].id });

    expect(await employee.call('countUnreadNotifications', {})).toEqual({ count: 1 });
  });
});
