import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isAbsolute, relative, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import type { ServerConfig } from './context';
import type { HttpOptions } from './http/http-server';
import { parseProxyTrust } from './http/proxy-trust';

/** Its message names the setting and is safe to print. */
export class SettingsError extends Error {}

interface Settings extends Pick<HttpOptions, 'tls' | 'trustProxy' | 'sentryOrigin' | 'phoneApps'> {
  config: ServerConfig;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgresql:// URL' }),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'must be an https:// URL' })
    .regex(/^https?:\/\/[^/]+\/?$/, 'must have no path'),
  SECRET_KEY: z.string('must have 32 characters or more').min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be an e-mail address').includes('@'),
  DATA_DIR: z.string('must be the directory for uploaded files'),
  LEDGER_DIR: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be a team id, a dot and a bundle identifier')
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be 32 hexadecimal bytes, separated by colons')
    .optional(),
  EXPO_PUBLIC_SENTRY_DSN: z
    .url({ protocol: /^https$/, error: 'must be an https:// URL' })
    .optional(),
});
type Environment = z.infer<typeof environmentSchema>;

const LOCAL_HOST = /^(|localhost|127(\.\d+){3}|\[::1\]|\/.*)$/;

function isLocalUrl(url: URL): boolean {
  return LOCAL_HOST.test(url.searchParams.get('host') ?? decodeURIComponent(url.hostname));
}

/** Requires TLS to another host, unless the URL has its own `sslmode`. */
function applyDatabaseTlsDefault(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!isLocalUrl(url) && !url.searchParams.has('sslmode')) {
    url.searchParams.set('sslmode', 'verify-full');
  }
  return url.href;
}

/** Requires TLS to another host. A local relay's certificate is rarely valid for "localhost". */
function applySmtpTlsDefault(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const hasTlsOption = url.searchParams.has('requireTLS') || url.searchParams.has('ignoreTLS');
  if (!hasTlsOption) url.searchParams.set(isLocalUrl(url) ? 'ignoreTLS' : 'requireTLS', 'true');
  return url.href;
}

function readPemFile(
  environment: Environment,
  name: 'TLS_CERT_FILE' | 'TLS_KEY_FILE',
  validatePem: (pem: string) => unknown,
): string {
  try {
    const pem = readFileSync(environment[name] ?? '', 'utf8');
    validatePem(pem);
    return pem;
  } catch (cause) {
    throw new SettingsError(`${name} must be the path of an unencrypted PEM file`, { cause });
  }
}

function readTlsFiles(environment: Environment): HttpOptions['tls'] {
  if (!environment.TLS_CERT_FILE && !environment.TLS_KEY_FILE) return undefined;
  const tls = {
    cert: readPemFile(environment, 'TLS_CERT_FILE', (pem) => new X509Certificate(pem)),
    key: readPemFile(environment, 'TLS_KEY_FILE', createPrivateKey),
  };
  if (!new X509Certificate(tls.cert).checkPrivateKey(createPrivateKey(tls.key))) {
    throw new SettingsError('TLS_KEY_FILE must hold the key of the certificate in TLS_CERT_FILE');
  }
  try {
    createSecureContext(tls);
  } catch (cause) {
    throw new SettingsError('TLS_CERT_FILE must hold a usable certificate chain', { cause });
  }
  return tls;
}

function readProxyTrust({ TRUST_PROXY }: Environment): HttpOptions['trustProxy'] {
  try {
    return parseProxyTrust(TRUST_PROXY ?? 'false');
  } catch (cause) {
    throw new SettingsError(
      'TRUST_PROXY must be true, a hop count, loopback, or a list of addresses and subnets',
      { cause },
    );
  }
}

function readPhoneApps({
  IOS_APP_ID: iosAppId,
  ANDROID_PACKAGE: packageName,
  ANDROID_CERT_SHA256: certificateSha256,
}: Environment): HttpOptions['phoneApps'] {
  if (packageName && certificateSha256) {
    return { iosAppId, android: { packageName, certificateSha256 } };
  }
  if (packageName || certificateSha256) {
    throw new SettingsError('ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together');
  }
  return { iosAppId };
}

function resolveLedgerDirectory({ DATA_DIR, LEDGER_DIR }: Environment): string {
  const ledgerDirectory = resolve(LEDGER_DIR ?? `${resolve(DATA_DIR)}-ledger`);
  const relativePath = relative(DATA_DIR, ledgerDirectory);
  if (!relativePath.startsWith('..') && !isAbsolute(relativePath)) {
    throw new SettingsError('LEDGER_DIR must be outside DATA_DIR, which backups restore');
  }
  return ledgerDirectory;
}

export function parseSettings(variables: NodeJS.ProcessEnv): Settings {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value),
  );
  const { data: environment, error } = environmentSchema.safeParse(nonEmptyVariables);
  if (error) {
    throw new SettingsError(
      error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
    );
  }

  const tls = readTlsFiles(environment);
  const trustProxy = readProxyTrust(environment);
  if (!tls && !trustProxy) {
    throw new SettingsError('Either TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY, must be set');
  }

  const sentryDsn = environment.EXPO_PUBLIC_SENTRY_DSN;
  const publicUrl = new URL(environment.PUBLIC_URL).origin;
  return {
    config: {
      databaseUrl: applyDatabaseTlsDefault(environment.DATABASE_URL),
      publicUrl,
      appUrl: `${publicUrl}/app`,
      secretKey: environment.SECRET_KEY,
      dataDirectory: resolve(environment.DATA_DIR),
      ledgerDirectory: resolveLedgerDirectory(environment),
    },
    smtpUrl: applySmtpTlsDefault(environment.SMTP_URL),
    mailFrom: environment.MAIL_FROM,
    host: environment.HOST,
    port: environment.PORT,
    tls,
    trustProxy,
    sentryOrigin: sentryDsn && new URL(sentryDsn).origin,
    phoneApps: readPhoneApps(environment),
  };
}
