import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { createUser, type TestUser } from '../support/factories';
import {
  createJpeg,
  createPdf,
  downloadMedia,
  listStoredFiles,
  uploadFile,
} from '../support/media';
import { getOutcome } from '../support/outcomes';
import { setUpServer } from '../support/set-up-server';
import { waitUntil } from '../support/wait';

const CLOSING_BOUNDARY = '\r\n--boundary--\r\n';

const server = setUpServer();
let user: TestUser;

beforeAll(async () => {
  user = await createUser(server);
});

async function getStorageState() {
  const { rowCount } = await server.context.pool.query('SELECT FROM media_files');
  return { rowCount, paths: await listStoredFiles(server) };
}

async function createPaddedJpeg(sizeBytes: number) {
  return Buffer.concat([await createJpeg()], sizeBytes);
}

/** Sends a document upload up to the middle of its file, and waits until that is on the disk. */
async function startUpload(uploader: TestUser) {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${uploader.tokens.accessToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  const status = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.resume().statusCode));
    upload.on('error', () => resolve(null));
  });
  upload.write('--boundary\r\nContent-Disposition: form-data; name="purpose"\r\n\r\ndocument\r\n');
  upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(createPdf(100_000));
  await waitUntil('a partial file', async () =>
    (await listStoredFiles(server)).some((path) => path.endsWith('upload')),
  );
  return { upload, status };
}

describe('a 4032×3024 photo with EXIF orientation 6 and a GPS position', () => {
  let url: string;

  beforeAll(async () => {
    const redCorner = await createJpeg({ width: 1000, height: 1000, background: 'red' });
    const photo = await sharp(await createJpeg({ width: 4032, height: 3024, background: 'blue' }))
      .composite([{ input: redCorner, gravity: 'northwest' }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .toBuffer();
    expect(await sharp(photo).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });
    ({ url } = await uploadFile(user, 'photo', photo));
  });

  test.each([
    ['full', 1200, 1600],
    ['thumbnail', 360, 480],
  ] as const)('has a %s variant of %i×%i without metadata', async (variant, width, height) => {
    const metadata = await sharp((await downloadMedia(user, url, variant)).data).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
    expect(metadata.exif).toBeUndefined();
  });

  test('is stored in at most 1 MB', async () => {
    expect((await downloadMedia(user, url)).data.length).toBeLessThanOrEqual(1_000_000);
  });

  test('is rotated clockwise, which moves the top left corner to the top right', async () => {
    const [red] = await sharp((await downloadMedia(user, url)).data)
      .extract({ left: 1190, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(240);
  });
});

describe('size limits', () => {
  test.each([
    ['photo', 1_000_000, createPaddedJpeg],
    ['document', 20_971_520, createPdf],
  ] as const)('a %s may have %i bytes and no more', async (purpose, maxBytes, createFile) => {
    await expect(uploadFile(user, purpose, await createFile(maxBytes))).resolves.toBeDefined();
    await expect(uploadFile(user, purpose, await createFile(maxBytes + 1))).rejects.toMatchObject({
      code: 'too_large',
    });
  });

  test('a photo that grows when it is encoded again is stored within the limit', async () => {
    const raw = { width: 1600, height: 1600, channels: 3 } as const;
    const noise = await sharp(randomBytes(1600 * 1600 * 3), { raw })
      .jpeg({ quality: 40 })
      .toBuffer();
    const { sizeBytes } = await uploadFile(user, 'photo', noise);
    expect(sizeBytes).toBeLessThanOrEqual(MAX_UPLOAD_BYTES.photo);
  });

  test('a small file that declares too many pixels is rejected', async () => {
    const jpeg = await createJpeg();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(30_000, frameHeaderOffset + 7);
    await expect(uploadFile(user, 'photo', jpeg)).rejects.toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('30000 x 30000'),
    });
  });

  test.each([
    [10_000, 'srgb', 'success'],
    [10_001, 'srgb', 'too_large'],
    [5001, 'rgb16', 'too_large'],
  ])('a PNG that is %i pixels wide in %s gives %s', async (width, colorSpace, expected) => {
    const jpeg = await createJpeg({ width, height: 8 });
    const png = await sharp(jpeg).toColorspace(colorSpace).png().toBuffer();

    expect(await getOutcome(uploadFile(user, 'photo', png))).toBe(expected);
  });

  test('a WebP image has a lower pixel limit', async () => {
    const create = { width: 4000, height: 2001, channels: 3, background: 'white' } as const;
    const webp = await sharp({ create }).webp({ lossless: true, effort: 0 }).toBuffer();

    expect(await getOutcome(uploadFile(user, 'photo', webp))).toBe('too_large');
  });

  test('a progressive image has a lower pixel limit', async () => {
    const jpeg = await sharp(await createJpeg())
      .jpeg({ progressive: true })
      .toBuffer();
    expect(await getOutcome(uploadFile(user, 'photo', jpeg))).toBe('success');

    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc2]));
    jpeg.writeUInt16BE(4000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(4000, frameHeaderOffset + 7);

    expect(await getOutcome(uploadFile(user, 'photo', jpeg))).toBe('too_large');
  });
});

