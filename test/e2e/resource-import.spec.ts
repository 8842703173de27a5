import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createDeskCsv, parseCsv } from '../support/csv';
import { createBuilding } from '../support/factories';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

async function chooseFile(page: Page, csv: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  const file = { name: 'desks.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  await (await fileChooser).setFiles(file);
}

for (const [size, options] of Object.entries({ phone: {}, desktop: DESKTOP })) {
  test(`a manager fixes a bad line and imports 100 resources at ${size} size`, async ({
    server,
    openAppAs,
  }) => {
    const { buildingId, manager } = await createBuilding(server);
    const csv = `\ufeffAlder House\r\n${createDeskCsv(100).replaceAll(',', ';')}`;
    const page = await openAppAs(manager, 'admin/resources', options);
    if (size === 'phone') await page.getByRole('button', { name: 'More actions' }).click();
    await page.getByRole('button', { name: 'Import' }).click();

    await chooseFile(page, csv.replace('Desk 98;3;1', 'Desk 98;3;one'));
    await expect(page.getByText("“one” doesn't fit the capacity column")).toBeVisible();
    await expect(page.getByText(/^(Line )?100$/)).toBeVisible();
    await expectNoAxeViolations(page);
    await chooseFile(page, csv);
    await page.getByRole('button', { name: 'Import 100 resources' }).click();

    await expect(page).toHaveURL(/admin\/resources\?type=office$/);
    await expect(page.getByText('Desk 1', { exact: true })).toBeVisible();
    await expect(page.getByText('Desk 100'), 'The list stays virtualized').toHaveCount(0);
    expect((await manager.call('listResources', { buildingId })).items).toHaveLength(100);
  });
}

test('a manager downloads the bookings of a period', async ({ server, openAppAs }) => {
  const { manager, addRoom } = await createBuilding(server);
  const { id: resourceId } = await addRoom('Birch');
  for (const date of ['2027-06-08', '2027-06-10']) {
    await manager.call('createBooking', { resourceId, ...getParisRange('10:00', '11:00', date) });
  }
  const page = await openAppAs(manager, 'admin/resources', DESKTOP);
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: /^Bookings/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Export bookings' });

  await sheet.getByLabel('First day').fill('2027-06-09');
  await expectNoAxeViolations(page);
  const download = page.waitForEvent('download');
  await sheet.getByRole('button', { name: 'Export' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(parseCsv(csv)).toMatchObject([{ start: '2027-06-10 10:00', person: 'Tomas Okafor' }]);
});
