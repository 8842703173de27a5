import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('a booking opens the help form filled in', async ({ server, openAppAs }) => {
  const { addEmployee, addParkingSpace } = await createBuilding(server);
  const employee = await addEmployee();
  const space = await addParkingSpace();
  const booking = await employee.call('createBooking', {
    resourceId: space.id,
    ...getParisRange('07:00', '17:00'),
  });
  const page = await openAppAs(employee, `bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Someone is in my space' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('button', { name: 'Someone is in P01' })).toContainText(
    'P01 · Level −1',
  );
  await expectNoAxeViolations(page);
});