describe('types', () => {
  test.each([
    ['video/mp4', '\0\0\0\x18ftypmp42\0\0\0\0mp42isom'],
    ['image/heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['SVG', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['HTML', '<!doctype html><title>Plan</title>'],
    ['empty', ''],
  ])('a file that is %s is rejected with that cause', async (cause, content) => {
    await expect(uploadFile(user, 'document', content)).rejects.toMatchObject({
      code: 'unsupported_type',
      message: expect.stringContaining(cause),
    });
  });

  test('a PDF is served unchanged', async () => {
    const { url } = await uploadFile(user, 'document', createPdf());
    const { headers, data } = await downloadMedia(user, url);
    expect(headers).toMatchObject({ 'content-type': 'application/pdf', 'content-length': '200' });
    expect(data).toEqual(createPdf());
  });

  test('a PNG document stays a PNG', async () => {
    const png = await sharp(await createJpeg())
      .png()
      .toBuffer();
    expect(await uploadFile(user, 'document', png)).toMatchObject({ mimeType: 'image/png' });
  });
});

describe('a failed upload leaves no file and no row', () => {
  test.each([
    ['a PDF sent as a photo', 'unsupported_type', async () => createPdf()],
    ['a truncated image', 'unsupported_type', async () => (await createJpeg()).subarray(0, -20)],
    ['an oversized photo', 'too_large', () => createPaddedJpeg(8_000_000)],
  ])('%s', async (_name, code, createFile) => {
    const initialState = await getStorageState();
    await expect(uploadFile(user, 'photo', await createFile())).rejects.toMatchObject({ code });
    expect(await getStorageState()).toEqual(initialState);
  });

  test('a connection that closes during the file', async () => {
    const initialState = await getStorageState();
    const { upload } = await startUpload(user);
    upload.destroy();
    await expect.poll(getStorageState, { timeout: 10_000 }).toEqual(initialState);
  });

  test('a body that ends without its closing boundary', async () => {
    const initialState = await getStorageState();
    const { upload, status } = await startUpload(user);
    upload.end();
    expect(await status).toBe(400);
    expect(await getStorageState()).toEqual(initialState);
  });

  test('an upload that ends after its user has requested deletion', async () => {
    const initialState = await getStorageState();
    const uploader = await createUser(server);
    const { upload, status } = await startUpload(uploader);
    await uploader.call('requestDeletion', {});
    upload.end(CLOSING_BOUNDARY);
    expect(await status).toBe(403);
    expect(await getStorageState()).toEqual(initialState);
  });

  test('an upload that ends after its user has been erased', async () => {
    const initialState = await getStorageState();
    const uploader = await createUser(server);
    const { upload, status } = await startUpload(uploader);
    const { eraseAt } = await uploader.call('requestDeletion', {});
    server.clock.set(eraseAt);
    await server.runPeriodicJob('erase_due_accounts');
    upload.end(CLOSING_BOUNDARY);
    expect(await status).toBe(401);
    expect(await getStorageState()).toEqual(initialState);
  });
});
