import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import { createLoopbackCertificate } from '../../support/certificate';
import { createTestDatabase } from '../../support/database';
import { startMailbox } from '../../support/mailbox';
import { runNpmScript, type Environment } from './child-process';

export type Installation = Awaited<ReturnType<typeof createInstallation>>;
export type ReleaseServer = Awaited<ReturnType<typeof startReleaseServer>>;

export const WITHOUT_CERTIFICATE = { TLS_CERT_FILE: undefined, TLS_KEY_FILE: undefined };

/** Valid settings, with the database, mail server, certificate and directory that they name. */
export async function createInstallation() {
  const [database, mailbox, directory, certificate] = await Promise.all([
    createTestDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'lintel-release-')),
    createLoopbackCertificate(),
  ]);
  const settings = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://lintel.example.test',
    SECRET_KEY: 'a-secret-key-that-only-the-tests-use',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Lintel <lintel@example.test>',
    DATA_DIR: join(directory, 'files'),
    HOST: '127.0.0.1',
    PORT: '0',
    TLS_CERT_FILE: join(directory, 'cert.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
  };
  await writeFile(settings.TLS_CERT_FILE, certificate.cert);
  await writeFile(settings.TLS_KEY_FILE, certificate.key);

  return {
    settings,
    mailbox,
    directory,
    certificate,
    remove: async () => {
      await Promise.all([mailbox.close(), database.drop(), rm(directory, { recursive: true })]);
    },
  };
}

/** Runs the built server with `npm start`, and resolves when it listens. */
export async function startReleaseServer(installation: Installation, overrides: Environment = {}) {
  const script = runNpmScript('start', { ...installation.settings, ...overrides });
  await script.waitForOutput('Server started');
  const url = /"address":"(.+?)"/.exec(script.getOutput())![1];
  const axiosConfig = {
    baseURL: url,
    proxy: false as const,
    httpsAgent: new Agent({ ca: installation.certificate.cert, keepAlive: true }),
  };
  const http = axios.create({ ...axiosConfig, validateStatus: null, maxRedirects: 0 });

  /** Signals Node itself, because npm cannot forward SIGKILL. */
  function killProcess() {
    process.kill(Number(/"pid":(\d+)/.exec(script.getOutput())![1]), 'SIGKILL');
    return script.result;
  }
  return { ...script, url, axiosConfig, http, kill: killProcess };
}
