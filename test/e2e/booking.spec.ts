import type { Page } from '@playwright/test';
import { bookResource } from '../support/booking-scenario';
import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

async function confirmBooking(page: Page) {
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function selectStart(page: Page, time: string) {
  return page.getByRole('combobox', { name: 'From' }).selectOption({ label: time });
}

/** The page coordinates of `hour` on a day strip that spans 08:00 to 20:00. */
async function getStripPoint(page: Page, hour: number): Promise<[number, number]> {
  const { x, y, width, height } = (await page.getByTestId('day-strip').boundingBox())!;
  return [x + (width * (hour - 8)) / 12, y + height / 2];
}

test("another person's booking, change and cancellation show live", async ({
  server,
  openAppAs,
}) => {
  const { manager, addEmployee, addRoom } = await createBuilding(server);
  await addRoom('Birch');
  const watcherPage = await openAppAs(await addEmployee(), 'book');
  const page = await openAppAs(manager, 'book', DESKTOP);
  for (const bookPage of [watcherPage, page]) {
    await selectStart(bookPage, '09:00');
    await expect(getButton(bookPage, 'Birch, Free')).toBeVisible();
  }
  // The results follow the controls in a later frame, and their scale with them.
  await expect(page.getByTestId('day-strip')).toHaveText(/^8/);

  await page.mouse.move(...(await getStripPoint(page, 9.6)));
  await page.mouse.down();
  await page.mouse.move(...(await getStripPoint(page, 11.4)), { steps: 5 });
  await page.mouse.up();
  await expect(page.getByText('Tue 8 Jun, 09:30–11:30')).toBeInViewport();
  await confirmBooking(page);
  await expect(getButton(watcherPage, 'Birch, Taken until 11:30')).toBeDisabled();

  const requestUrls: string[] = [];
  watcherPage.on('request', (request) => requestUrls.push(request.url()));
  await getButton(page, 'My bookings').click();
  await getButton(page, 'Change Birch').click();
  await page
    .getByRole('dialog')
    .getByRole('combobox', { name: 'To' })
    .selectOption({ label: '10:30 · 1 hour' });
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await expect(getButton(watcherPage, 'Birch, Taken until 10:30')).toBeDisabled();

  await getButton(page, 'Cancel Birch').click();
  await getButton(page, 'Cancel booking').click();
  await expect(getButton(watcherPage, 'Birch, Free')).toBeEnabled();
  expect(requestUrls.filter((url) => url.includes('/availability'))).toEqual([]);
});

test('"Just taken" offers a similar room and keeps the title', async ({ server, openAppAs }) => {
  const { manager, addEmployee, addRoom } = await createBuilding(server);
  await addRoom('Atrium', { capacity: 20 });
  await addRoom('Booth', { capacity: 2 });
  await addRoom('Juniper', { capacity: 4 });
  const page = await openAppAs(await addEmployee());
  const rivalPage = await openAppAs(manager);
  await getButton(page, 'Room now').click();
  await expect(page.getByRole('heading', { name: 'Booth' })).toBeInViewport();
  await page.getByRole('textbox', { name: 'Title' }).fill('Design review');

  await getButton(rivalPage, 'Room now').click();
  await confirmBooking(rivalPage);
  await getButton(page, 'Confirm').click();

  await expect(page.getByRole('heading', { name: 'Just taken, pick another slot' })).toBeVisible();
  await expect(getButton(page, 'Book 08:00–09:00')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Book Juniper').click();
  await confirmBooking(page);
  await getButton(page, 'Juniper · Design review').click();
  await page.reload();
  await expect(page).toHaveTitle('Design review · Lintel');
  await expect(page.getByText('07:00–08:00')).toBeVisible();
  await expectNoAxeViolations(page);
});

test("a repeat leaves out another person's date and can be ended early", async ({
  server,
  openAppAs,
}) => {
  const { manager, addEmployee, addRoom } = await createBuilding(server);
  await bookResource(
    manager,
    await addRoom('Birch'),
    getParisRange('09:30', '10:30', '2027-06-15'),
  );
  const page = await openAppAs(await addEmployee(), 'book');

  await selectStart(page, '09:00');
  await getButton(page, 'Birch, Free').click();
  await page.getByRole('combobox', { name: 'Repeat' }).selectOption({ label: 'Every week' });
  await expect(
    page.getByText('Birch is taken on 15 Jun, so that day is left out.'),
  ).toBeInViewport();
  await expectNoAxeViolations(page);
  await confirmBooking(page);
  await page.goto('bookings');
  await expect(page.getByText('4 upcoming')).toBeVisible();

  await getButton(page, 'Cancel Birch, Tue 22 Jun').click();
  await page.getByRole('radio', { name: 'This and later ones' }).click();
  await getButton(page, 'Cancel bookings').click();

  await expect(page.getByText('1 upcoming')).toBeVisible();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(getButton(page, /^Birch.*Cancelled$/)).toHaveCount(3);
  await expectNoAxeViolations(page);
});

test('a cancelled space goes to the person who waits for it', async ({ server, openAppAs }) => {
  const { manager, addEmployee, addParkingSpace } = await createBuilding(server);
  const booking = await bookResource(
    manager,
    await addParkingSpace('P01'),
    getParisRange('08:00', '18:00'),
  );
  const page = await openAppAs(await addEmployee(), 'book?type=parking');
  await expect(page.getByRole('radio', { name: 'Tuesday 8 June · Full' })).toBeChecked();

  await getButton(page, 'Join the line').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Join the line' }).click();
  await expect(page.getByText('Tue 8 Jun · 1st in line')).toBeVisible();
  await expectNoAxeViolations(page);
  const holderPage = await openAppAs(manager, `bookings/${booking.id}`, DESKTOP);
  await getButton(holderPage, 'Cancel booking').click();
  await holderPage.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();

  await expect(holderPage.getByText('Cancelled by you')).toBeVisible();
  await expect(getButton(page, 'P01, Yours')).toBeVisible();
  await expect(page.getByText('Tue 8 Jun · 1st in line')).toBeHidden();
});

test("tomorrow's usual space takes two taps from Home", async ({ server, openAppAs }) => {
  const { buildingId, manager, addParkingSpace } = await createBuilding(server);
  await addParkingSpace('P01');
  await bookResource(manager, await addParkingSpace('P14'), getParisRange('08:30', '17:00'));
  const page = await openAppAs(manager);

  await getButton(page, 'Book parking for tomorrow').click();
  await confirmBooking(page);

  expect((await manager.call('listMyBookings', { buildingId })).items[1]).toMatchObject({
    resource: { name: 'P14' },
    ...getParisRange('08:30', '17:00', '2027-06-09'),
  });
});
