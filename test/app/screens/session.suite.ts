import { describe, expect, jest, test } from '@jest/globals';
import { signInWithCode } from '@lintel/app/src/services/accounts';
import { callApi } from '@lintel/app/src/services/client/api';
import { signOut } from '@lintel/app/src/services/client/session';
import { getCurrentUserId, useSessionStore } from '@lintel/app/src/stores/session';
import { act, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createFakeDevice } from '../../fakes/device';
import { getUser } from '../../fakes/domains/accounts';
import {
  createResponseDelay,
  dropRequest,
  dropResponse,
  respondWithStatus,
} from '../../fakes/network';
import { createBuilding } from '../../support/factories';
import { getParisInstant, getParisRange } from '../../support/time';
import { advanceTime, openTab, pressButton, setOnline } from '../support/actions';
import { renderApp, renderAppAs, signIn } from '../support/render-app';

/** Mira on Home with a booking of Birch. Her socket is cut, so only responses tell her anything. */
async function renderHome() {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  const mira = await building.addEmployee();
  const { id: resourceId } = await building.addRoom('Birch');
  await mira.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00') });
  const device = await renderAppAs(backend, mira);
  await act(async () => device.network.setSocketReachable(false));
  await advanceTime(2000);
  expect(await device.dumpStorage()).toContain('Birch');
  return { ...building, backend, mira, device, network: device.network };
}

function expireAccessToken() {
  jest.setSystemTime(new Date(getParisInstant('07:20')));
}

/** Calls the API through the app's client; resolves with the response body or the error. */
async function callAsApp(...parameters: Parameters<typeof callApi>) {
  const outcome = await act(() => callApi(...parameters).catch((error) => error));
  await advanceTime();
  return outcome;
}

describe('an expired access token', () => {
  test('causes one refresh for four concurrent calls', async () => {
    const { mira, network } = await renderHome();
    expireAccessToken();

    const users = await act(() => Promise.all([1, 2, 3, 4].map(() => callApi('getProfile', {}))));

    expect(users.map(({ id }) => id)).toEqual([mira.id, mira.id, mira.id, mira.id]);
    expect(network.listCalls('refreshSession')).toHaveLength(1);
  });

  test.each([
    ['never arrives', dropRequest],
    ['loses its response', dropResponse],
    ['gets 429', respondWithStatus(429, { code: 'try_later', message: 'Too many requests' })],
    ['gets 500', respondWithStatus(500, { code: 'internal_error', message: 'Failed' })],
    ["gets a proxy's 502 page", respondWithStatus(502, '<h1>Bad Gateway</h1>')],
  ])('keeps the session if the refresh %s', async (_description, interceptor) => {
    const { mira, network } = await renderHome();
    const stopIntercepting = network.interceptCalls('refreshSession', interceptor);
    expireAccessToken();

    expect(await callAsApp('getProfile', {})).toMatchObject({ name: 'ConnectionError' });

    stopIntercepting();
    expect(await callAsApp('getProfile', {})).toMatchObject({ id: mira.id });
  });

  test('signs out and wipes the device if the refresh is rejected', async () => {
    const { mira, device } = await renderHome();
    const { refreshToken } = (await device.ports.tokenStore.load())!;
    await mira.call('signOut', { refreshToken });

    await callAsApp('getProfile', {});

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await device.dumpStorage()).not.toMatch(/Mira|Birch|Alder House/);
    expect(await device.ports.tokenStore.load()).toBeNull();
  });
});

