import { describe, expect, jest, test } from '@jest/globals';
import { sendIdempotently } from '@lintel/app/src/services/client/idempotency';
import { screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { dropResponse } from '../../fakes/network';
import { createBuilding } from '../../support/factories';
import { getParisInstant, getParisRange } from '../../support/time';
import { advanceTime, openTab, pressButton, setOnline } from '../support/actions';
import { renderAppAs, restartApp } from '../support/render-app';

async function createEmployeeWithRoom() {
  const backend = createFakeBackend();
  const { buildingId, addEmployee, addRoom } = await createBuilding(backend);
  const employee = await addEmployee();
  const { id: resourceId } = await addRoom('Birch');
  const listBookings = async () => (await employee.call('listMyBookings', { buildingId })).items;
  return { backend, employee, resourceId, listBookings };
}

async function openConfirmSheet() {
  await openTab('Book');
  await pressButton(/^Birch, Free/);
}

test('Confirm says "You\'re offline", and nothing is sent after reconnecting', async () => {
  const { backend, employee } = await createEmployeeWithRoom();
  const device = await renderAppAs(backend, employee);
  await openConfirmSheet();
  await setOnline(device, false);

  await pressButton('Confirm');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await setOnline(device, true);
  await restartApp(device);
  expect(device.network.listCalls('createBooking')).toEqual([]);
});

test('Confirm stops saying "You\'re offline" after reconnecting', async () => {
  const { backend, employee } = await createEmployeeWithRoom();
  const device = await renderAppAs(backend, employee);
  await openConfirmSheet();
  await setOnline(device, false);
  await pressButton('Confirm');

  await setOnline(device, true);

  expect(await screen.findByText("You're back online. Try again.")).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('retrying Confirm after a lost response gives one booking', async () => {
  const { backend, employee, listBookings } = await createEmployeeWithRoom();
  const { network } = await renderAppAs(backend, employee);
  await openConfirmSheet();
  const stopIntercepting = network.interceptCalls('createBooking', dropResponse);
  await pressButton('Confirm');
  stopIntercepting();

  await pressButton('Confirm');

  expect(await screen.findByText(/^Birch is yours/)).toBeOnTheScreen();
  expect(network.listCalls('createBooking')).toHaveLength(2);
  expect(await listBookings()).toHaveLength(1);
});

describe('a create whose response was lost', () => {
  async function sendAndLoseResponse(input: object) {
    const send = jest.fn(() => Promise.reject(new Error('The response was lost')));
    await expect(sendIdempotently(input, send)).rejects.toThrow();
    return send.mock.lastCall[0].id;
  }

  test('keeps its id after another create', async () => {
    const id = await sendAndLoseResponse({ text: 'A parcel' });

    await sendIdempotently({ text: 'A badge' }, async () => {});

    expect(await sendAndLoseResponse({ text: 'A parcel' })).toBe(id);
  });

  test('gets a new id on the next day', async () => {
    const id = await sendAndLoseResponse({ text: 'A taxi' });

    jest.setSystemTime(new Date(getParisInstant('07:00', '2027-06-09')));

    expect(await sendAndLoseResponse({ text: 'A taxi' })).not.toBe(id);
  });
});

test('bookings are readable after an offline restart, days later', async () => {
  const { backend, employee, resourceId } = await createEmployeeWithRoom();
  const range = getParisRange('10:00', '11:00', '2027-06-11');
  await employee.call('createBooking', { resourceId, ...range });
  const device = await renderAppAs(backend, employee);
  await setOnline(device, false);

  jest.setSystemTime(new Date(getParisInstant('07:00', '2027-06-11')));
  await restartApp(device);

  expect(await screen.findByText('Birch')).toBeOnTheScreen();
  expect(screen.getByText(/10:00–11:00/)).toBeOnTheScreen();
});

test("Home shows the new day's bookings after midnight", async () => {
  jest.setSystemTime(new Date(getParisInstant('23:59:50')));
  const { backend, employee, resourceId } = await createEmployeeWithRoom();
  const range = getParisRange('10:00', '11:00', '2027-06-09');
  await employee.call('createBooking', { resourceId, ...range });
  await setOnline(await renderAppAs(backend, employee), false);
  expect(screen.getByText('Nothing booked today')).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.queryByText('Nothing booked today')).toBeNull();
  expect(screen.getByText(/10:00–11:00/)).toBeOnTheScreen();
});
