import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { addClosure } from '../../support/closures';
import { createBuilding } from '../../support/factories';
import { getParisRange } from '../../support/time';
import { advanceTime, fillField, openTab, pressButton, pressControl } from '../support/actions';
import { renderAppAs } from '../support/render-app';

const WORKING_DAY = getParisRange('08:00', '18:00');
const SETTLE_TIME_MS = 5000;

/** Mira has booked Birch and P01, and Ravi P02. */
async function openAdminTile(label: string) {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  const mira = await building.addEmployee();
  const ravi = await building.addEmployee({ displayName: 'Ravi Menon' });
  const birch = await building.addRoom('Birch');
  await mira.call('updateProfile', { plate: 'AB-204-CD' });
  await mira.call('createBooking', { resourceId: birch.id, ...getParisRange('08:00', '09:00') });
  for (const [driver, name] of [
    [mira, 'P01'],
    [ravi, 'P02'],
  ] as const) {
    await driver.call('createBooking', {
      resourceId: (await building.addParkingSpace(name)).id,
      ...WORKING_DAY,
    });
  }
  await building.addParkingSpace('P03');

  const device = await renderAppAs(backend, building.manager);
  await openTab('More');
  await pressButton(/^Admin/);
  await pressButton(label);
  return { ...building, mira, ravi, birch, device };
}

test('a burst of bookings reloads the board at most twice', async () => {
  const { ravi, birch, device } = await openAdminTile('Bookings');
  await advanceTime(SETTLE_TIME_MS);
  const initialCallCount = device.network.listCalls('getBoard').length;

  for (let hour = 10; hour < 20; hour++) {
    await act(() =>
      ravi.call('createBooking', {
        resourceId: birch.id,
        ...getParisRange(`${hour}:00`, `${hour}:30`),
      }),
    );
    await advanceTime();
  }
  await advanceTime(SETTLE_TIME_MS);

  expect(screen.getAllByText('Ravi Menon')).toHaveLength(10);
  expect(device.network.listCalls('getBoard').length - initialCallCount).toBe(2);
});

test('cancelling needs a reason', async () => {
  const { buildingId, mira } = await openAdminTile('Bookings');
  await pressButton(/^Mira Holt, 08:00–09:00/);
  await pressButton('Cancel booking');

  await pressButton('Cancel booking');
  expect((await mira.call('listMyBookings', { buildingId })).items).toHaveLength(2);

  await fillField('Reason', 'The ceiling leaks');
  await pressButton('Cancel booking');
  expect((await mira.call('listMyBookings', { buildingId })).items).toHaveLength(1);
});

async function bookSecondSpaceForRavi() {
  await openAdminTile('Bookings');
  await pressControl('radio', 'Parking');
  await pressButton('Book for someone');
  await fillField('Who is it for?', 'rav');
  await advanceTime(SETTLE_TIME_MS);
  await pressButton('Ravi Menon');
  await pressButton('Confirm');
}

test('the parking limit names the member who has reached it', async () => {
  await bookSecondSpaceForRavi();

  expect(
    await screen.findByText('Ravi Menon already has a parking space that day'),
  ).toBeOnTheScreen();
});

test('picking another day clears the error of a rejected booking', async () => {
  await bookSecondSpaceForRavi();
  await screen.findByText(/already has a parking space/);

  await pressControl('radio', /^Wednesday,? 9 June/);

  expect(screen.queryByText(/already has a parking space/)).toBeNull();
});

test('the parking list finds a plate in any spacing and case', async () => {
  await openAdminTile('Parking today');

  for (const search of ['ab204cd', 'AB 204 cd', ' b-20.4 ']) {
    await fillField(/^Search by plate/, search);

    expect(await screen.findByText('P01 · AB-204-CD')).toBeOnTheScreen();
    expect(screen.queryByText(/Ravi Menon/)).toBeNull();
  }
});

test('the parking list includes a space that is held for a member', async () => {
  const building = await openAdminTile('Parking today');

  await act(async () => {
    const { id: resourceId } = await building.addParkingSpace('P04');
    await addClosure(building, { resourceId, reason: 'member', heldForUserId: building.ravi.id });
  });

  expect(await screen.findByText(/Held for Ravi Menon/)).toBeOnTheScreen();
});

test("drivers' names and plates are not stored on the device", async () => {
  const { device } = await openAdminTile('Parking today');
  await screen.findByText('P01 · AB-204-CD');

  await advanceTime(SETTLE_TIME_MS);

  expect(JSON.stringify(device.dumpStorage())).not.toMatch(/AB-204-CD|Ravi Menon/);
});
