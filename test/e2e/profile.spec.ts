import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createBuilding, PASSWORD } from '../support/factories';
import { createJpeg, downloadMedia, uploadPhoto } from '../support/media';
import { startAnotherSession } from '../support/sessions';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

async function chooseFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles({ name: 'leak.jpg', mimeType: 'image/jpeg', buffer });
}

function countStoredFiles(page: Page) {
  return page.evaluate(async () => (await (await caches.open('lintel-files')).keys()).length);
}

test('a camera photo becomes the profile photo after a HEIC file was refused', async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  const rotatedPhoto = await sharp(await createJpeg({ width: 4032, height: 3024 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const page = await openAppAs(manager, 'more');
  await page.getByRole('button', { name: 'Add a profile photo' }).click();

  await chooseFile(page, Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));
  await expect(page.getByText('Choose a JPEG, PNG or WebP image.')).toBeVisible();
  await expectNoAxeViolations(page);
  // Padded beyond the server's limit, so the upload succeeds only if the app reduces it.
  await chooseFile(page, Buffer.concat([rotatedPhoto], 3_000_000));

  await expect(page.getByText('Photo saved')).toBeVisible();
  const { photoUrl } = await manager.call('getProfile', {});
  const { data } = await downloadMedia(manager, photoUrl!);
  expect(await sharp(data).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test('a device that is signed out from another one wipes its files', async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  await manager.call('updateProfile', { photoUrl: await uploadPhoto(manager) });
  const phonePage = await openAppAs(manager, 'more');
  await expect.poll(() => countStoredFiles(phonePage)).toBeGreaterThan(0);
  await expectNoAxeViolations(phonePage);
  const desktopPage = await openAppAs(manager, 'more/devices', DESKTOP);

  await desktopPage.getByRole('button', { name: /^Sign out Chrome/ }).click();
  await desktopPage.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(phonePage.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  await expect.poll(() => countStoredFiles(phonePage)).toBe(0);
});

test('the password changes once the current one is right', async ({ server, openAppAs }) => {
  const newPassword = 'amber harbour lantern';
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager, 'more', DESKTOP);
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill('wrong password');
  await page.getByRole('textbox', { name: 'New password' }).fill(newPassword);

  await page.keyboard.press('Enter');
  await expect(page.getByText("That isn't your current password.")).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Password saved')).toBeVisible();
  await expect(startAnotherSession(server, manager, newPassword)).resolves.toBeDefined();
});
