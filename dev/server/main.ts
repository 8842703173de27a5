// `npm run dev`: the API with a seeded building, a local mailbox and the app's bundler.
import { createSmtpMailer } from '@lintel/server/adapters/smtp-mailer';
import { buildServer } from '@lintel/server/build-server';
import { migrateDatabase } from '@lintel/server/db/migrate';
import { createLogger } from '@lintel/server/logging';
import { MailDev } from 'maildev';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/logins';
import { seedDatabaseIfEmpty } from '../seed/seed';
import { createAdjustableClock } from './adjustable-clock';
import { startBundler, waitForWebBundle } from './bundler';
import { createDatabaseIfMissing, getDevDatabaseUrl, MIGRATIONS_DIRECTORY } from './database';
import { resolveProjectPath } from './environment';
import { assertPortsFree, getDevPorts, type DevPorts } from './ports';
import { SetupError } from './setup-error';

const LOOPBACK = '127.0.0.1';

function printInstructions(ports: DevPorts): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, role }) => `    ${email.padEnd(24)}${role}`,
  );
  console.log(`
Lintel is ready.

  App      http://localhost:${ports.app}/app
  API      http://localhost:${ports.api}
  Mailbox  http://localhost:${ports.mailbox}

  Test logins, all with the password "${TEST_PASSWORD}":
${logins.join('\n')}

Press Ctrl+C to stop.`);
}

async function startApi(databaseUrl: string, ports: DevPorts): Promise<void> {
  const clock = createAdjustableClock();
  const appOrigin = `http://localhost:${ports.app}`;
  const server = await buildServer({
    config: {
      databaseUrl,
      publicUrl: `http://localhost:${ports.api}`,
      appUrl: `${appOrigin}/app`,
      secretKey: 'development-only-secret-key-of-lintel',
      dataDirectory: resolveProjectPath('.data/files'),
      ledgerDirectory: resolveProjectPath('.data/ledger'),
    },
    clock,
    logger: createLogger('warn'),
    mailer: createSmtpMailer(`smtp://${LOOPBACK}:${ports.smtp}`, 'Lintel <lintel@example.test>'),
    corsOrigin: appOrigin,
  });
  await seedDatabaseIfEmpty(server.context, clock);
  await server.http.listen({ port: ports.api, host: process.env.DEV_API_HOST ?? LOOPBACK });
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  const ports = getDevPorts();
  await assertPortsFree(ports);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);

  console.log('Starting Lintel. The first start takes a minute or two.');
  const bundler = startBundler(ports.app);
  // The API and the mailbox run in this process, so only the bundler needs to be stopped.
  process.on('exit', () => bundler.kill());
  bundler.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  await new MailDev({
    smtp: ports.smtp,
    ip: LOOPBACK,
    web: ports.mailbox,
    webIp: LOOPBACK,
    silent: true,
  }).start();
  await Promise.all([
    startApi(databaseUrl, ports),
    waitForWebBundle(`http://localhost:${ports.app}/`),
  ]);
  printInstructions(ports);
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
}
