import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { createPdf, downloadMedia, uploadFile, uploadPhoto } from '../support/media';
import { setUpServer } from '../support/set-up-server';

const server = setUpServer();

/** The red, green and blue levels of the dark variant of an image of one color. */
async function getDarkColor(background: string) {
  const { manager } = await createBuilding(server);
  const image = sharp({ create: { width: 8, height: 8, channels: 4, background } });
  const { url } = await uploadFile(manager, 'document', await image.png().toBuffer());
  const { data } = await downloadMedia(manager, url, 'dark');
  return [...(await sharp(data).raw().toBuffer()).subarray(0, 3)];
}

test.each(['white', 'transparent'])(
  'a %s background becomes the dark card color',
  async (color) => {
    expect(await getDarkColor(color)).toEqual([21, 23, 31]);
  },
);

test('a light blue becomes a dark blue', async () => {
  const [red, , blue] = await getDarkColor('#ccddff');

  expect(blue).toBeGreaterThan(red! + 30);
  expect(blue).toBeLessThan(100);
});

test('an image that is already dark stays unchanged', async () => {
  expect(await getDarkColor('rgb(10, 40, 90)')).toEqual([10, 40, 90]);
});

test('a photo and a PDF have no dark variant', async () => {
  const { manager } = await createBuilding(server);
  const pdf = await uploadFile(manager, 'document', createPdf());

  for (const url of [pdf.url, await uploadPhoto(manager)]) {
    expect((await downloadMedia(manager, url, 'dark')).status).toBe(404);
  }
});
