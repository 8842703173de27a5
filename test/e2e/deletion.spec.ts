import { readFile } from 'node:fs/promises';
import { getMediaId } from '@lintel/core/contract/media';
import type { Page } from '@playwright/test';
import { createApiClient } from '../support/api-client';
import { isUserStored, readZip } from '../support/deletion';
import { createBuilding, createUser, PASSWORD } from '../support/factories';
import { uploadPhoto } from '../support/media';
import type { TestServer } from '../support/test-server';
import { DEFAULT_NOW, getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, signIn, test } from './support/fixtures';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function confirmDeletion(page: Page) {
  await expect(page.getByText('Deletes your account')).toBeVisible();
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText(/You are signed out.+ erased on Tuesday,? 15 June/)).toBeVisible();
}

/** Web storage, the URLs in Cache Storage, IndexedDB's database names and cookies, as one text. */
async function readBrowserStorage(page: Page) {
  const storage = await page.evaluate(async () => {
    const cachedUrls: string[] = [];
    for (const name of await caches.keys()) {
      cachedUrls.push(...(await (await caches.open(name)).keys()).map(({ url }) => url));
    }
    return [{ ...localStorage }, { ...sessionStorage }, cachedUrls, await indexedDB.databases()];
  });
  return JSON.stringify([storage, await page.context().cookies()]);
}

async function createEmployeeWithPhoto(server: TestServer) {
  const building = await createBuilding(server);
  const employee = await building.addEmployee();
  const photoUrl = await uploadPhoto(employee);
  await employee.call('updateProfile', { photoUrl });
  return { ...building, employee, photoId: getMediaId(photoUrl) };
}

test('acceptance check 11: request data deletion', async ({ server, openAppAs }) => {
  const { employee, photoId, addRoom } = await createEmployeeWithPhoto(server);
  await employee.call('createBooking', {
    resourceId: (await addRoom()).id,
    ...getParisRange('10:00', '11:00'),
  });
  const personalValues = [
    employee.id,
    employee.email,
    'Mira',
    'Alder House',
    photoId,
    'lintel_refresh',
  ];
  async function findPersonalValues(devicePage: Page) {
    const storage = await readBrowserStorage(devicePage);
    return personalValues.filter((value) => storage.includes(value));
  }
  const page = await openAppAs(employee, 'more');
  const otherDevice = await openAppAs(employee, 'more');
  for (const devicePage of [page, otherDevice]) {
    await expect.poll(() => findPersonalValues(devicePage)).toEqual(personalValues);
  }

  await pressButton(page, 'Request data deletion');
  await expect(page.getByText('Upcoming bookings are cancelled1')).toBeVisible();
  await expectNoAxeViolations(page);
  await confirmDeletion(page);

  await expectNoAxeViolations(page);
  await expect(otherDevice).toHaveTitle('Sign in · Lintel');
  for (const devicePage of [page, otherDevice]) {
    await expect.poll(() => findPersonalValues(devicePage)).toEqual([]);
  }
  const { user } = await createApiClient(server).call('signInWithPassword', {
    email: employee.email,
    password: PASSWORD,
  });
  expect(user.deletionRequestedAt).toBe(DEFAULT_NOW);
});

test('a last manager names a successor, downloads their data and keeps the account', async ({
  server,
  openAppAs,
}) => {
  const { manager, addEmployee } = await createBuilding(server);
  await addEmployee();
  const successor = await addEmployee({ displayName: 'Ravi Menon' });
  const page = await openAppAs(manager, 'more', DESKTOP);
  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Becomes manager of Alder House');
  await expectNoAxeViolations(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Ravi Menon' }).click();
  await confirmDeletion(page);
  expect((await successor.call('listBuildings', {})).items).toMatchObject([{ role: 'manager' }]);

  await pressButton(page, 'Done');
  await signIn(page, manager);
  await expect(page.getByRole('heading', { name: /will be erased in 7\sdays/ })).toBeVisible();
  await expectNoAxeViolations(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download my data'),
  ]);
  const entries = await readZip(await readFile(await download.path()));
  expect(JSON.parse(String(entries['users.json']))).toMatchObject([{ email: manager.email }]);

  await pressButton(page, 'Keep my account');
  await pressButton(page, 'Alder House');
  await expect(page.getByRole('heading', { name: 'Good morning, Tomas' })).toBeVisible();
});

test('a visitor requests deletion by e-mail code, then erases at once', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server, { displayName: undefined });
  const page = await openApp('privacy');
  await expect(page).toHaveTitle('What Lintel stores · Lintel');
  await expectNoAxeViolations(page);

  async function proveAddress() {
    await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
    await expectNoAxeViolations(page);
    await pressButton(page, 'E-mail me a code');
    const code = await server.mailbox.readCode(user.email, /sign-in code/);
    await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
    await page.getByRole('textbox').first().fill(code);
  }

  await pressButton(page, 'Request data deletion');
  await proveAddress();
  await confirmDeletion(page);
  await page.goto('delete-account');
  await proveAddress();
  await pressButton(page, 'Erase now');
  await pressButton(page, 'Erase for good');

  await expect(page.getByRole('heading', { name: 'Your data is being erased' })).toBeVisible();
  await server.mailbox.readMail(user.email, /has been erased/);
  expect(await isUserStored(server, user)).toBe(false);
});

test('a request from "Waiting for approval" succeeds although its response is lost', async ({
  server,
  openAppAs,
}) => {
  const { addApplicant } = await createBuilding(server);
  const page = await openAppAs(await addApplicant());
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await page.route(
    '**/me/deletion-request',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, 'Request data deletion');
  await confirmDeletion(page);

  await expect(page).toHaveTitle('Deletion requested · Lintel');
});

test("a colleague's app drops a cached photo, also if it was closed at the request", async ({
  server,
  openAppAs,
}) => {
  const { manager, employee, photoId } = await createEmployeeWithPhoto(server);
  const page = await openAppAs(manager, 'admin/members');
  await expect.poll(() => readBrowserStorage(page)).toContain(photoId);
  await page.goto('about:blank');

  await employee.call('requestDeletion', {});
  await page.goto('more');

  await expect.poll(() => readBrowserStorage(page)).not.toContain(photoId);
});
