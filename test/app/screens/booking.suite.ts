import { expect, jest, test } from '@jest/globals';
import { compareFloors } from '@lintel/app/src/utils/text';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { createFakeBackend } from '../../fakes/backend';
import { createResponseDelay } from '../../fakes/network';
import { createBuilding } from '../../support/factories';
import { getParisRange } from '../../support/time';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  setOnline,
} from '../support/actions';
import { renderAppAs, restartApp } from '../support/render-app';
import { pickTime } from '../support/time-picker';

async function setUpRooms() {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  const { buildingId, manager } = building;
  const birch = await building.addRoom('Birch', { equipment: ['Screen'] });
  await building.addRoom('Linden');
  const employee = await building.addEmployee();
  const device = await renderAppAs(backend, employee);

  async function bookBirch(user = manager) {
    await act(() =>
      user.call('createBooking', { resourceId: birch.id, ...getParisRange('07:30', '10:00') }),
    );
    await advanceTime();
  }
  const listBookings = async () => (await employee.call('listMyBookings', { buildingId })).items;
  return { ...building, birch, employee, device, network: device.network, bookBirch, listBookings };
}

function findButton(name: RegExp) {
  return screen.findByRole('button', { name });
}

test('applies a booking that overtakes the response in flight', async () => {
  const { network, bookBirch } = await setUpRooms();
  const { delayResponse, releaseResponse } = createResponseDelay();
  network.interceptCalls('getAvailability', delayResponse);
  await openTab('Book');

  await bookBirch();
  releaseResponse();

  expect(await findButton(/^Birch, Taken until 10:00/)).toBeDisabled();
});

test("marks the user's own room and opens its booking", async () => {
  const { employee, bookBirch } = await setUpRooms();
  await bookBirch(employee);
  await openTab('Book');

  await pressButton(/^Birch, Yours/);

  expect(await screen.findByText('Room booking')).toBeOnTheScreen();
});

test("marks a new booking as the user's own before their list has reloaded", async () => {
  const { network } = await setUpRooms();
  await openTab('Book');
  await pressButton(/^Birch, Free/);
  network.interceptCalls('listMyBookings', createResponseDelay().delayResponse);

  await pressButton('Confirm');

  expect(await findButton(/^Birch, Yours/)).toBeOnTheScreen();
});

test('"Every weekday" requests Monday to Friday', async () => {
  const { network } = await setUpRooms();
  await openTab('Book');
  await pressButton(/^Birch, Free/);

  await pressButton(/^Repeat/);
  await pressButton(/^Every weekday/);
  await pressButton('Confirm');

  const [request] = network.listCalls('createSeries');
  expect(request).toMatchObject({ weekdays: [1, 2, 3, 4, 5], intervalWeeks: 1 });
});

test('lists floors from the lowest up', () => {
  const floors = ['10', 'Ground', '-1', '2', '-2'];

  expect(floors.sort(compareFloors)).toEqual(['-2', '-1', 'Ground', '2', '10']);
});

test('says on the confirm sheet that the chosen time is taken', async () => {
  const { bookBirch } = await setUpRooms();
  await openTab('Book');
  await pressButton(/^Birch, Free/);

  await bookBirch();

  expect(await screen.findByText("Birch isn't free at that time.")).toBeOnTheScreen();
});

test('subscribes again and catches up after a reconnect', async () => {
  const { device, network, bookBirch } = await setUpRooms();
  await openTab('Book');
  await setOnline(device, false);
  await bookBirch();
  expect(await findButton(/^Birch, Free/)).toBeEnabled();

  await setOnline(device, true);

  expect(await findButton(/^Birch, Taken until 10:00/)).toBeDisabled();
  expect(network.listCalls('availability:subscribe')).toMatchObject([
    { types: ['room'] },
    { types: ['room'] },
  ]);
});

test('changes the time and the filters without a request', async () => {
  const { network } = await setUpRooms();
  await openTab('Book');
  await findButton(/^Linden, Free/);
  const requestCount = network.listCalls('getAvailability').length;

  await pickTime('From', '14:00');
  await pressButton('Filters');
  await pressControl('checkbox', 'Screen');
  await pressButton('Done');

  expect(screen.getByText('1 of 1 room free')).toBeOnTheScreen();
  expect(network.listCalls('getAvailability')).toHaveLength(requestCount);
});

test('remembers the chosen length after a restart', async () => {
  const { device } = await setUpRooms();
  await openTab('Book');
  await pickTime('To', '07:45');

  await restartApp(device);
  await openTab('Book');

  expect(await findButton(/^To, 07:45/)).toBeOnTheScreen();
});

