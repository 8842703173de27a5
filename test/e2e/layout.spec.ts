import type { Locator } from '@playwright/test';
import { createBuilding } from '../support/factories';
import { addService } from '../support/services';
import { DESKTOP, expect, test } from './support/fixtures';

function getTopEdge(locator: Locator) {
  return locator.evaluate((element) => Math.round(element.getBoundingClientRect().top));
}

test("a manager's sidebar fits a laptop's browser window", async ({ server, openAppAs }) => {
  const { manager } = await createBuilding(server);

  const page = await openAppAs(manager, '', { viewport: { width: 1366, height: 650 } });

  await expect(page.getByRole('navigation').getByRole('link').last()).toBeInViewport({ ratio: 1 });
});

test("an applicant's address is copied without its line break opportunity", async ({
  server,
  openAppAs,
}) => {
  const { manager, addApplicant } = await createBuilding(server);
  const { email } = await addApplicant();
  const page = await openAppAs(manager, 'admin/members?status=pending');
  const searchField = page.getByRole('textbox', { name: 'Search by name or e-mail' });

  await page.getByText(email).selectText();
  await page.keyboard.press('ControlOrMeta+C');
  await searchField.press('ControlOrMeta+V');

  await expect(searchField).toHaveValue(email);
});

test('a card returns to its own height when a grid becomes one column', async ({
  server,
  openAppAs,
}) => {
  const building = await createBuilding(server);
  await addService(building, { name: 'Bakery', info: '' });
  await addService(building, { name: 'Canteen', info: 'Soup\nRisotto\nTart' });
  const page = await openAppAs(building.manager, 'services');
  const phoneViewport = page.viewportSize()!;
  const secondCard = page.getByRole('button', { name: /^Canteen/ });
  const firstCard = page.getByRole('button', { name: /^Bakery/ });
  const getCardOffset = async () => (await getTopEdge(secondCard)) - (await getTopEdge(firstCard));
  const expectedOffset = await getCardOffset();

  await page.setViewportSize(DESKTOP.viewport);
  await expect.poll(getCardOffset).toBe(0);
  await page.setViewportSize(phoneViewport);

  await expect.poll(getCardOffset).toBe(expectedOffset);
});

test('a list stays at its item when the number of columns changes', async ({
  server,
  openAppAs,
}) => {
  const { manager, addRoom } = await createBuilding(server);
  for (let index = 1; index <= 30; index++) await addRoom(`Room ${index}`);
  const page = await openAppAs(manager, 'book');
  const card = page.getByRole('button', { name: /^Room 15,/ });
  await page.getByRole('button', { name: /^Room 1,/ }).hover();
  await page.mouse.wheel(0, 1800);
  await expect(card).toBeInViewport();

  await page.setViewportSize({ width: 900, height: 600 });

  // The card has no box during the render in which the list is empty.
  await expect.poll(async () => (await card.boundingBox())?.x ?? 0).toBeGreaterThan(50);
  await expect(card).toBeInViewport();
});

test('a sheet keeps its text when the window crosses a breakpoint', async ({
  server,
  openAppAs,
}) => {
  const { manager, addRoom } = await createBuilding(server);
  await addRoom('Birch');
  const page = await openAppAs(manager, '');
  await page.getByRole('button', { name: 'Room now' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Retrospective');

  await page.setViewportSize(DESKTOP.viewport);
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('button', { name: /Retrospective/ })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Overview' })).toBeVisible();
});

test('a form behind a dialog keeps a readable width when the window narrows', async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager, 'help/new', DESKTOP);
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.setViewportSize({ width: 768, height: 1024 });

  await expect
    .poll(() => page.locator('h1:visible').evaluate((title) => title.clientWidth))
    .toBeGreaterThan(320);
});

test("a sheet's button stays reachable when the window gets shorter than the sheet", async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager, 'admin/zones');
  const saveButton = page.getByRole('button', { name: 'Save' });
  await page.getByRole('button', { name: 'Add a zone' }).click();
  await expect(saveButton).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 300 });

  await expect(page.getByRole('heading', { name: 'Add a zone' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('heading', { name: 'Add a zone' }).hover();
  await page.mouse.wheel(0, 500);
  await expect(saveButton).toBeInViewport({ ratio: 1 });
});
