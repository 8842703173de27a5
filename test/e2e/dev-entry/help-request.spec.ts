import { createBuilding } from '../../support/factories';
import { createJpeg } from '../../support/media';
import { DESKTOP, expect, expectNoAxeViolations } from '../support/fixtures';
import { listShownNotifications, pressLastNotification, test } from './fixtures';

test('acceptance check 6: track a help request', async ({ server, openAppAs, openAppWithPush }) => {
  const { manager, addEmployee } = await createBuilding(server);
  const photo = { name: 'leak.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  const managerPage = await openAppAs(manager, 'admin/help', DESKTOP);
  const employeePage = await openAppWithPush(await addEmployee(), 'help/new');

  await employeePage.getByRole('radio', { name: 'Maintenance' }).click();
  await employeePage.getByRole('textbox', { name: 'Location' }).fill('Floor 2 kitchen');
  await employeePage.getByRole('textbox', { name: 'Description' }).fill('Tap keeps dripping');
  await employeePage.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = employeePage.waitForEvent('filechooser');
  await employeePage.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles([photo, photo]);
  await expect(employeePage.getByRole('button', { name: 'View photo' })).toHaveCount(2);
  await expectNoAxeViolations(employeePage);
  await employeePage.getByRole('button', { name: 'Send request' }).click();
  const listedRequest = employeePage.getByRole('button', { name: 'Tap keeps dripping' });
  await expect(listedRequest).toContainText('Open');

  await expect(managerPage.getByRole('button', { name: 'View photo' }).locator('img')).toHaveCount(
    2,
  );
  await expectNoAxeViolations(managerPage);
  await managerPage.getByRole('button', { name: 'Mark in progress' }).click();
  await managerPage.getByRole('textbox', { name: 'Note' }).fill('The plumber is coming at two.');
  await managerPage.getByRole('button', { name: 'Confirm', exact: true }).click();

  await expect
    .poll(() => listShownNotifications(employeePage))
    .toMatchObject([{ title: 'Your help request is in progress' }]);
  await expect(listedRequest).toContainText('In progress');
  await pressLastNotification(employeePage);
  await expect(employeePage.getByText('The plumber is coming at two.')).toBeVisible();
  await expectNoAxeViolations(employeePage);
});
