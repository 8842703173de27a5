import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from '@lintel/server/context';
import { mailNotificationJob } from '@lintel/server/domains/notifications/operations/send-notification';

const POLL_INTERVAL_MS = 50;

async function hasPendingMail({ pool }: ServerContext): Promise<boolean> {
  const { rowCount } = await pool.query(
    'SELECT FROM graphile_worker.jobs WHERE task_identifier = $1 AND last_error IS NULL LIMIT 1',
    [mailNotificationJob.name],
  );
  return rowCount === 1;
}

/** Resolves when the worker has passed every queued notification mail to the mailer. */
export async function waitForSeedMail(server: ServerContext): Promise<void> {
  while (await hasPendingMail(server)) await setTimeout(POLL_INTERVAL_MS);
}
