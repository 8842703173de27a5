// The release entry: `npm start`.
import { fileURLToPath } from 'node:url';
import { destination } from 'pino';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { buildServer } from './build-server';
import { createLogger, describeRootCause } from './logging';
import { isOutageError } from './outage';
import { parseSettings, SettingsError } from './settings';
import { prepareDatabase, prepareDirectory, startListening } from './startup';

// Both are right from src/ and from dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

// Buffered, because a system call for each request's line is costly. pino flushes at exit.
// Without `maxLength`, the buffer would fill the heap while nothing reads the output.
const logger = createLogger(
  'info',
  destination({ sync: false, minLength: 8192, maxLength: 16_000_000, periodicFlush: 100 }),
);

/** The listeners stay, because Ctrl+C arrives twice: from the terminal and from npm. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const { smtpUrl, mailFrom, host, port, ...options } = parseSettings(process.env);
  await prepareDirectory('DATA_DIR', options.config.dataDirectory);
  await prepareDirectory('LEDGER_DIR', options.config.ledgerDirectory);
  await prepareDatabase(options.config.databaseUrl, MIGRATIONS_DIRECTORY);

  // Jobs run from here on, and a signal must not interrupt them.
  const stopSignal = waitForStopSignal();
  const server = await buildServer({
    ...options,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(smtpUrl, mailFrom),
    webAppDirectory: WEB_APP_DIRECTORY,
  });
  try {
    logger.info({ address: await startListening(server.http, host, port) }, 'Server started');
    logger.info({ signal: await stopSignal }, 'Server stopping');
  } finally {
    await server.close();
  }
  logger.info('Server stopped');
}

function exitWithError(error: unknown): never {
  if (error instanceof SettingsError) {
    const reason = error.cause ? `: ${describeRootCause(error)}` : '';
    console.error(`Lintel cannot start:\n${error.message}${reason}`);
  } else {
    logger.fatal({ error }, 'Server failed');
  }
  process.exit(1);
}

// Node's own report would print the error's message, which can quote personal data.
process.on('uncaughtException', exitWithError);
// The job queue does not await the query that stores a job's result. If an outage fails that
// query, the job is unlocked and repeated.
process.on('unhandledRejection', (error) => {
  if (!isOutageError(error)) exitWithError(error);
  logger.warn({ error }, 'Background query failed');
});
await runServer().catch(exitWithError);
