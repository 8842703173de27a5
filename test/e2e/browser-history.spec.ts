import type { Page } from '@playwright/test';
import { createBuilding } from '../support/factories';
import { addZone } from '../support/feedback';
import { DESKTOP, expect, test } from './support/fixtures';

/** `page.goBack` would wait forever for a navigation that the app cancels. */
async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test("unsaved text in a sheet survives a resize and the browser's Back", async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager, '', DESKTOP);
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await page.getByRole('link', { name: 'Resources' }).click();
  await page.getByRole('button', { name: 'Add a room' }).click();
  await nameField.fill('Birch');

  await page.setViewportSize({ width: 320, height: 640 });
  await expect(nameField).toBeInViewport({ ratio: 1 });
  await expect(nameField).toBeFocused();

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(nameField).toHaveValue('Birch');
  await expect(page).toHaveURL(/admin\/resources$/);

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveTitle('Home · Lintel');
  await expect(page.getByRole('link', { name: 'Resources' })).toBeHidden();
});

test("the browser's Back closes a sheet first, and then its screen", async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager);
  await page.getByRole('link', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/more$/);

  await pressBrowserBack(page);
  await expect(page.getByRole('heading', { name: 'Good morning, Tomas' })).toBeVisible();
});

test("the browser's Back returns to a tab that was left from a screen above it", async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager);
  await page.getByRole('button', { name: 'My bookings' }).click();
  await page.getByRole('link', { name: 'More' }).click();
  await expect(page).toHaveURL(/more$/);

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Good morning, Tomas' })).toBeVisible();
});

test.describe('a comment in the feedback form', () => {
  let page: Page;

  test.beforeEach(async ({ server, openAppAs }) => {
    const { buildingId, manager, addEmployee } = await createBuilding(server);
    await addZone(manager, buildingId, 'Library');
    page = await openAppAs(await addEmployee());
    await page.getByRole('button', { name: 'Feedback' }).click();
    await page.getByRole('textbox', { name: /^Comment/ }).pressSequentially('Cold');
  });

  test("keeps the form's URL after a Back to the first screen is refused", async () => {
    await pressBrowserBack(page);
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page).toHaveURL(/feedback$/);
  });

  test('makes the browser ask before a reload', async () => {
    const dialogEvent = page.waitForEvent('dialog');

    await page.evaluate(() => void setTimeout(() => location.reload()));

    const dialog = await dialogEvent;
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
  });
});