describe('after sign-out', () => {
  test("a late response reaches neither the next user's screen nor the storage", async () => {
    const { manager, device, network } = await renderHome();
    const { delayResponse, releaseResponse } = createResponseDelay();
    const stopFunctions = [
      network.interceptCalls('getHome', delayResponse),
      network.interceptCalls('getProfile', delayResponse),
    ];
    // Reconnecting reloads both.
    await setOnline(device, false);
    await setOnline(device, true);
    for (const stopIntercepting of stopFunctions) stopIntercepting();
    await act(signOut);
    await signIn(manager);
    await pressButton(/Alder House/);

    await act(async () => releaseResponse());
    await advanceTime(2000);

    expect(screen.getByText('Good morning, Tomas')).toBeOnTheScreen();
    expect(screen.queryByText(/Birch/)).toBeNull();
    expect(await device.dumpStorage()).not.toMatch(/Mira|Birch/);
  });

  test("a late refresh does not replace the tokens of the same user's next session", async () => {
    const { mira, device, network } = await renderHome();
    const { delayResponse, releaseResponse } = createResponseDelay();
    network.interceptCalls('refreshSession', delayResponse);
    expireAccessToken();
    const lateOutcome = callApi('getProfile', {}).catch((error) => error);
    await advanceTime();
    await act(signOut);
    await signIn(mira);
    const tokens = await device.ports.tokenStore.load();

    await act(async () => releaseResponse());

    expect(await lateOutcome).toMatchObject({ code: 'signed_out' });
    expect(await device.ports.tokenStore.load()).toEqual(tokens);
  });

  test('a refresh that was still saving its tokens does not sign the user back in', async () => {
    const { device } = await renderHome();
    jest.spyOn(device.ports.tokenStore, 'save').mockImplementationOnce(signOut);
    expireAccessToken();
    const userIds: (string | undefined)[] = [];
    const unsubscribe = useSessionStore.subscribe(() => userIds.push(getCurrentUserId()));

    await callAsApp('getProfile', {});

    unsubscribe();
    expect(new Set(userIds)).toEqual(new Set([undefined]));
  });

  test('the server ends the session once an offline device reconnects', async () => {
    const { mira, device } = await renderHome();
    const { refreshToken } = (await device.ports.tokenStore.load())!;
    await setOnline(device, false);
    await act(signOut);

    await setOnline(device, true);

    await expect(mira.call('refreshSession', { refreshToken })).rejects.toMatchObject({
      code: 'signed_out',
    });
  });
});

describe('a 403 response', () => {
  test('not_member drops the building and wipes its data', async () => {
    const { buildingId, manager, mira, device } = await renderHome();
    await manager.call('updateMember', { buildingId, userId: mira.id, status: 'removed' });

    await openTab('Book');
    await advanceTime(2000);

    expect(screen.getByText("You're no longer a member of Alder House.")).toBeOnTheScreen();
    expect(screen.getByText('Your buildings')).toBeOnTheScreen();
    expect(await device.dumpStorage()).not.toMatch(/Birch|Alder House/);
  });

  test('membership_pending shows the waiting screen', async () => {
    const { buildingId, inviteCode, mira } = await renderHome();
    await mira.call('leaveBuilding', { buildingId });
    await mira.call('joinBuilding', { code: inviteCode! });

    await openTab('Book');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('manager_only closes Admin and keeps the building open', async () => {
    const { buildingId, manager, mira, device, network } = await renderHome();
    await manager.call('updateMember', { buildingId, userId: mira.id, role: 'manager' });
    await setOnline(device, false);
    await setOnline(device, true);
    await act(async () => network.setSocketReachable(false));
    await openTab('More');
    await pressButton(/^Admin/);
    await manager.call('updateMember', { buildingId, userId: mira.id, role: 'employee' });

    await pressButton(/Waiting for approval/);

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Admin/ })).toBeNull();
    expect(screen.getByRole('link', { name: 'Book' })).toBeOnTheScreen();
  });

  test('deletion_pending shows the pending deletion', async () => {
    const { backend, mira } = await renderHome();
    getUser(backend.context, mira.id).deletionRequestedAt = new Date();

    await openTab('Book');

    expect(await screen.findByRole('button', { name: 'Keep my account' })).toBeOnTheScreen();
  });
});

test('a code sign-in says that it removed the password of an unconfirmed account', async () => {
  const backend = createFakeBackend();
  const { email, call } = await (await createBuilding(backend)).addEmployee();
  await call('requestSignInCode', { email });
  const code = await backend.mailbox.readCode(email, /sign-in code/);
  await renderApp(createFakeDevice(backend));

  await act(() => signInWithCode({ email, code }));

  expect(await screen.findByText(/we removed the earlier password/)).toBeOnTheScreen();
});
