// `npm run dev`: the API with a seeded building, a local mailbox and the app's bundler.
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/logins';
import { startBundler, waitForWebBundle } from './bundler';
import { createDatabaseIfMissing, getDevDatabaseUrl, migrateDevDatabase } from './database';
import { checkPortsFree, getDevPorts, LOOPBACK, type DevPorts } from './ports';
import { SetupError } from './setup-error';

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

Press Ctrl+C to stop. To start over with new sample data: npm run dev:reseed`);
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  const ports = getDevPorts();
  await createDatabaseIfMissing(databaseUrl);
  await checkPortsFree(ports);
  await migrateDevDatabase(databaseUrl);

  console.log('Starting Lintel. The first start takes a minute or two.');
  const bundler = startBundler(ports.app);
  // The API and the mailbox run in this process, so only the bundler needs to be stopped.
  process.on('exit', () => bundler.kill());
  bundler.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  // These take seconds to load, which would delay the bundler and the errors above.
  const [{ MailDev }, { startApi }] = await Promise.all([import('maildev'), import('./api')]);
  await new MailDev({
    smtp: ports.smtp,
    ip: LOOPBACK,
    web: ports.mailbox,
    webIp: LOOPBACK,
    silent: true,
  }).start();
  await Promise.all([
    startApi(databaseUrl, ports, process.argv.includes('--reseed')),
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
