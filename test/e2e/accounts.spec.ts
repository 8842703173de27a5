import type { Page } from '@playwright/test';
import { createApiClient } from '../support/api-client';
import { createBuilding, createUser, generateEmail, PASSWORD } from '../support/factories';
import { expect, expectNoAxeViolations, signIn, test } from './support/fixtures';
import { dumpWebStorage } from './support/storage';

async function submitFocusedField(page: Page, label: string, text: string) {
  await expect(page.getByRole('textbox', { name: label })).toBeFocused();
  await page.keyboard.insertText(text);
  await page.keyboard.press('Enter');
}

async function waitForCodeField(page: Page) {
  await expect(page.getByRole('textbox', { name: '6-digit code' }).first()).toBeFocused();
}

test('a visitor follows an invite link, reloads, signs up and confirms the address', async ({
  server,
  openApp,
}) => {
  const { inviteCode } = await createBuilding(server);
  const email = generateEmail();
  const page = await openApp(`join/${inviteCode}`);

  await expect(page.getByText("You're invited to a building")).toBeVisible();
  await page.getByRole('button', { name: 'Sign up' }).click();
  await page.waitForURL(/sign-up/);
  await page.reload();
  await page.getByRole('textbox', { name: 'Name' }).click();
  await expectNoAxeViolations(page);
  await submitFocusedField(page, 'Name', 'Mira Holt');
  await submitFocusedField(page, 'E-mail', email);
  await submitFocusedField(page, 'Password', PASSWORD);
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(inviteCode!);
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();

  await page.getByRole('button', { name: 'Enter code' }).click();
  await waitForCodeField(page);
  await expectNoAxeViolations(page);
  const code = await server.mailbox.readCode(email, /Confirm/);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await page.keyboard.type(code);

  await expect(
    page.getByRole('status').getByText('Your e-mail address is confirmed'),
  ).toBeVisible();
});

test('a new user signs in with a pasted code and gives a name', async ({ server, openApp }) => {
  const email = generateEmail();
  const page = await openApp('', { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await waitForCodeField(page);
  await expectNoAxeViolations(page);
  // As when a phone's browser discards the tab while the user reads the mail.
  await page.reload();
  await waitForCodeField(page);

  const code = await server.mailbox.readCode(email, /sign-in code/);
  await page.evaluate((text) => navigator.clipboard.writeText(text), ` ${code} `);
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await expectNoAxeViolations(page);
  await page.keyboard.type('Mira Holt\n');

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});

test('a user resets the password with a mailed code', async ({ server, openApp }) => {
  const { email } = await createUser(server);
  const password = 'quince gate lamp';
  const page = await openApp();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await expect(page.getByRole('heading', { name: 'Reset password' })).toBeVisible();
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await waitForCodeField(page);
  await expectNoAxeViolations(page);

  await page.keyboard.type(await server.mailbox.readCode(email, /Reset/));
  await submitFocusedField(page, 'New password', password);

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  const response = await createApiClient(server).send('signInWithPassword', { email, password });
  expect(response.status).toBe(200);
});

test('a session survives a reload with no token that scripts can read', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  const signInResponse = page.waitForResponse('**/auth/login');
  await signIn(page, await createUser(server));
  const body = await (await signInResponse).json();
  await expect(page.getByRole('heading', { name: 'Your buildings' })).toBeVisible();

  const [refreshCookie] = await page.context().cookies();
  expect(refreshCookie).toMatchObject({ httpOnly: true, secure: true });
  expect(body).not.toHaveProperty('refreshToken');
  expect(await dumpWebStorage(page)).not.toContain(body.accessToken);
  expect(await dumpWebStorage(page)).not.toContain(refreshCookie.value);

  const refreshResponse = page.waitForResponse('**/auth/refresh');
  await page.reload();
  expect((await refreshResponse).status()).toBe(200);
  await expect(page.getByRole('heading', { name: 'Your buildings' })).toBeVisible();
});

test('a second tab follows a sign-out', async ({ server, openAppAs }) => {
  const { manager } = await createBuilding(server);
  const firstTab = await openAppAs(manager, 'more');
  await firstTab.getByRole('button', { name: 'Sign out' }).click();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('');
  await expect(secondTab.getByRole('heading', { name: 'Good morning, Tomas' })).toBeVisible();

  await firstTab.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(secondTab.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => dumpWebStorage(secondTab)).not.toMatch(/Tomas|Alder House/);
});
