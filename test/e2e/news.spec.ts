import type { Page } from '@playwright/test';
import { createBuilding } from '../support/factories';
import { createJpeg, uploadPhoto } from '../support/media';
import { POST_FIELDS, publishPost } from '../support/news';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';

const MARKUP = '<i>Party</i> {{building}} $t(common.save)';

function expectPostImage(page: Page) {
  const image = page.getByRole('button', { name: 'Open the picture' }).locator('img');
  return expect(image).toHaveJSProperty('naturalWidth', 64);
}

test('a draft survives a reload, and is previewed, published and announced', async ({
  server,
  openAppAs,
}) => {
  const { manager, addEmployee } = await createBuilding(server);
  const employeePage = await openAppAs(await addEmployee(), 'news');
  const page = await openAppAs(manager, 'news');
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(MARKUP);
  await page.getByRole('textbox', { name: 'Text' }).fill('<b>On the roof</b>');
  await page.getByRole('button', { name: /Add.* photo/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'roof.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() });
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.reload();
  await page.getByText('Preview').click();
  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();
  await page.getByRole('button', { name: 'Publish' }).click();

  await employeePage.getByRole('button', { name: `News from Alder House ${MARKUP}` }).click();
  await expect(employeePage.getByRole('heading', { name: MARKUP })).toBeVisible();
  await expect(employeePage.getByText('<b>On the roof</b>').last()).toBeVisible();
  await expectPostImage(employeePage);
  await expectNoAxeViolations(employeePage);
});

test('a manager edits and deletes a post that an employee is reading', async ({
  server,
  openAppAs,
}) => {
  const building = await createBuilding(server);
  const { id } = await publishPost(building);
  const employeePage = await openAppAs(await building.addEmployee(), `news/${id}`);
  await publishPost(building, { title: 'New bike racks' });
  const page = await openAppAs(building.manager, 'news', DESKTOP);
  await page.getByRole('button', { name: POST_FIELDS.title }).click();

  await page.getByRole('button', { name: 'Edit post' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Postponed');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(employeePage.getByRole('heading', { name: 'Postponed' })).toBeVisible();
  await expect(employeePage.getByRole('button', { name: 'Edit post' })).toHaveCount(0);

  await page.getByRole('button', { name: 'Delete post' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete post' }).click();
  await expect(employeePage.getByText('This post is gone')).toBeVisible();
  // The list was hidden when it lost the post.
  await expect(page.getByRole('button', { name: /New bike racks|Postponed/ })).toHaveText([
    /New bike racks/,
  ]);
});

test('a post and its picture open after an offline cold start', async ({ server, openAppAs }) => {
  const building = await createBuilding(server);
  const { id } = await publishPost(building, { imageUrl: await uploadPhoto(building.manager) });
  const page = await openAppAs(await building.addEmployee(), 'news', WITH_SERVICE_WORKER);
  const cardImage = page.getByRole('button', { name: POST_FIELDS.title }).locator('img');
  await expect(cardImage).toBeVisible();
  await waitForServiceWorker(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(id);

  await page.context().setOffline(true);

  await page.reload();
  await expect(cardImage).toHaveJSProperty('naturalWidth', 64);
  await expectNoAxeViolations(page);
  await page.goto(`news/${id}`);
  await expect(page.getByText(POST_FIELDS.body)).toBeVisible();
  await expectPostImage(page);
});
