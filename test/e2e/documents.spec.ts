import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { FIRE_GUIDE } from '@lintel/dev/seed/document-files/guides';
import { renderGuide } from '@lintel/dev/seed/document-files/render-guide';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { addDocument } from '../support/documents';
import { createBuilding } from '../support/factories';
import { createJpeg, createPdf } from '../support/media';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';

async function pickFile(page: Page, name: string, mimeType: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose a file|Replace the file/ }).click();
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

/** The share of `locator` in the red of a safety guide's header. A PDF's text is not in the DOM. */
async function measureRedFraction(locator: Locator) {
  const pixels = await sharp(await locator.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  let redCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (pixels.readUIntBE(offset, 3) === 0xb91c1c) redCount++;
  }
  return redCount / (pixels.length / 3);
}

test('acceptance check 10: open documents offline', async ({ server, openAppAs }) => {
  const { manager, addEmployee } = await createBuilding(server);
  const page = await openAppAs(await addEmployee(), 'documents', WITH_SERVICE_WORKER);

  await test.step('the manager uploads a safety PDF', async () => {
    const managerPage = await openAppAs(manager, 'documents', DESKTOP);
    await managerPage.getByRole('button', { name: 'Upload' }).click();
    await pickFile(
      managerPage,
      'Fire_and_evacuation.pdf',
      'application/pdf',
      await renderGuide(FIRE_GUIDE),
    );
    await managerPage.getByRole('radio', { name: 'Safety' }).click();
    await expectNoAxeViolations(managerPage);
    await managerPage.getByRole('dialog').getByRole('button', { name: 'Upload' }).click();
  });

  await test.step('the employee downloads it', async () => {
    await page.getByRole('button', { name: 'Download Fire and evacuation' }).click();
    await expect(page.getByText('Saved on this device')).toBeVisible();
    await expectNoAxeViolations(page);
    await waitForServiceWorker(page);
  });

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: 'Safety', exact: true }).click();
  await page.getByRole('button', { name: /^Fire and evacuation/ }).click();

  await expect.poll(() => measureRedFraction(page.locator('iframe'))).toBeGreaterThan(0.05);

  await test.step('a browser without a PDF viewer saves the file under its title', async () => {
    await page.goBack();
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false });
    });
    await page.getByRole('button', { name: /^Fire and evacuation/ }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Open PDF' }).click();
    expect((await download).suggestedFilename()).toBe('Fire and evacuation.pdf');
  });
});

test('a manager replaces a PDF with an image, which opens in the gallery', async ({
  server,
  openAppAs,
}) => {
  const building = await createBuilding(server);
  const title = '<b>Floor 2</b>';
  await addDocument(building, { title });
  const page = await openAppAs(building.manager, 'documents');

  await page.getByRole('button', { name: `Edit ${title}` }).click();
  await pickFile(page, 'plan.jpg', 'image/jpeg', await createJpeg({ width: 3000, height: 2000 }));
  await expect(page.getByText('plan.jpg')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: `${title} Safety · Image` }).click();
  await page.getByRole('button', { name: 'Full screen' }).click();

  const image = page.getByRole('dialog').getByRole('img', { name: title });
  await expect(image).toHaveJSProperty('naturalWidth', 3000);
  await expectNoAxeViolations(page);
});

test('a manager is told what is wrong with a file', async ({ server, openAppAs }) => {
  const page = await openAppAs((await createBuilding(server)).manager, 'documents');
  await page.getByRole('button', { name: 'Upload' }).click();

  await pickFile(page, 'big.pdf', 'application/pdf', createPdf(MAX_UPLOAD_BYTES.document + 1));
  await expect(page.getByText('big.pdf is larger than 20 MB.')).toBeVisible();

  await pickFile(page, 'page.pdf', 'application/pdf', Buffer.from('<html></html>'));
  await expect(page.getByRole('textbox', { name: 'Title', exact: true })).toHaveValue('page');
  await page.getByRole('dialog').getByRole('button', { name: 'Upload' }).click();
  await expect(page.getByText("isn't really a PDF or an image").first()).toBeVisible();
});
