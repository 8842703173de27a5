import { randomUUID } from 'node:crypto';
import { runTransaction } from '@lintel/server/db/transaction';
import { updateUser } from '@lintel/server/domains/accounts/queries';
import { retractNotification } from '@lintel/server/domains/notifications/operations/inbox';
import { listRecipients } from '@lintel/server/domains/notifications/queries/recipients';
import { beforeEach, expect, test } from 'vitest';
import { createBuilding, type TestBuilding, type TestUser } from '../support/factories';
import { fileHelpRequest } from '../support/help';
import { sendTestNotification } from '../support/notifications';
import { addService, requestService } from '../support/services';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember, insertTestUser, setMembership } from '../support/stored-users';
import { getParisInstant } from '../support/time';

const server = setUpServer();

let building: TestBuilding;
let buildingId: string;
let manager: TestUser;

beforeEach(async () => {
  building = await createBuilding(server, {}, await insertTestUser(server, 'Tomas Okafor'));
  ({ buildingId, manager } = building);
});

async function listInbox(user: TestUser) {
  return (await user.call('listNotifications', {})).items;
}

async function requestToJoin(displayName: string) {
  const user = await insertTestUser(server, displayName);
  await user.call('joinBuilding', { code: building.inviteCode! });
  return user;
}

function markForDeletion(user: TestUser) {
  return updateUser(server.context.db, user.id, { deletionRequestedAt: server.clock.now() });
}

async function listStoredRecipientIds() {
  const { rows } = await server.context.pool.query(
    'SELECT user_id FROM notifications WHERE building_id = $1',
    [buildingId],
  );
  return rows.map((row) => row.user_id);
}

test('sends a join request to managers only', async () => {
  await insertTestMember(server, buildingId);

  await requestToJoin('Elena Rossi');

  expect(await listStoredRecipientIds()).toEqual([manager.id]);
});

test('collapses unread join requests into one entry', async () => {
  await requestToJoin('Elena Rossi');
  await requestToJoin('Marcus Bell');

  expect(await listInbox(manager)).toMatchObject([{ count: 2, actorName: 'Marcus Bell' }]);
});

test('restarts the count of an entry that was read', async () => {
  await requestToJoin('Elena Rossi');
  await manager.call('markNotificationsRead', {});

  await requestToJoin('Marcus Bell');

  expect(await listInbox(manager)).toMatchObject([{ count: 1, readAt: null }]);
});

test('retracts the join requests once the last one is decided', async () => {
  const [first, second] = [await requestToJoin('Elena Rossi'), await requestToJoin('Marcus Bell')];

  await manager.call('updateMember', { buildingId, userId: first.id, status: 'active' });
  expect(await listInbox(manager)).toHaveLength(1);
  await manager.call('updateMember', { buildingId, userId: second.id, status: 'removed' });
  expect(await listInbox(manager)).toHaveLength(0);
});

test('notifies each applicant of a bulk approval', async () => {
  const applicants = [await requestToJoin('Elena Rossi'), await requestToJoin('Marcus Bell')];
  const userIds = applicants.map(({ id }) => id);

  await manager.call('reviewJoinRequests', { buildingId, userIds, status: 'active' });

  for (const applicant of applicants) {
    expect(await listInbox(applicant)).toMatchObject([{ kind: 'membership_approved' }]);
  }
});

test('skips the actor, inactive members and accounts awaiting deletion', async () => {
  const employee = await insertTestMember(server, buildingId);
  await insertTestMember(server, buildingId, { status: 'pending' });
  await insertTestMember(server, buildingId, { status: 'removed' });
  await markForDeletion(await insertTestMember(server, buildingId));

  await sendTestNotification(server, { buildingId, actorId: manager.id });

  expect(await listStoredRecipientIds()).toEqual([employee.id]);
});

test('addresses an opt-in category only to those who turned it on', async () => {
  const subscriber = await insertTestMember(server, buildingId);
  await subscriber.call('updateNotificationSettings', { category: 'channelMessages', alert: true });

  expect(
    await listRecipients(server.context.db, 'channelMessages', { buildingId, to: 'members' }),
  ).toEqual([{ userId: subscriber.id, alert: true, email: false }]);
});

