import { createBuilding } from '../support/factories';
import { addService, requestService } from '../support/services';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

const MARKUP = '<b>Soup</b> & <img src=x>';

test('a manager adds, edits and deactivates a service while an employee watches', async ({
  server,
  openAppAs,
}) => {
  const { manager, addEmployee } = await createBuilding(server);
  const employeePage = await openAppAs(await addEmployee(), 'services');
  const page = await openAppAs(manager, 'admin/services', DESKTOP);

  await page.getByRole('button', { name: 'Add a service' }).click();
  await page.getByRole('textbox', { name: 'Menu' }).fill(`${MARKUP}\n\nRisotto`);
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(employeePage.getByText(MARKUP)).toBeVisible();
  await expectNoAxeViolations(employeePage);

  const serviceButton = page.getByRole('button', { name: 'Edit Canteen' });
  await serviceButton.click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('From noon');
  await page.keyboard.press('Enter');
  await expect(employeePage.getByText('From noon')).toBeVisible();

  await serviceButton.click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page
    .getByRole('dialog', { name: 'Deactivate Canteen?' })
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(employeePage.getByText('No services yet')).toBeVisible();
});

test('an employee cancels one request, and a manager completes another', async ({
  server,
  openAppAs,
}) => {
  const building = await createBuilding(server);
  const employee = await building.addEmployee();
  await requestService(employee, await addService(building));
  const page = await openAppAs(employee, 'services/requests');
  const managerPage = await openAppAs(building.manager, 'admin/service-requests');

  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await expect(managerPage.getByText('No open requests')).toBeVisible();

  await page.getByRole('link', { name: 'Services' }).click();
  await expect(page.getByRole('link', { name: 'Services' })).toHaveAttribute(
    'aria-current',
    'page',
  );
  await page.getByRole('button', { name: 'Request from Concierge' }).click();
  await page.getByRole('textbox', { name: 'What do you need?' }).fill(MARKUP);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('1 open request')).toBeVisible();
  await expect(managerPage.getByText(MARKUP)).toBeVisible();
  await expectNoAxeViolations(managerPage);

  await managerPage.getByRole('button', { name: 'Mark as done' }).click();
  await managerPage.getByRole('textbox', { name: 'Reply' }).fill('It is at the front desk.');
  await managerPage.getByRole('dialog').getByRole('button', { name: 'Mark as done' }).click();
  await page.getByText('Your request is done').click();
  await expect(page.getByText('It is at the front desk.')).toBeVisible();
});
