import { bookResource } from '../support/booking-scenario';
import { addClosure } from '../support/closures';
import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

const TOMORROW = '2027-06-09';

for (const [size, options] of [
  ['desktop', DESKTOP],
  ['phone', {}],
] as const) {
  test(`closing a room cancels a booking and tells its owner why, at ${size} size`, async ({
    server,
    openAppAs,
  }) => {
    const { manager, addEmployee, addRoom } = await createBuilding(server);
    const mira = await addEmployee();
    await bookResource(mira, await addRoom('Birch'), getParisRange('10:00', '11:00', TOMORROW));
    const page = await openAppAs(manager, 'admin/closures', options);

    await page.getByRole('button', { name: 'Add closure' }).click();
    await page.getByRole('button', { name: /^Room, office or space/ }).click();
    await page.getByRole('button', { name: /^Birch/ }).click();
    await expect(page.getByRole('heading', { name: 'Add closure' })).toBeInViewport({ ratio: 1 });
    await page.getByLabel('First day').fill(TOMORROW);
    await page.getByRole('textbox', { name: 'Note' }).fill('New carpet');
    await expect(page.getByText('Mira Holt · Birch')).toBeVisible();
    await page.getByRole('radio', { name: 'Cancel bookings' }).click();
    await expectNoAxeViolations(page);
    await page.getByRole('button', { name: 'Close and cancel 1 booking' }).click();
    await expect(page.getByText('Closure added · 1 booking cancelled')).toBeVisible();

    const miraPage = await openAppAs(mira, 'notifications', options);
    const expectedNotice = /Tomas Okafor cancelled Birch.*Reason: Closed for repairs. New carpet/;
    await expect(miraPage.getByText(expectedNotice)).toBeVisible();
    await miraPage.getByRole('link', { name: 'Book', exact: true }).click();
    await miraPage.getByRole('radio', { name: 'Wednesday 9 June' }).click();
    await expect(
      miraPage.getByRole('button', { name: 'Birch, Closed for repairs' }),
    ).toBeDisabled();
  });
}

test('ending a closure early makes the room bookable', async ({ server, openAppAs }) => {
  const building = await createBuilding(server);
  await building.addRoom('Birch');
  await addClosure(building, getParisRange('06:00', '18:00'));
  const page = await openAppAs(building.manager, 'admin/closures', DESKTOP);
  const detailsButton = page.getByRole('button', { name: 'Details of Whole building' });
  await expect(detailsButton).toBeVisible();
  await expectNoAxeViolations(page);

  await detailsButton.click();
  await page.getByRole('button', { name: 'End now' }).click();
  const question = page.getByRole('dialog', { name: 'End this closure now?' });
  await question.getByRole('button', { name: 'End now' }).click();
  await expect(page.getByText('Nothing is closed')).toBeVisible();

  await page.getByRole('link', { name: 'Book', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Birch, Free' })).toBeEnabled();
});

test('Book follows new opening hours', async ({ server, openAppAs }) => {
  const { manager, addRoom } = await createBuilding(server);
  await addRoom('Birch');
  const page = await openAppAs(manager, 'admin/building');

  await page.getByRole('checkbox', { name: 'Limit booking to set hours' }).click();
  const tuesday = page.getByRole('group', { name: 'Tue' });
  await tuesday.getByRole('combobox', { name: 'Opens' }).selectOption('10:00');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Settings saved')).toBeVisible();

  await page.getByRole('link', { name: 'Book', exact: true }).click();
  const startOptions = page.getByRole('combobox', { name: 'From' }).getByRole('option');
  await expect(startOptions.first()).toHaveText('10:00');
  await page.getByRole('radio', { name: 'Saturday 12 June · Closed' }).click();
  await expect(page.getByText('Outside opening hours')).toBeVisible();
});

test('a refused time zone names the driver', async ({ server, openAppAs }) => {
  const { manager, addEmployee, addParkingSpace } = await createBuilding(server);
  const mira = await addEmployee();
  const space = await addParkingSpace();
  await bookResource(mira, space, getParisRange('18:00', '20:00'));
  await bookResource(mira, space, getParisRange('08:00', '10:00', TOMORROW));
  const page = await openAppAs(manager, 'admin/building', DESKTOP);

  await page.getByRole('button', { name: 'Time zone, Paris' }).click();
  await page.getByRole('textbox', { name: 'Search by city or country' }).fill('japan');
  await page.getByRole('button', { name: /^Tokyo/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Mira Holt would have two parking bookings')).toBeVisible();
});
