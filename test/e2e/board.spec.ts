import type { Page } from '@playwright/test';
import { bookResource } from '../support/booking-scenario';
import { addClosure } from '../support/closures';
import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

const TOMORROW = '2027-06-09';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Drags on a track that spans 08:00 to 19:00. */
async function dragHours(page: Page, resourceName: string, fromHour: number, toHour: number) {
  const track = page.getByTestId(`board-track-${resourceName}`);
  await track.hover();
  const { x, y, width, height } = (await track.boundingBox())!;
  await page.mouse.move(x + (width * (fromHour - 8)) / 11, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + (width * (toHour - 8)) / 11, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

for (const [size, options] of [
  ['desktop', DESKTOP],
  ['phone', {}],
] as const) {
  test(`a manager books an imported room for a member and cancels it, at ${size} size`, async ({
    server,
    openAppAs,
  }) => {
    const { buildingId, manager, addEmployee } = await createBuilding(server);
    const mira = await addEmployee();
    const rows = Array.from({ length: 100 }, (_, index) => `room,Room ${index + 1},1,4`);
    await manager.call('importResources', {
      buildingId,
      csv: ['type,name,floor,capacity', ...rows].join('\n'),
    });
    const page = await openAppAs(manager, `admin/bookings?date=${TOMORROW}`, options);

    await dragHours(page, 'Room 1', 9.1, 10.4);
    await getButton(page, 'Someone else').click();
    await getButton(page, /Mira Holt/).click();
    await getButton(page, 'Confirm').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    const block = getButton(page, 'Mira Holt, 09:00–10:30, Room 1');
    await expect(block).toBeVisible();
    await expect(getButton(page, 'Book Room 100')).toHaveCount(0);
    await expectNoAxeViolations(page);

    await block.click();
    await getButton(page, 'Cancel booking').click();
    await page.getByRole('textbox', { name: 'Reason' }).fill('The ceiling leaks');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Booking cancelled')).toBeVisible();

    const miraPage = await openAppAs(mira, 'notifications', options);
    await miraPage.getByText(/Tomas Okafor cancelled Room 1.*The ceiling leaks/).click();
    await expect(miraPage.getByText('The ceiling leaks', { exact: true })).toBeVisible();
  });
}

test('a manager moves a booking by keyboard, and the activity log shows it', async ({
  server,
  openAppAs,
}) => {
  const { manager, addEmployee, addRoom } = await createBuilding(server);
  await bookResource(await addEmployee(), await addRoom('Birch'), getParisRange('10:00', '12:00'));
  const linden = await addRoom('Linden');
  const page = await openAppAs(manager, 'admin/bookings', DESKTOP);

  await getButton(page, /^Mira Holt, 10:00/).press('Enter');
  await getButton(page, 'Move booking').press('Enter');
  await page.getByRole('combobox', { name: 'Room' }).selectOption(linden.id);
  await page.getByRole('textbox', { name: 'Reason' }).fill('Birch is too small');
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Mira Holt, 10:00–12:00, Linden')).toBeVisible();

  await page.getByRole('link', { name: 'Overview' }).click();
  await getButton(page, /^Activity/).click();
  await expect(page.getByText("Moved Mira Holt's booking to Linden")).toBeVisible();
  await expectNoAxeViolations(page);
});

test("an employee's board is live, shows closures and names nobody", async ({
  server,
  openAppAs,
}) => {
  const building = await createBuilding(server);
  const birch = await building.addRoom('Birch');
  const page = await openAppAs(await building.addEmployee(), 'book', DESKTOP);
  await getButton(page, 'Day board').click();
  await getButton(page, 'Next day').click();
  await expect(page.getByRole('heading', { name: 'Wednesday 9 June' })).toBeVisible();

  await bookResource(building.manager, birch, getParisRange('09:00', '11:00', TOMORROW));
  await addClosure(building, {
    resourceId: birch.id,
    ...getParisRange('11:00', '14:00', TOMORROW),
  });
  await expect(page.getByRole('img', { name: 'Taken, 09:00–11:00, Birch' })).toBeVisible();
  await expect(page.getByText('Closed for repairs', { exact: true })).toBeVisible();
  await expect(page.getByText(/Tomas/)).toHaveCount(0);
  await expectNoAxeViolations(page);

  await getButton(page, 'Book Birch').press('Enter');
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, 'You, 14:00–15:00, Birch')).toBeVisible();
});
