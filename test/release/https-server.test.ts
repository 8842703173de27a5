import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createBuilding, createUser, PASSWORD } from '../support/factories';
import {
  createInstallation,
  startReleaseServer,
  type Installation,
  type ReleaseServer,
} from './support/release-server';

let installation: Installation;
let server: ReleaseServer;

beforeAll(async () => {
  installation = await createInstallation();
  server = await startReleaseServer(installation);
});

afterAll(async () => {
  await server.stop();
  await installation.remove();
});

function postJsonText(path: string, text: string) {
  return server.http.post(path, Buffer.from(text), {
    headers: { 'content-type': 'application/json' },
  });
}

async function getEntryScriptPath() {
  const { data: html } = await server.http.get('/app/');
  return /src="(\/app\/_expo\/[^"]+)"/.exec(html)![1];
}

describe('the API', () => {
  test('does not respond to plain HTTP', async () => {
    const request = server.http.get(`${server.url.replace('https:', 'http:')}/health`);

    await expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  test.each(['/health', '/app/', '/missing'])('sends security headers with %s', async (path) => {
    const { headers } = await server.http.get(path);

    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
  });

  test.each(['/buildings/%E0%A4%A/members', '/app/%', `/buildings/${'x'.repeat(200)}/members`])(
    'answers a malformed URL with a code and a message (%#)',
    async (path) => {
      const { status, data } = await server.http.get(path);

      expect(status).toBe(400);
      expect(data).toEqual({ code: 'invalid_input', message: expect.any(String) });
    },
  );

  test('reads an empty JSON body as {}', async () => {
    expect(await postJsonText('/auth/logout', '')).toMatchObject({ status: 200 });
  });

  test.each(['{"email":', '{"__proto__":{}}'])('refuses the JSON body %s', async (text) => {
    expect(await postJsonText('/auth/logout', text)).toMatchObject({
      status: 400,
      data: { code: 'invalid_input' },
    });
  });

  test('sends mail through SMTP_URL', async () => {
    const { email } = await createUser(server);

    expect((await installation.mailbox.readMail(email)).text).toMatch(/^\d{6}$/m);
  });

  test('logs requests without personal data', async () => {
    const { manager, buildingId } = await createBuilding(server);
    await server.http.get(`/buildings/${buildingId}/members?search=Okafor`, {
      headers: { authorization: `Bearer ${manager.tokens.accessToken}` },
    });
    await server.waitForOutput('"route":"/buildings/:buildingId/members"');

    for (const value of [
      'Okafor',
      manager.email,
      manager.id,
      manager.tokens.accessToken,
      PASSWORD,
    ]) {
      expect(server.getOutput()).not.toContain(value);
    }
  });
});

describe('the web app', () => {
  test('is the redirect target of /', async () => {
    expect((await server.http.get('/')).headers.location).toBe('/app/');
  });

  test("is served at a screen's URL", async () => {
    expect((await server.http.get('/app/admin/members')).data).toContain('<title>Lintel</title>');
  });

  test.each(['br', 'gzip'])('has its script precompressed with %s', async (encoding) => {
    const path = await getEntryScriptPath();
    const plain = await server.http.get(path, { headers: { 'accept-encoding': 'identity' } });
    const compressed = await server.http.get(path, { headers: { 'accept-encoding': encoding } });

    expect(compressed.data).toBe(plain.data);
    expect(Number(compressed.headers['content-length'])).toBeLessThan(plain.data.length / 2);
    expect(compressed.headers.vary).toMatch(/accept-encoding/i);
  });

  test('lets browsers keep a file that has a content hash', async () => {
    const { headers } = await server.http.head(await getEntryScriptPath());

    expect(headers['cache-control']).toContain('immutable');
  });

  test.each(['/app/', '/app/service-worker.js'])('makes browsers revalidate %s', async (path) => {
    expect((await server.http.get(path)).headers['cache-control']).toContain('max-age=0');
  });

  test('answers a missing file with not_found', async () => {
    expect((await server.http.get('/app/missing.js')).data.code).toBe('not_found');
  });

  test('serves no file from outside its directory', async () => {
    const { data } = await server.http.get('/app/..%2fpackage.json');

    expect(data).toEqual({ code: 'invalid_input', message: expect.any(String) });
  });
});
