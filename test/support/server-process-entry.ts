// The entry point of the child process that `startServerProcess` forks.
import { once } from 'node:events';
import { createAdjustableClock } from '@lintel/dev/server/adjustable-clock';
import { createSmtpMailer } from '@lintel/server/adapters/smtp-mailer';
import { buildServer } from '@lintel/server/build-server';
import { createLogger } from '@lintel/server/logging';

const { config, smtpUrl, now } = JSON.parse(process.argv[2]);

const clock = createAdjustableClock();
clock.set(now);
process.on('message', (instant: string) => {
  clock.set(instant);
  process.send!(instant);
});

const server = await buildServer({
  config,
  clock,
  logger: createLogger('error'),
  mailer: createSmtpMailer(smtpUrl, 'Lintel <lintel@example.test>'),
});
process.send!(await server.http.listen({ port: 0, host: '127.0.0.1' }));

// The channel also closes when the parent crashes, so this process is never orphaned.
await once(process, 'disconnect');
await server.close();
