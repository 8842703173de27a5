import { createBuilding } from '../support/factories';
import { expect, test } from './support/fixtures';

test('a device in Los Angeles books a Tokyo building in Tokyo time', async ({
  server,
  openAppAs,
}) => {
  server.clock.set('2027-05-31T23:00:00Z');
  const { buildingId, manager, addRoom } = await createBuilding(server, { timezone: 'Asia/Tokyo' });
  await addRoom('Birch');
  const page = await openAppAs(manager, 'book', { timezoneId: 'America/Los_Angeles' });
  const findVisibleText = (text: string) => page.getByText(text).filter({ visible: true });

  await page.getByRole('combobox', { name: 'From' }).selectOption({ label: '10:00' });
  await page.getByRole('button', { name: 'Birch, Free' }).click();
  await expect(page.getByRole('dialog')).toContainText('Tue 1 Jun, 10:00–11:00');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  expect((await manager.call('listMyBookings', { buildingId })).items).toMatchObject([
    { start: '2027-06-01T01:00:00.000Z' },
  ]);
  for (const path of ['', 'bookings']) {
    await page.goto(path);
    await expect(findVisibleText('10:00–11:00')).toBeVisible();
    await expect(findVisibleText("Times are in the building's time zone, Tokyo.")).toBeVisible();
  }
});
