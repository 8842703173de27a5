import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseSettings } from '@lintel/server/settings';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLoopbackCertificate } from '../support/certificate';
import type { Environment } from './support/child-process';
import {
  createInstallation,
  WITHOUT_CERTIFICATE,
  type Installation,
} from './support/release-server';

let installation: Installation;

beforeAll(async () => {
  installation = await createInstallation();
});

afterAll(() => installation.remove());

function parseWith(overrides: Environment) {
  return parseSettings({ ...installation.settings, ...overrides });
}

async function writePemFile(text: string) {
  const path = join(installation.directory, 'other.pem');
  await writeFile(path, text);
  return path;
}

test.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'SECRET_KEY',
  'SMTP_URL',
  'MAIL_FROM',
  'DATA_DIR',
  'TLS_CERT_FILE',
  'TLS_KEY_FILE',
])('names %s when it is empty', (name) => {
  expect(() => parseWith({ [name]: '' })).toThrow(`${name} must`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/lintel'],
  ['PUBLIC_URL', 'http://lintel.example.test'],
  ['PUBLIC_URL', 'https://example.test/lintel'],
  ['SECRET_KEY', 'x'.repeat(31)],
  ['SMTP_URL', 'mail.example.test'],
  ['MAIL_FROM', 'Lintel'],
  ['PORT', 'https'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'proxy.example.test'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['IOS_APP_ID', 'app.lintel'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name} must`);
});

test.each(['TLS_CERT_FILE', 'TLS_KEY_FILE'])('names %s when it is not PEM', async (name) => {
  const path = await writePemFile('not PEM');

  expect(() => parseWith({ [name]: path })).toThrow(`${name} must`);
});

test('names TLS_KEY_FILE when it belongs to another certificate', async () => {
  const path = await writePemFile((await createLoopbackCertificate()).key);

  expect(() => parseWith({ TLS_KEY_FILE: path })).toThrow('TLS_KEY_FILE must hold the key');
});

test.each([undefined, 'false', '0'])('needs a certificate when TRUST_PROXY is %s', (value) => {
  expect(() => parseWith({ ...WITHOUT_CERTIFICATE, TRUST_PROXY: value })).toThrow(
    'Either TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY, must be set',
  );
});

test.each([
  ['true', '203.0.113.9', 0, true],
  ['TRUE', '203.0.113.9', 1, false],
  ['2', '203.0.113.9', 1, true],
  ['2', '203.0.113.9', 2, false],
  ['loopback', '::ffff:127.0.0.1', 0, true],
  ['localhost', '::1', 0, true],
  ['loopback', '203.0.113.9', 0, false],
  ['192.0.2.1, 10.0.0.0/8', '10.1.2.3', 0, true],
  ['192.0.2.1 10.0.0.0/8', '192.0.2.2', 0, false],
])('TRUST_PROXY=%s trusts %s at hop %i: %s', (value, address, hopIndex, expected) => {
  expect(parseWith({ TRUST_PROXY: value }).trustProxy!(address, hopIndex)).toBe(expected);
});

test('refuses a LEDGER_DIR inside DATA_DIR', () => {
  expect(() => parseWith({ DATA_DIR: '/srv/files', LEDGER_DIR: '/srv/files/ledger' })).toThrow(
    'LEDGER_DIR must be outside DATA_DIR',
  );
});

test.each([
  ['postgresql://db.example.test/lintel', '?sslmode=verify-full'],
  ['postgresql://db.example.test/lintel?sslmode=disable', '?sslmode=disable'],
  ['postgresql://localhost/lintel', ''],
  ['postgresql:///lintel?host=/var/run/postgresql', '?host=/var/run/postgresql'],
])('connects to %s with the options "%s"', (url, expected) => {
  expect(new URL(parseWith({ DATABASE_URL: url }).config.databaseUrl).search).toBe(expected);
});

test('requires TLS to a mail server on another host', () => {
  expect(parseWith({ SMTP_URL: 'smtp://mail.example.test' }).smtpUrl).toContain('requireTLS=true');
});

test("reduces the Sentry DSN to the origin that the web app's policy allows", () => {
  const settings = parseWith({ EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.test/7' });

  expect(settings.sentryOrigin).toBe('https://sentry.example.test');
});
