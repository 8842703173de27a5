import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { dropResponse, respondWithStatus } from '../../fakes/network';
import { createBuilding } from '../../support/factories';
import { addZone, rateZone } from '../../support/feedback';
import { fileHelpRequest, HELP_FIELDS, resolveHelpRequest } from '../../support/help';
import { fillField, openTab, pressButton, pressControl, setOnline } from '../support/actions';
import { listDeviceFiles, mockPhotoPicker } from '../support/photos';
import { renderAppAs, restartApp } from '../support/render-app';

async function createScenario() {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  const { buildingId, manager } = building;
  const listStoredRequests = async () =>
    (await manager.call('listHelpRequests', { buildingId })).items;
  return { ...building, backend, employee: await building.addEmployee(), listStoredRequests };
}

async function openFromMore(rowName: RegExp) {
  await openTab('More');
  await pressButton(rowName);
}

async function fillHelpForm() {
  mockPhotoPicker();
  await openFromMore(/^Help requests/);
  await pressButton('New help request');
  await pressControl('radio', 'Maintenance');
  await fillField('Location', HELP_FIELDS.location);
  await fillField('Description', HELP_FIELDS.description);
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

describe('help requests', () => {
  test('sends a request that was written offline, with its photo, after a restart', async () => {
    const { backend, employee, listStoredRequests } = await createScenario();
    const device = await renderAppAs(backend, employee);
    await setOnline(device, false);
    await fillHelpForm();
    await pressButton('Send request');
    await restartApp(device);
    await openFromMore(/^Help requests/);
    expect(await screen.findByText('Sending…')).toBeOnTheScreen();

    await setOnline(device, true);

    expect(await screen.findByText('Open')).toBeOnTheScreen();
    expect(await listStoredRequests()).toMatchObject([
      { ...HELP_FIELDS, photoUrls: [expect.any(String)] },
    ]);
  });

  test('stores a request once when its response is lost', async () => {
    const { backend, employee, listStoredRequests } = await createScenario();
    const device = await renderAppAs(backend, employee);
    const stopDropping = device.network.interceptCalls('createHelpRequest', dropResponse);
    await fillHelpForm();
    await pressButton('Send request');

    stopDropping();
    await restartApp(device);

    expect(device.network.listCalls('createHelpRequest').length).toBeGreaterThan(1);
    expect(await listStoredRequests()).toHaveLength(1);
  });

  test('sends a refused request on Retry', async () => {
    const { backend, employee, listStoredRequests } = await createScenario();
    const device = await renderAppAs(backend, employee);
    const refusal = respondWithStatus(429, { code: 'try_later', message: 'Rate limit exceeded' });
    const stopRefusing = device.network.interceptCalls('createHelpRequest', refusal);
    await fillHelpForm();
    await pressButton('Send request');
    stopRefusing();

    await pressButton('Retry');

    expect(await listStoredRequests()).toMatchObject([HELP_FIELDS]);
  });

  test('keeps an unsent form and its photo across a restart', async () => {
    const { backend, employee, listStoredRequests } = await createScenario();
    const device = await renderAppAs(backend, employee);
    await fillHelpForm();

    await restartApp(device);
    await pressButton('Get help');
    await pressButton('Send request');

    expect(await listStoredRequests()).toMatchObject([
      { ...HELP_FIELDS, photoUrls: [expect.any(String)] },
    ]);
  });

  test('opens an empty form after a request was sent', async () => {
    const { backend, employee } = await createScenario();
    await renderAppAs(backend, employee);
    await fillHelpForm();
    await pressButton('Send request');

    await pressButton('New help request');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  test('deletes the photos of a discarded form', async () => {
    const { backend, employee } = await createScenario();
    await renderAppAs(backend, employee);
    await fillHelpForm();
    expect(listDeviceFiles()).toHaveLength(1);

    await pressButton('Back');
    await pressButton('Discard');

    expect(listDeviceFiles()).toEqual([]);
  });

  test('reopens a resolved request', async () => {
    const { backend, buildingId, manager, employee } = await createScenario();
    await resolveHelpRequest(manager, await fileHelpRequest(employee, buildingId));
    await renderAppAs(backend, employee);
    await openFromMore(/^Help requests/);

    await pressButton(/^Tap keeps dripping/);
    await pressButton('Reopen request');
    await pressButton('Confirm');

    expect(await screen.findByText('Reopened')).toBeOnTheScreen();
  });

  test('assigns an unassigned request to the manager who starts it', async () => {
    const { backend, buildingId, manager, employee, listStoredRequests } = await createScenario();
    await fileHelpRequest(employee, buildingId);
    await renderAppAs(backend, manager);
    await openFromMore(/^Admin/);
    await pressButton(/^Open help requests/);

    await pressButton(/^Tap keeps dripping/);
    await pressButton('Mark in progress');
    await pressButton('Confirm');

    expect(await listStoredRequests()).toMatchObject([
      { status: 'in_progress', assigneeId: manager.id },
    ]);
  });
});

describe('feedback', () => {
  test('says when a topic can be rated again', async () => {
    const { backend, buildingId, manager, employee } = await createScenario();
    await rateZone(employee, await addZone(manager, buildingId));
    await renderAppAs(backend, employee);
    await openFromMore(/^Feedback/);

    for (const name of [/^Library/, 'Temperature', '2 Poor']) await pressControl('radio', name);
    await pressButton('Send feedback');

    expect(await screen.findByText('Try again later, in 1 hour.')).toBeOnTheScreen();
  });

  test('offers more than six zones in a list', async () => {
    const { backend, buildingId, manager, employee } = await createScenario();
    for (const letter of 'ABCDEF') await addZone(manager, buildingId, `Wing ${letter}`);
    const terrace = await addZone(manager, buildingId, 'Terrace');
    await renderAppAs(backend, employee);
    await openFromMore(/^Feedback/);

    await pressButton('Zone, Choose a zone');
    await pressButton(/^Terrace/);
    for (const name of ['Noise', '2 Poor']) await pressControl('radio', name);
    await pressButton('Send feedback');

    const { items } = await manager.call('getFeedbackSummary', { buildingId });
    expect(items).toMatchObject([{ zoneId: terrace.id, topic: 'noise', count: 1 }]);
  });

  test('shows a manager the average', async () => {
    const { backend, buildingId, manager, addEmployee } = await createScenario();
    const zone = await addZone(manager, buildingId);
    for (const rating of [2, 4, 5]) await rateZone(await addEmployee(), zone, { rating });
    await renderAppAs(backend, manager);

    await openFromMore(/^Feedback/);

    expect(await screen.findByText(/^3[.,]7$/)).toBeOnTheScreen();
  });
});
