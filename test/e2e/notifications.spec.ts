import { createBuilding } from '../support/factories';
import { expect, expectNoAxeViolations, signIn, test } from './support/fixtures';

test('a notification arrives live and opens its subject in another building', async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  const annex = await createBuilding(server, { name: 'The Annex' }, manager);
  const page = await openAppAs(manager);
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await annex.addApplicant({ displayName: 'Elena Rossi' });

  await expect(page.getByRole('status').getByText('Elena Rossi asked to join')).toBeVisible();
  // The toast covers the bell, so a click would wait for it to close.
  await page.getByRole('button', { name: 'Notifications, 1 new' }).press('Enter');
  const entry = page.getByRole('button', { name: /^Unread · New request to join/ });
  await expect(entry).toBeVisible();
  await expectNoAxeViolations(page);
  await entry.click();
  await expect(page.getByRole('button', { name: 'Approve Elena Rossi' })).toBeVisible();
  await expect.poll(() => manager.call('countUnreadNotifications', {})).toEqual({ count: 0 });
});

test("a mail's link opens its subject after sign-in", async ({ server, openApp }) => {
  const { buildingId, manager, addEmployee } = await createBuilding(server);
  const employee = await addEmployee();
  const code = await server.mailbox.readCode(employee.email, /Confirm/);
  await employee.call('confirmEmail', { code });
  await manager.call('updateMember', { buildingId, userId: employee.id, role: 'manager' });
  const mail = await server.mailbox.readMail(employee.email, /now a manager/);

  const page = await openApp(/https:\S+/.exec(mail.text)![0]);
  await signIn(page, employee);

  await expect(page.getByRole('heading', { name: 'Admin', level: 1 })).toBeVisible();
});

test('a changed setting survives a reload', async ({ server, openAppAs }) => {
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager, 'more/notifications');
  const checkbox = page.getByRole('checkbox', { name: 'News: E-mail' });

  await Promise.all([page.waitForResponse('**/notification-settings/news'), checkbox.click()]);
  await page.reload();

  await expect(checkbox).toBeChecked();
  await expectNoAxeViolations(page);
});

test('a calendar link works until it is turned off', async ({ server, openAppAs }) => {
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager, 'more');

  await page.getByRole('button', { name: /^Calendar sync/ }).click();
  await page.getByRole('button', { name: 'Create my link' }).click();
  const url = await page.getByText(/calendar-feeds/).innerText();
  await expectNoAxeViolations(page);
  expect(await (await page.request.get(url)).text()).toContain('NAME:Alder House bookings');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Calendar sync/ }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();
  await page
    .getByRole('dialog', { name: 'Turn off calendar sync?' })
    .getByRole('button', { name: 'Turn off' })
    .click();

  await expect(page.getByRole('button', { name: 'Create my link' })).toBeVisible();
  expect((await page.request.get(url)).status()).toBe(404);
});
