import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';
import { dumpWebStorage } from './support/storage';

test('a manager approves the selected applicants at once', async ({ server, openAppAs }) => {
  const { buildingId, manager, addApplicant } = await createBuilding(server);
  await Promise.all(
    ['Ada Lind', 'Mira Holt', 'Ravi Nair'].map((displayName) => addApplicant({ displayName })),
  );
  const page = await openAppAs(manager, 'admin/members?status=pending');

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('checkbox', { name: 'Select Ravi Nair' }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Approve 2 selected' }).click();

  await expect(page.getByText('2 people approved')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve Ravi Nair' })).toBeFocused();
  const { items } = await manager.call('listMembers', { buildingId, status: 'pending' });
  expect(items).toMatchObject([{ displayName: 'Ravi Nair' }]);
});

test("removal closes the building at once and wipes it from the member's storage", async ({
  server,
  openAppAs,
}) => {
  const { manager, addEmployee, addRoom } = await createBuilding(server);
  const employee = await addEmployee();
  const { id: resourceId } = await addRoom('Birch');
  await employee.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00') });
  const employeePage = await openAppAs(employee);
  await expect.poll(() => dumpWebStorage(employeePage)).toContain('Birch');
  const managerPage = await openAppAs(manager, 'admin/members', DESKTOP);

  await managerPage.getByRole('main').getByText('Mira Holt').click();
  await managerPage.getByRole('button', { name: 'Remove from building' }).click();
  await expectNoAxeViolations(managerPage);
  await managerPage
    .getByRole('dialog', { name: 'Remove Mira Holt?' })
    .getByRole('button', { name: 'Remove from building' })
    .click();

  await expect(employeePage.getByRole('heading', { name: 'Your buildings' })).toBeVisible();
  await expect.poll(() => dumpWebStorage(employeePage)).not.toMatch(/Birch|Alder House/);
});

test('a manager adds, edits, deactivates and reactivates a room', async ({ server, openAppAs }) => {
  const { buildingId, manager } = await createBuilding(server);
  const page = await openAppAs(manager, 'admin/resources');
  const roomCard = page.getByRole('button', { name: /^Birch/ });

  await page.getByRole('button', { name: 'Add a room' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Birch');
  await page.getByRole('textbox', { name: 'Other equipment' }).fill('Screen, 55"');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await roomCard.click();
  await page.getByRole('textbox', { name: 'Seats' }).fill('12');
  await page.keyboard.press('Enter');
  await expect(roomCard).toContainText('12 seats');

  await roomCard.click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page
    .getByRole('dialog', { name: 'Deactivate Birch?' })
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(roomCard).toContainText('Deactivated');

  await roomCard.click();
  await page.getByRole('button', { name: 'Reactivate' }).click();
  await expect(roomCard).not.toContainText('Deactivated');
  expect((await manager.call('listResources', { buildingId })).items).toMatchObject([
    { name: 'Birch', capacity: 12, equipment: ['Screen, 55"'], active: true },
  ]);
});
