import { createHttpServer } from '@lintel/server/http/http-server';
import { createLogger } from '@lintel/server/logging';
import { expect, test } from 'vitest';

const iosAppId = 'ABCDE12345.app.lintel';
const android = { packageName: 'app.lintel', certificateSha256: Array(32).fill('AB').join(':') };

async function getJson(url: string) {
  const logger = createLogger('error', { write: () => {} });
  const http = await createHttpServer({ phoneApps: { iosAppId, android } }, logger);
  const response = await http.inject(url);
  await http.close();
  return response.json();
}

test('gives the iOS app the links below /app', async () => {
  expect(await getJson('/.well-known/apple-app-site-association')).toEqual({
    applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/app/*' }] }] },
  });
});

test("names the Android app's package and certificate", async () => {
  expect(await getJson('/.well-known/assetlinks.json')).toMatchObject([
    {
      target: { package_name: 'app.lintel', sha256_cert_fingerprints: [android.certificateSha256] },
    },
  ]);
});
