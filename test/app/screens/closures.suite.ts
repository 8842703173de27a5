import { expect, test } from '@jest/globals';
import { initializeI18n } from '@lintel/app/src/i18n/initialize';
import { formatActivityTitle } from '@lintel/app/src/utils/activity-text';
import { act, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { addClosure, OFFICE_HOURS, updateSettings } from '../../support/closures';
import { createBuilding } from '../../support/factories';
import { getParisRange } from '../../support/time';
import { advanceTime, fillField, openTab, pressButton, pressControl } from '../support/actions';
import { renderAppAs } from '../support/render-app';
import { pickTime } from '../support/time-picker';

async function setUpBuilding() {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  const mira = await building.addEmployee();
  return {
    ...building,
    mira,
    birch: await building.addRoom('Birch'),
    renderApp: (user = mira) => renderAppAs(backend, user),
    book: ({ id }, range) => mira.call('createBooking', { resourceId: id, ...range }),
  };
}

async function setUpBlockedDriver(range) {
  const building = await setUpBuilding();
  await building.book(await building.addParkingSpace('P01'), range);
  const { id: resourceId } = await building.addParkingSpace('P02');
  await addClosure(building, { resourceId, ...range, heldForUserId: building.mira.id });
  await building.renderApp();
  return building;
}

async function openAdminTile(name: string) {
  await openTab('More');
  await pressButton(/^Admin/);
  await pressButton(name);
}

test('a closure greys the room on an open Book screen, with its reason', async () => {
  const building = await setUpBuilding();
  await building.renderApp();
  await openTab('Book');
  await screen.findByRole('button', { name: /^Birch, Free/ });

  await act(() => addClosure(building, getParisRange('07:00', '12:00')));
  await advanceTime();

  expect(await screen.findByRole('button', { name: /^Birch, Closed for repairs/ })).toBeDisabled();
});

test('a manager closes a room for some hours and cancels its booking', async () => {
  const { manager, mira, buildingId, birch, book, renderApp } = await setUpBuilding();
  await book(birch, getParisRange('10:00', '11:00'));
  await renderApp(manager);
  await openAdminTile('Closures');

  await pressButton('Add closure');
  await pressButton(/^Room, office or space/);
  await pressButton(/^Birch/);
  await pressControl('checkbox', 'All day');
  await pickTime('Until', '12:00');
  await pressControl('radio', 'Cancel bookings');
  await pressButton('Close and cancel 1 booking');

  const closures = await manager.call('listClosures', { buildingId });
  expect(closures.items).toMatchObject([
    { resourceId: birch.id, ...getParisRange('08:00', '12:00') },
  ]);
  expect((await mira.call('listMyBookings', { buildingId })).items).toEqual([]);
});

test('a manager extends a closure and cancels the booking that it then affects', async () => {
  const { birch, book, renderApp, ...building } = await setUpBuilding();
  const { manager, buildingId } = building;
  await book(birch, getParisRange('13:00', '14:00'));
  const { id } = await addClosure(building, { note: 'Lift', ...getParisRange('08:00', '12:00') });
  await renderApp(manager);
  await openAdminTile('Closures');

  await pressButton(/^Whole building/);
  await pressButton('Edit closure');
  await pickTime('Until', '15:00');
  await pressControl('radio', 'Cancel bookings');
  await pressButton('Save and cancel 1 booking');

  const { items } = await manager.call('listClosures', { buildingId });
  expect(items).toMatchObject([{ id, note: 'Lift', ...getParisRange('08:00', '15:00') }]);
});

test('a help request about a booked space leads to "Give another space"', async () => {
  const { manager, mira, buildingId, addParkingSpace, book, renderApp } = await setUpBuilding();
  await book(await addParkingSpace('P01'), getParisRange('07:00', '17:00'));
  await addParkingSpace('P02');
  await mira.call('createHelpRequest', {
    buildingId,
    category: 'other',
    location: 'P01 · Level −1',
    description: 'Someone is in P01.',
  });
  await renderApp(manager);
  await pressButton(/^Open help requests/);
  await pressButton(/^Someone is in P01/);

  await pressButton(/^Their booking of P01/);

  expect(await screen.findByRole('button', { name: 'Give another space' })).toBeEnabled();
});

test('"Give another space" preselects the most similar free space', async () => {
  const { manager, mira, buildingId, addParkingSpace, book, renderApp } = await setUpBuilding();
  const range = getParisRange('07:00', '17:00');
  await book(await addParkingSpace('P01', { equipment: ['EV charger'] }), range);
  await addParkingSpace('P02');
  const expectedSpace = await addParkingSpace('P03', { equipment: ['EV charger'] });
  await renderApp(manager);
  await openAdminTile('Parking today');

  await pressButton(/Mira Holt/);
  await pressButton('Give another space');
  await pressButton('Hold it');

  const { items } = await manager.call('listClosures', { buildingId });
  expect(items).toMatchObject([
    { resourceId: expectedSpace.id, heldFor: { id: mira.id }, ...range },
  ]);
});

test.each([
  ['Closed P21', { action: 'closure_created' }],
  ['Held P21 for Mira Holt', { action: 'hold_created', memberName: 'Mira Holt' }],
  ['Held P21 for a visitor', { action: 'hold_created', facts: { isForVisitor: true } }],
  ['Ended the hold on P21 for Deleted user', { action: 'hold_ended' }],
] as const)('the activity log says "%s"', (expectedTitle, fields) => {
  initializeI18n();
  const entry = {
    id: '',
    actorName: 'Tomas Okafor',
    memberName: null,
    resourceName: 'P21',
    previousResourceName: null,
    facts: {},
    createdAt: '2027-06-08T05:00:00Z',
  };

  expect(formatActivityTitle({ ...entry, ...fields })).toBe(expectedTitle);
});

test('Home offers to move a booking that has not started to the held space', async () => {
  const { mira, buildingId } = await setUpBlockedDriver(getParisRange('08:00', '18:00'));

  await pressButton('Move here');

  const { items } = await mira.call('listMyBookings', { buildingId });
  expect(items).toMatchObject([{ resource: { name: 'P02' } }]);
});

test('Home tells a driver whose booking has started to just use the held space', async () => {
  await setUpBlockedDriver(getParisRange('07:00', '17:00'));

  expect(await screen.findByText(/^Use it instead of P01/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move here' })).toBeNull();
});

test('Home does not tell a driver to use a held space that is closed', async () => {
  const range = getParisRange('07:00', '17:00');
  const building = await setUpBlockedDriver(range);

  await act(() => addClosure(building, range));
  await advanceTime();

  expect(await screen.findByText('P02 is held for you')).toBeOnTheScreen();
  expect(screen.queryByText(/^Use it instead/)).toBeNull();
});

test('a time after closing, picked on the system picker, becomes the closing time', async () => {
  const building = await setUpBuilding();
  await updateSettings(building, { openingHours: OFFICE_HOURS });
  await building.renderApp();
  await openTab('Book');

  await pickTime('From', '16:00');
  await pickTime('To', '19:00');

  expect(screen.getByRole('button', { name: 'To, 18:00' })).toBeOnTheScreen();
});

test('the parking dates show where the weekly limit is reached', async () => {
  const building = await setUpBuilding();
  await updateSettings(building, { maxParkingDaysPerWeek: 1 });
  await building.book(await building.addParkingSpace(), getParisRange('08:00', '18:00'));
  await building.renderApp();
  await openTab('Book');
  await pressControl('radio', 'Parking');

  expect(await screen.findByRole('radio', { name: /^Sunday.* 13 .*At limit/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Monday.* 14 .*1 free/ })).toBeOnTheScreen();
});

test("saving a time zone found by city keeps another manager's change", async () => {
  const building = await setUpBuilding();
  await building.renderApp(building.manager);
  await openAdminTile('Building');
  await act(() => updateSettings(building, { maxParkingDaysPerWeek: 2 }));

  await pressButton('Time zone, Paris');
  await fillField('Search by city or country', 'osaka');
  await pressButton(/^Tokyo/);
  await pressButton('Save');

  const { items } = await building.manager.call('listBuildings', {});
  expect(items).toMatchObject([{ timezone: 'Asia/Tokyo', maxParkingDaysPerWeek: 2 }]);
});
