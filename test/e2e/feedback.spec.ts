import type { Page } from '@playwright/test';
import { createBuilding } from '../support/factories';
import { addZone, rateZone } from '../support/feedback';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

async function rateTemperature(page: Page, ratingLabel: string) {
  await page.getByRole('radio', { name: 'Zone X' }).click();
  await page.getByRole('radio', { name: 'Temperature' }).click();
  await page.getByRole('radio', { name: ratingLabel }).click();
  await page.getByRole('button', { name: 'Send feedback' }).click();
}

test('acceptance check 7: show feedback averages', async ({ server, openAppAs }) => {
  const { buildingId, manager, addEmployee } = await createBuilding(server);
  const zone = await addZone(manager, buildingId, 'Zone X');
  await rateZone(await addEmployee(), zone, { rating: 2, comment: 'Cold by the windows' });
  await rateZone(await addEmployee(), zone, { rating: 4 });
  const managerPage = await openAppAs(manager, 'feedback');
  await expect(managerPage.getByLabel('Temperature: Not enough data')).toBeVisible();

  await rateTemperature(await openAppAs(await addEmployee(), 'feedback'), '5 Great');

  await expect(managerPage.getByLabel('Temperature: 3.7 out of 5, 3 ratings')).toContainText('3.7');
  await expectNoAxeViolations(managerPage);
  await managerPage.getByRole('button', { name: 'Zone X' }).click();
  await expect(managerPage.getByText('Cold by the windows')).toBeVisible();
  await expect(managerPage.getByLabel('Week from 1 Jun: 3.7 out of 5')).toBeVisible();
  await expectNoAxeViolations(managerPage);
});

test('acceptance check 8: throttle feedback', async ({ server, openAppAs }) => {
  const { manager, addEmployee } = await createBuilding(server);
  const employeePage = await openAppAs(await addEmployee(), 'feedback');
  const managerPage = await openAppAs(manager, 'admin/zones');
  await managerPage.getByRole('button', { name: 'Add a zone' }).click();
  await managerPage.getByRole('textbox', { name: 'Name' }).fill('Zone X');
  await managerPage.keyboard.press('Enter');
  await expect(employeePage.getByRole('radio', { name: 'Zone X' })).toBeVisible();
  await expectNoAxeViolations(employeePage);
  await rateTemperature(employeePage, '2 Poor');
  await expect(employeePage.getByText('Thanks for your feedback')).toBeVisible();

  await rateTemperature(employeePage, '1 Bad');

  await expect(employeePage.getByText('Try again later, in 1 hour.')).toBeVisible();
});