test('offers the nearest free time when a search finds nothing free', async () => {
  const { bookBirch, listBookings } = await setUpRooms();
  await bookBirch();
  await openTab('Book');
  await pressButton('Filters');
  await pressControl('checkbox', 'Screen');
  await pressButton('Done');

  await pressButton('Book 10:00–11:00');
  await pressButton('Confirm');

  expect(await listBookings()).toMatchObject([
    { resource: { name: 'Birch' }, ...getParisRange('10:00', '11:00') },
  ]);
});

test('offers no other time to someone who has just booked the last free room', async () => {
  const { bookBirch } = await setUpRooms();
  await bookBirch();
  await openTab('Book');

  await pressButton(/^Linden, Free/);
  await pressButton('Confirm');

  expect(await findButton(/^Linden, Yours/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing that fits is free at that time.')).not.toBeOnTheScreen();
});

test('names the cause when the room is deactivated while Confirm is open', async () => {
  const { buildingId, manager, birch } = await setUpRooms();
  await openTab('Book');
  await pressButton(/^Birch, Free/);
  await act(() =>
    manager.call('updateResource', { buildingId, resourceId: birch.id, active: false }),
  );

  await pressButton('Confirm');

  expect(await screen.findByText(/^This was just taken out of use/)).toBeOnTheScreen();
  expect(await findButton(/^Book Linden/)).toBeOnTheScreen();
});

test('keeps the title when Confirm fails offline', async () => {
  const { device, listBookings } = await setUpRooms();
  await openTab('Book');
  await pressButton(/^Birch, Free/);
  await fillField('Title (optional)', 'Design review');
  await setOnline(device, false);

  await pressButton('Confirm');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await setOnline(device, true);
  await pressButton('Confirm');

  expect(await listBookings()).toMatchObject([{ title: 'Design review' }]);
});

test('has the screen reader speak a failure', async () => {
  const { device } = await setUpRooms();
  await openTab('Book');
  await pressButton(/^Birch, Free/);
  await setOnline(device, false);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  await pressButton('Confirm');

  expect(announce.mock.calls).toEqual([["You're offline", { queue: true }]]);
});

test('Back asks before it discards a title, and iOS presents no native modal for that', async () => {
  await setUpRooms();
  await openTab('Book');
  await pressButton(/^Birch, Free/);
  await fillField('Title (optional)', 'Design review');

  const backEvent = Platform.OS === 'android' ? 'requestClose' : 'accessibilityEscape';
  await fireEventAsync(await findButton(/^Confirm$/), backEvent);

  expect(await findButton(/^Keep editing$/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 0);
});

test('closes Confirm when the membership ends', async () => {
  const { buildingId, manager, employee } = await setUpRooms();
  await openTab('Book');
  await pressButton(/^Birch, Free/);

  await manager.call('updateMember', { buildingId, userId: employee.id, status: 'removed' });

  expect(await screen.findByText(/no longer/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test('changes the time and the room of a booking', async () => {
  const { employee, bookBirch, listBookings } = await setUpRooms();
  await bookBirch(employee);
  await pressButton('My bookings');

  await pressButton(/^Change Birch/);
  await pickTime('From', '09:30');
  await pressButton('Room, Birch');
  await pressButton(/^Linden/);
  await pressButton('Save');

  expect(await listBookings()).toMatchObject([
    { resource: { name: 'Linden' }, ...getParisRange('09:30', '12:00') },
  ]);
});

test('asks before it discards the changed time of a booking', async () => {
  const { employee, bookBirch } = await setUpRooms();
  await bookBirch(employee);
  await pressButton('My bookings');
  await pressButton(/^Change Birch/);
  await pickTime('From', '09:30');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('books any free space and shows it on its day', async () => {
  const { addParkingSpace } = await setUpRooms();
  await act(() => addParkingSpace('P01'));
  await openTab('Book');
  await pressControl('radio', 'Parking');

  await pressControl('radio', 'Wednesday 9 June · 1 free');
  await pressButton('Book any free space');
  await pressButton('Confirm');

  expect(await screen.findByRole('radio', { name: 'Wednesday 9 June · P01' })).toBeChecked();
});

test("opens parking until the user's usual end on a new device", async () => {
  const { network, addParkingSpace } = await setUpRooms();
  const resource = await act(() => addParkingSpace('P01'));
  const usual = { resource, startMinute: 8 * 60, durationMinutes: 7 * 60 };
  network.interceptCalls('getUsualParking', async () => ({ status: 200, data: { usual } }));

  await openTab('Book');
  await pressControl('radio', 'Parking');

  expect(await findButton(/^To, 15:00/)).toBeOnTheScreen();
});

test('no day is called full in a building without parking spaces', async () => {
  const backend = createFakeBackend();
  await renderAppAs(backend, (await createBuilding(backend)).manager);
  await openTab('Book');

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Parking' }));

  expect(await screen.findByText('No parking spaces set up yet')).toBeOnTheScreen();
  expect(screen.queryAllByText('Full')).toEqual([]);
});
