import { addDocument } from '../support/documents';
import { createBuilding } from '../support/factories';
import { fileHelpRequest, HELP_FIELDS, setHelpStatus } from '../support/help';
import { uploadPhoto } from '../support/media';
import { POST_FIELDS, publishPost } from '../support/news';
import type { TestServer } from '../support/test-server';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';
import { dumpWebStorage, listStoredFileUrls } from './support/storage';

async function createEmployeeWithData(server: TestServer) {
  const building = await createBuilding(server);
  const employee = await building.addEmployee();
  const { id: resourceId } = await building.addRoom('Birch');
  await employee.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00') });
  await fileHelpRequest(employee, building.id);
  await publishPost(building, { imageUrl: await uploadPhoto(building.manager) });
  return { building, employee };
}

test('what Home has shown opens after an offline reload', async ({ server, openAppAs }) => {
  const { employee } = await createEmployeeWithData(server);
  const page = await openAppAs(employee, '', WITH_SERVICE_WORKER);
  await expect.poll(() => dumpWebStorage(page)).toContain('usualParking');
  await expect.poll(async () => (await listStoredFileUrls(page)).join()).toContain('full.jpg');
  await waitForServiceWorker(page);

  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expectNoAxeViolations(page);
  await test.step('a booking', async () => {
    await page.getByRole('button', { name: 'Birch' }).click();
    await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeVisible();
    await page.goBack();
  });
  await test.step('a help request', async () => {
    await page.getByRole('button', { name: HELP_FIELDS.description }).click();
    await expect(page.getByRole('heading', { name: 'Progress' })).toBeVisible();
    await page.goBack();
  });
  await test.step('a post with its picture', async () => {
    await page.getByRole('button', { name: POST_FIELDS.title }).click();
    await expect(page.getByText(POST_FIELDS.body)).toBeVisible();
    await expect(page.locator('img[src^="blob:"]:visible')).toHaveJSProperty('naturalWidth', 64);
  });
});

test('a member who was removed while offline loses all local data of the building', async ({
  server,
  openAppAs,
}) => {
  const { building, employee } = await createEmployeeWithData(server);
  const { buildingId, manager } = building;
  await addDocument(building);
  const page = await openAppAs(employee);
  await page.getByRole('button', { name: 'Documents' }).click();
  await page.getByRole('button', { name: 'Download Fire and evacuation' }).click();
  await expect.poll(() => listStoredFileUrls(page)).toHaveLength(3);
  await page.goBack();
  await page.context().setOffline(true);
  await test.step('a help request waits in the outbox', async () => {
    await page.getByRole('button', { name: 'Get help' }).click();
    await page.getByRole('radio', { name: 'IT', exact: true }).click();
    await page.getByRole('textbox', { name: 'Location' }).fill('Lobby');
    await page.getByRole('textbox', { name: 'Description' }).fill('Projector flickers');
    await page.getByRole('button', { name: 'Send request' }).click();
    await expect.poll(() => dumpWebStorage(page)).toContain('Projector flickers');
  });

  await manager.call('updateMember', { buildingId, userId: employee.id, status: 'removed' });
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
  await expect.poll(() => listStoredFileUrls(page)).toEqual([]);
  await expect
    .poll(() => dumpWebStorage(page))
    .not.toMatch(new RegExp(`${buildingId}|Birch|Fire|Tap keeps|Projector`));
});

test("a manager's Home follows the setup and the queues live", async ({ server, openAppAs }) => {
  const building = await createBuilding(server);
  const page = await openAppAs(building.manager, '', DESKTOP);
  await expect(page.getByRole('heading', { name: 'Get started · 0 of 5' })).toBeVisible();

  await building.addRoom();
  const request = await fileHelpRequest(await building.addEmployee(), building.id);

  await expect(page.getByRole('heading', { name: 'Get started · 2 of 5' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open help requests 1' })).toBeVisible();
  await expectNoAxeViolations(page);

  await setHelpStatus(building.manager, request, 'in_progress');

  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeHidden();
});
