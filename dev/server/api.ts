import { createSmtpMailer } from '@lintel/server/adapters/smtp-mailer';
import { buildServer } from '@lintel/server/build-server';
import type { ServerConfig } from '@lintel/server/context';
import { createLogger } from '@lintel/server/logging';
import { seedDatabaseIfEmpty } from '../seed/seed';
import { createAdjustableClock } from './adjustable-clock';
import { getDatabaseName } from './database';
import { resolveProjectPath } from './environment';
import { LOOPBACK, type DevPorts } from './ports';
import { waitForSeedMail } from './seed-mail';
import { markSeedComplete, prepareSeed } from './seed-state';

/** Seeds the migrated database if necessary, then serves the API over plain HTTP. */
export async function startApi(
  databaseUrl: string,
  ports: DevPorts,
  shouldReseed: boolean,
): Promise<void> {
  const appOrigin = `http://localhost:${ports.app}`;
  const dataPath = `.data/${getDatabaseName(databaseUrl)}`;
  const config: ServerConfig = {
    databaseUrl,
    publicUrl: `http://localhost:${ports.api}`,
    appUrl: `${appOrigin}/app`,
    secretKey: 'development-only-secret-key-of-lintel',
    dataDirectory: resolveProjectPath(`${dataPath}/files`),
    ledgerDirectory: resolveProjectPath(`${dataPath}/ledger`),
  };
  let isSeeding = await prepareSeed(config, shouldReseed);

  const mailbox = createSmtpMailer(
    `smtp://${LOOPBACK}:${ports.smtp}`,
    'Lintel <lintel@example.test>',
  );
  const clock = createAdjustableClock();
  const server = await buildServer({
    config,
    clock,
    logger: createLogger('warn'),
    mailer: {
      // The seed replays months of history, whose mail would bury the developer's own.
      send: async (message) => {
        if (!isSeeding) await mailbox.send(message);
      },
    },
    corsOrigin: appOrigin,
  });
  await seedDatabaseIfEmpty(server.context, clock);
  if (isSeeding) await waitForSeedMail(server.context);
  isSeeding = false;
  await markSeedComplete(config);
  await server.http.listen({ port: ports.api, host: process.env.DEV_API_HOST || LOOPBACK });
}