test('reaches 5,000 members', async () => {
  await server.context.pool.query(
    `WITH inserted AS (
       INSERT INTO users (email, created_at)
       SELECT gen_random_uuid() || '@example.test', $2 FROM generate_series(1, 5000) RETURNING id
     )
     INSERT INTO memberships (building_id, user_id, role, status, joined_at)
     SELECT $1, id, 'employee', 'active', $2 FROM inserted`,
    [buildingId, server.clock.now()],
  );

  await sendTestNotification(server, { buildingId, actorId: manager.id });

  expect(await listStoredRecipientIds()).toHaveLength(5000);
});

test("hides an actor's name once they have asked for deletion", async () => {
  await markForDeletion(await requestToJoin('Elena Rossi'));

  expect(await listInbox(manager)).toMatchObject([{ kind: 'join_requested', actorName: null }]);
});

test('pages newest first, without gaps among equal times', async () => {
  const times = ['07:00', '07:01', '07:01', '07:01', '07:02'].map((time) => getParisInstant(time));
  for (const time of times) {
    server.clock.set(time);
    await sendTestNotification(server, { buildingId });
  }

  const firstPage = await manager.call('listNotifications', { limit: 2 });
  const secondPage = await manager.call('listNotifications', { cursor: firstPage.nextCursor! });

  const items = [...firstPage.items, ...secondPage.items];
  expect(items.map(({ createdAt }) => createdAt)).toEqual(times.toReversed());
  expect(new Set(items.map(({ id }) => id)).size).toBe(5);
});

test("deletes only that building's notifications with a membership", async () => {
  const employee = await insertTestMember(server, buildingId);
  const otherBuilding = await createBuilding(server, {}, employee);
  await sendTestNotification(server, { buildingId });
  await sendTestNotification(server, { buildingId: otherBuilding.id });

  await employee.call('leaveBuilding', { buildingId });
  await setMembership(server, buildingId, employee.id);

  expect(await listInbox(employee)).toMatchObject([{ buildingId: otherBuilding.id }]);
});

test('deletes join requests from the inbox of a demoted manager', async () => {
  const deputy = await insertTestMember(server, buildingId, { role: 'manager' });
  await requestToJoin('Elena Rossi');

  await manager.call('updateMember', { buildingId, userId: deputy.id, role: 'employee' });

  expect(await listInbox(deputy)).toMatchObject([{ kind: 'member_demoted' }]);
  expect(await listInbox(manager)).toMatchObject([{ kind: 'join_requested' }]);
});

test('retracts a notification from every inbox', async () => {
  const id = randomUUID();
  await insertTestMember(server, buildingId);
  await sendTestNotification(server, { buildingId, id });

  await runTransaction(server.context, (transaction) => retractNotification(transaction, id));

  expect(await listStoredRecipientIds()).toEqual([]);
});

test('deletes notifications after 60 days', async () => {
  await sendTestNotification(server, { buildingId });
  const employee = await insertTestMember(server, buildingId);
  server.clock.set(getParisInstant('07:02'));
  await sendTestNotification(server, { buildingId, to: [employee.id] });

  server.clock.set(getParisInstant('07:01', '2027-08-07'));
  await server.runPeriodicJob('delete_expired_notifications');

  expect(await listStoredRecipientIds()).toEqual([employee.id]);
});

test("deletes other people's requests from the inbox of a demoted manager", async () => {
  const deputy = await insertTestMember(server, buildingId, { role: 'manager' });
  const employee = await insertTestMember(server, buildingId);
  await fileHelpRequest(employee, buildingId);
  await requestService(employee, await addService({ buildingId, manager }));

  await manager.call('updateMember', { buildingId, userId: deputy.id, role: 'employee' });

  expect(await listInbox(deputy)).toMatchObject([{ kind: 'member_demoted' }]);
});
