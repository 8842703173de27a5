import { runTransaction } from '@lintel/server/db/transaction';
import { updateUser } from '@lintel/server/domains/accounts/queries';
import { sendNotification } from '@lintel/server/domains/notifications/operations/send-notification';
import { expect, test } from 'vitest';
import { createBuilding, type TestUser } from '../support/factories';
import { sendTestNotification } from '../support/notifications';
import { setUpServer } from '../support/set-up-server';
import { insertTestMember, insertTestUser } from '../support/stored-users';

const server = setUpServer();

async function createConfirmedManager(name = 'Alder House') {
  return createBuilding(server, { name }, await insertTestUser(server));
}

async function listMailSubjects({ email }: TestUser) {
  await server.waitForJobs();
  return server.mailbox.messages.filter(({ to }) => to === email).map(({ subject }) => subject);
}

test('mails an approval with a link to its notification', async () => {
  const { buildingId, manager } = await createConfirmedManager();
  const applicant = await insertTestMember(server, buildingId, { status: 'pending' });

  await manager.call('updateMember', { buildingId, userId: applicant.id, status: 'active' });

  const { text } = await server.mailbox.readMail(applicant.email, /^Welcome to Alder House$/);
  const { items } = await applicant.call('listNotifications', {});
  expect(text).toContain('Your request to join was approved.');
  expect(text).toContain(`${server.url}/app/notifications/${items[0].id}`);
});

test.each([
  ['active', "You're no longer a member of Alder House"],
  ['pending', "Your request to join Alder House wasn't approved"],
] as const)('mails the end of a membership that was %s', async (status, expectedSubject) => {
  const { buildingId, manager } = await createConfirmedManager();
  const member = await insertTestMember(server, buildingId, { status });

  await manager.call('updateMember', { buildingId, userId: member.id, status: 'removed' });
  await manager.call('updateMember', { buildingId, userId: member.id, status: 'removed' });

  expect(await listMailSubjects(member)).toEqual([expectedSubject]);
});

test('mails an applicant who is rejected in a batch', async () => {
  const { buildingId, manager } = await createConfirmedManager();
  const applicant = await insertTestMember(server, buildingId, { status: 'pending' });

  await manager.call('reviewJoinRequests', {
    buildingId,
    userIds: [applicant.id],
    status: 'removed',
  });

  expect(await listMailSubjects(applicant)).toEqual([
    "Your request to join Alder House wasn't approved",
  ]);
});

test('mails nothing to a member who leaves', async () => {
  const { buildingId } = await createConfirmedManager();
  const member = await insertTestMember(server, buildingId);

  await member.call('leaveBuilding', { buildingId });

  expect(await listMailSubjects(member)).toEqual([]);
});

test('mails a manager once about several unread join requests', async () => {
  const { manager, addApplicant } = await createConfirmedManager();

  await addApplicant();
  await addApplicant();

  expect(await listMailSubjects(manager)).toEqual(['New request to join']);
});

test('keeps markup and template syntax in a building name as text', async () => {
  const name = '<b>A&B</b> {{count}} $t(x) $&';
  const { buildingId, manager } = await createConfirmedManager(name);

  await sendTestNotification(server, { buildingId });

  const { subject, html } = await server.mailbox.readMail(manager.email);
  expect(subject).toBe(`Welcome to ${name}`);
  expect(html).not.toContain('<b>');
});

test('mails nothing to an unconfirmed address', async () => {
  const { buildingId, manager } = await createConfirmedManager();
  await updateUser(server.context.db, manager.id, { emailConfirmed: false });

  await sendTestNotification(server, { buildingId });

  expect(await listMailSubjects(manager)).toEqual([]);
});

test('mails nothing for a category whose e-mail is off', async () => {
  const { buildingId, manager } = await createConfirmedManager();
  await manager.call('updateNotificationSettings', { category: 'membership', email: false });

  await sendTestNotification(server, { buildingId });

  expect(await listMailSubjects(manager)).toEqual([]);
});

test('drops a queued mail once its recipient has asked for deletion', async () => {
  const { buildingId, manager } = await createConfirmedManager();

  await runTransaction(server.context, async (transaction) => {
    await sendNotification(transaction, {
      kind: 'member_promoted',
      buildingId,
      to: [manager.id],
      facts: {},
    });
    await updateUser(transaction.db, manager.id, { deletionRequestedAt: server.clock.now() });
  });

  expect(await listMailSubjects(manager)).toEqual([]);
});

test('mails only the first of a collapsed series', async () => {
  const { buildingId, manager } = await createConfirmedManager();

  await sendTestNotification(server, { buildingId, id: buildingId });
  await sendTestNotification(server, { buildingId, id: buildingId });

  expect(await listMailSubjects(manager)).toEqual(['Welcome to Alder House']);
});
