import { expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { DEFAULT_ERASE_AT, insertTestBuilding, signInAgain } from '../../support/deletion';
import { generateEmail } from '../../support/factories';
import { uploadPhoto } from '../../support/media';
import { setUpServer } from '../../support/set-up-server';
import { connectSocket } from '../../support/socket-client';
import { insertTestMember, insertTestUser } from '../../support/stored-users';
import { DEFAULT_NOW, getParisRange } from '../../support/time';

const server = setUpServer();

test('the preview counts what is cancelled, erased and kept', async () => {
  const { buildingId, addRoom } = await insertTestBuilding(server);
  const { id: resourceId } = await addRoom();
  const user = await insertTestMember(server, buildingId);
  await user.call('createBooking', { resourceId, ...getParisRange('07:00', '08:00') });
  await user.call('createBooking', { resourceId, ...getParisRange('09:00', '10:00') });
  await user.call('createBooking', {
    resourceId,
    ...getParisRange('10:00', '11:00'),
    title: 'Plan',
  });
  await uploadPhoto(user);
  await signInAgain(server, user);

  expect(await user.call('previewDeletion', {})).toEqual({
    eraseAt: DEFAULT_ERASE_AT,
    counts: {
      devices: 2,
      upcomingBookings: 2,
      pastBookings: 1,
      bookingTitles: 1,
      memberships: 1,
      photos: 1,
    },
    successions: [],
  });
});

test('the preview counts nothing as kept in a building that is erased too', async () => {
  const { manager, addRoom } = await insertTestBuilding(server);
  const { id: resourceId } = await addRoom();
  await manager.call('createBooking', { resourceId, ...getParisRange('07:00', '08:00') });

  expect((await manager.call('previewDeletion', {})).counts).toEqual({
    devices: 1,
    memberships: 1,
  });
});

test.each([undefined, 'application/json', 'application/x-www-form-urlencoded'])(
  'a POST with no body and content type %s files the request',
  async (contentType) => {
    const { tokens } = await insertTestUser(server);
    const headers = new Headers({ authorization: `Bearer ${tokens.accessToken}` });
    if (contentType) headers.set('content-type', contentType);

    const response = await fetch(`${server.url}/me/deletion-request`, { method: 'POST', headers });

    expect(await response.json()).toEqual({
      deletionRequestedAt: DEFAULT_NOW,
      eraseAt: DEFAULT_ERASE_AT,
    });
  },
);

test("closes the socket of the person's other device", async () => {
  const user = await insertTestUser(server);
  const { socket } = await connectSocket(server, user);
  await signInAgain(server, user);

  await user.call('requestDeletion', {});

  await expect.poll(() => socket.connected).toBe(false);
});

test('cancels the bookings that have not started, and keeping the account restores none', async () => {
  const { buildingId, addRoom } = await insertTestBuilding(server);
  const { id: resourceId } = await addRoom();
  const user = await insertTestMember(server, buildingId);
  const started = await user.call('createBooking', {
    resourceId,
    ...getParisRange('07:00', '08:00'),
  });
  await user.call('createBooking', { resourceId, ...getParisRange('09:00', '10:00') });

  await user.call('requestDeletion', {});
  await signInAgain(server, user);
  await user.call('cancelDeletionRequest', {});

  expect((await user.call('listMyBookings', { buildingId })).items).toMatchObject([
    { id: started.id },
  ]);
});

test("confirms the date by mail, in the time zone of the person's building", async () => {
  const { manager } = await insertTestBuilding(server);

  await manager.call('requestDeletion', {});

  const { text } = await server.mailbox.readMail(manager.email, /will be erased/);
  expect(text).toContain('15 June 2027 at 07:00 (Europe/Paris)');
});

test("no mail follows but the deletion's own", async () => {
  const { buildingId, manager, inviteCode } = await insertTestBuilding(server);
  const applicant = await insertTestUser(server);
  await applicant.call('joinBuilding', { code: inviteCode! });

  await applicant.call('requestDeletion', {});
  await manager.send('updateMember', { buildingId, userId: applicant.id, status: 'active' });
  await server.waitForJobs();

  expect(server.mailbox.messages.filter(({ to }) => to === applicant.email)).toMatchObject([
    { subject: 'Your Lintel data will be erased' },
  ]);
});

test.each([
  'cancelDeletionRequest',
  'expediteErasure',
  'exportPersonalData',
  'getProfile',
] as const)('the token that filed the request cannot call %s', async (name) => {
  const user = await insertTestUser(server);
  await user.call('requestDeletion', {});

  expect((await user.send(name, {})).data.code).toBe('signed_out');
});

test('a late retry does not file the request again after the account was kept', async () => {
  const user = await insertTestUser(server);
  const firstDevice = createApiClient(server, { ...user.tokens });
  await firstDevice.call('requestDeletion', {});
  await signInAgain(server, user);
  await user.call('cancelDeletionRequest', {});

  await expect(firstDevice.call('requestDeletion', {})).rejects.toMatchObject({
    code: 'signed_out',
  });
});

test('the public page mails no code to an address without an account', async () => {
  const email = generateEmail();

  await createApiClient(server).call('requestDeletionCode', { email });
  await server.waitForJobs();

  expect(server.mailbox.messages.filter(({ to }) => to === email)).toEqual([]);
});

test('the public page creates no account, even with a valid sign-in code', async () => {
  const email = generateEmail();
  const visitor = createApiClient(server);
  await visitor.call('requestSignInCode', { email });
  const code = await server.mailbox.readCode(email, /sign-in code/);

  await expect(visitor.call('signInWithDeletionCode', { email, code })).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});
