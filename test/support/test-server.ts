import { mkdtemp, rm } from 'node:fs/promises';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAdjustableClock } from '@lintel/dev/server/adjustable-clock';
import { createSmtpMailer } from '@lintel/server/adapters/smtp-mailer';
import { buildServer, type ServerOptions } from '@lintel/server/build-server';
import { jobHandlers } from '@lintel/server/jobs';
import { createLogger } from '@lintel/server/logging';
import { createTestDatabase } from './database';
import { startMailbox } from './mailbox';
import { reservePort } from './reserve-port';
import { DEFAULT_NOW } from './time';
import { waitUntil } from './wait';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

const PINO_ERROR_LEVEL = 50;

/** The real server, in this process, with its own database, mailbox, files and a stopped clock. */
export async function startTestServer(
  options: Pick<ServerOptions, 'tls' | 'webAppDirectory'> = {},
) {
  const [database, mailbox, directory] = await Promise.all([
    createTestDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'lintel-test-')),
  ]);
  const port = await reservePort();
  const url = `${options.tls ? 'https' : 'http'}://127.0.0.1:${port}`;
  const clock = createAdjustableClock();
  clock.set(DEFAULT_NOW);

  const logLines: string[] = [];
  function writeLogLine(line: string) {
    logLines.push(line);
    if (JSON.parse(line).level >= PINO_ERROR_LEVEL) console.error(line);
  }

  const server = await buildServer({
    ...options,
    config: {
      databaseUrl: database.url,
      publicUrl: url,
      appUrl: `${url}/app`,
      secretKey: 'a-secret-key-that-only-the-tests-use',
      dataDirectory: join(directory, 'files'),
      ledgerDirectory: join(directory, 'ledger'),
    },
    clock,
    logger: createLogger('info', { write: writeLogLine }),
    mailer: createSmtpMailer(mailbox.url, 'Lintel <lintel@example.test>'),
  });
  await server.http.listen({ port, host: '127.0.0.1' });
  const { context } = server;

  return {
    url,
    axiosConfig: {
      baseURL: url,
      proxy: false as const,
      httpsAgent: new Agent({ ca: options.tls?.cert }),
    },
    http: server.http,
    context,
    clock,
    mailbox,
    logLines,
    /** Runs a periodic job now, at the clock's time. */
    runPeriodicJob: (name: string) =>
      jobHandlers.find((handler) => handler.name === name)!.run(context, {}),
    waitForJobs: () =>
      waitUntil(
        'an empty job queue',
        async () => (await context.pool.query('SELECT FROM graphile_worker.jobs')).rowCount === 0,
      ),
    close: async () => {
      await server.close();
      await Promise.all([mailbox.close(), database.drop(), rm(directory, { recursive: true })]);
    },
  };
}
