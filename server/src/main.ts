// The release entry: `npm start`.
import { fileURLToPath } from 'node:url';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { buildServer } from './build-server';
import { migrateDatabase } from './db/migrate';
import { createLogger } from './logging';
import { parseSettings, SettingsError } from './settings';

// Both are right from src/ and from dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

const logger = createLogger('info');

async function startServer(): Promise<void> {
  const { smtpUrl, mailFrom, host, port, ...options } = parseSettings(process.env);
  await migrateDatabase(options.config.databaseUrl, MIGRATIONS_DIRECTORY);
  const server = await buildServer({
    ...options,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(smtpUrl, mailFrom),
    webAppDirectory: WEB_APP_DIRECTORY,
  });
  logger.info({ address: await server.http.listen({ host, port }) }, 'Server started');

  const signal = await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await server.close();
  logger.info({ signal }, 'Server stopped');
}

try {
  await startServer();
} catch (error) {
  if (error instanceof SettingsError) console.error(`Lintel cannot start:\n${error.message}`);
  else logger.fatal({ error }, 'Server failed');
  process.exit(1);
}
