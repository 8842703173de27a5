import type { Locator } from '@playwright/test';
import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, test } from './support/fixtures';

async function pressEnterOn(control: Locator) {
  await expect(control).toBeVisible();
  await control.press('Enter');
}

test('the focus follows navigation, and Back restores it', async ({ server, openAppAs }) => {
  const { addEmployee } = await createBuilding(server);
  const page = await openAppAs(await addEmployee(), '', DESKTOP);
  const newsRow = page.getByRole('button', { name: /^News/ });

  await pressEnterOn(page.getByRole('link', { name: 'More' }));
  await expect(page.getByRole('heading', { name: 'More' })).toBeFocused();
  await pressEnterOn(newsRow);
  await expect(page.getByRole('heading', { name: 'News', level: 1 })).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');

  await expect(newsRow).toBeFocused();
});

test('a preloaded tab is out of the tab order', async ({ server, openAppAs }) => {
  const { addEmployee } = await createBuilding(server);
  const page = await openAppAs(await addEmployee());
  await expect(page.getByText('Sign out', { exact: true })).toBeAttached();

  await page.getByRole('link', { name: 'Home' }).press('Shift+Tab');

  await expect(page.getByRole('main').getByRole('button').last()).toBeFocused();
});

test('a radio group has one tab stop and follows the arrow keys', async ({ server, openAppAs }) => {
  const { addEmployee } = await createBuilding(server);
  const page = await openAppAs(await addEmployee(), 'help/new', DESKTOP);
  await expect(page.getByRole('heading', { name: 'Get help' })).toBeFocused();

  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('radio', { name: 'Maintenance' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Location' })).toBeFocused();
});

test('the focus stays in a list when its row is removed', async ({ server, openAppAs }) => {
  const { addEmployee, addRoom } = await createBuilding(server);
  const employee = await addEmployee();
  const { id: resourceId } = await addRoom('Birch');
  await employee.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00') });
  await employee.call('createBooking', { resourceId, ...getParisRange('14:00', '15:00') });
  const page = await openAppAs(employee, 'bookings', DESKTOP);

  await pressEnterOn(page.getByRole('button', { name: /^Cancel Birch.*10:00/ }));
  await pressEnterOn(page.getByRole('button', { name: 'Cancel booking' }));

  await expect(page.locator(':focus')).toHaveAccessibleName(/14:00/);
});

test('the focus stays in a list when its card is disabled', async ({ server, openAppAs }) => {
  const { manager, addEmployee, addRoom } = await createBuilding(server);
  await addRoom('Birch');
  const { id: resourceId } = await addRoom('Linden');
  const page = await openAppAs(await addEmployee(), 'book', DESKTOP);
  await page.getByRole('button', { name: /^Linden, Free/ }).focus();

  await manager.call('createBooking', { resourceId, ...getParisRange('07:00', '12:00') });

  await expect(page.getByRole('button', { name: /^Birch, Free/ })).toBeFocused();
});
