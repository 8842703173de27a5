import { createBuilding, createUser } from '../support/factories';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, signIn, test } from './support/fixtures';

test('acceptance check 1: create a building', async ({ server, openApp }) => {
  const page = await openApp();
  await expect(page).toHaveTitle('Sign in · Lintel');
  await expectNoAxeViolations(page);
  await signIn(page, await createUser(server));
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Create building' }).click();
  await page.getByRole('textbox', { name: 'Building name' }).fill('Test HQ');
  await expectNoAxeViolations(page);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Good morning, Mira' })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: 'More' }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Admin' }).click();
  await expect(page.getByText(/^[A-Z2-9]{8}$/)).toBeVisible();
  await expectNoAxeViolations(page);
});

test('acceptance check 2: approve a new member', async ({ server, openApp, openAppAs }) => {
  const { manager, inviteCode } = await createBuilding(server);
  const applicantPage = await openApp();
  await signIn(applicantPage, await createUser(server));
  await applicantPage.getByRole('button', { name: 'Join with code' }).click();
  await applicantPage.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode!);
  await expectNoAxeViolations(applicantPage);
  await applicantPage.keyboard.press('Enter');
  await expect(applicantPage.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await expectNoAxeViolations(applicantPage);

  const managerPage = await openAppAs(manager, 'admin', DESKTOP);
  await managerPage.getByRole('button', { name: 'Waiting for approval' }).click();
  await expect(managerPage.getByText('e-mail not confirmed')).toBeVisible();
  await expectNoAxeViolations(managerPage);
  await managerPage.getByRole('button', { name: 'Approve Mira Holt' }).click();

  await expect(applicantPage.getByRole('heading', { name: 'Good morning, Mira' })).toBeVisible();
});

test('acceptance check 3: book an empty building', async ({ server, openAppAs }) => {
  const { addEmployee } = await createBuilding(server);
  const page = await openAppAs(await addEmployee());

  await page.getByRole('link', { name: 'Book' }).click();

  await expect(page.getByText('No rooms set up yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add' })).toBeHidden();
  await expectNoAxeViolations(page);
});

test('acceptance check 4: prevent overlapping bookings', async ({ server, openAppAs }) => {
  const { manager, addEmployee, addRoom } = await createBuilding(server);
  await addRoom('Room A');
  const firstPage = await openAppAs(manager, 'book', DESKTOP);
  const secondPage = await openAppAs(await addEmployee(), 'book');
  await secondPage.getByRole('combobox', { name: 'From' }).selectOption({ label: '10:30' });
  await secondPage.getByRole('button', { name: 'Room A, Free' }).click();
  await expect(secondPage.getByText('Tue 8 Jun, 10:30–11:30')).toBeInViewport();
  await expectNoAxeViolations(secondPage);

  await firstPage.getByRole('combobox', { name: 'From' }).selectOption({ label: '10:00' });
  await firstPage.getByRole('button', { name: 'Room A, Free' }).click();
  await firstPage.getByRole('button', { name: 'Confirm' }).click();
  await expect(firstPage.getByRole('dialog')).toBeHidden();
  await secondPage.getByRole('button', { name: 'Confirm' }).click();

  await expect(
    secondPage.getByRole('heading', { name: 'Just taken, pick another slot' }),
  ).toBeVisible();
  await expectNoAxeViolations(secondPage);
  await secondPage.getByRole('button', { name: 'Back to all rooms' }).click();
  await expect(
    secondPage.getByRole('button', { name: 'Room A, Taken until 11:00' }),
  ).toBeDisabled();
  await expectNoAxeViolations(secondPage);
});

test('acceptance check 5: limit parking bookings', async ({ server, openAppAs }) => {
  const { buildingId, addEmployee, addParkingSpace } = await createBuilding(server);
  const employee = await addEmployee();
  const heldSpace = await addParkingSpace('P01');
  await addParkingSpace('P02');
  const heldBooking = await employee.call('createBooking', {
    resourceId: heldSpace.id,
    ...getParisRange('08:00', '12:00'),
  });
  const page = await openAppAs(employee, 'book');

  await page.getByRole('radio', { name: 'Parking' }).click();
  await page.getByRole('button', { name: 'P02, Free' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(
    page.getByRole('heading', { name: 'You already have a parking space that day' }),
  ).toBeVisible();
  await expectNoAxeViolations(page);
  expect((await employee.call('listMyBookings', { buildingId })).items).toHaveLength(1);
  await page.getByRole('button', { name: 'Show that booking' }).click();
  await expect(page).toHaveURL(`bookings/${heldBooking.id}`);
});
