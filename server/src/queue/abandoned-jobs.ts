import { lt, sql } from 'drizzle-orm';
import type { Worker, WorkerEvents } from 'graphile-worker';
import type { Database, ServerContext } from '../context';
import { startInterval } from '../interval';
import { workerHeartbeats } from './tables';

// A job stays locked when its process is killed or cannot store its result, and the queue itself
// unlocks it only after four hours. These queries use the database's time, as the queue does.

const HEARTBEAT_INTERVAL_MS = 2000;
const lockExpiryCutoff = sql`now() - interval '10 seconds'`;

async function recordHeartbeat(db: Database, workerId: string): Promise<void> {
  const seenAt = sql`now()`;
  await db
    .insert(workerHeartbeats)
    .values({ workerId, seenAt })
    .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: { seenAt } });
}

/** Unlocks the jobs of each worker that has no recent heartbeat and has started no job lately. */
async function unlockAbandonedJobs(db: Database): Promise<void> {
  await db.delete(workerHeartbeats).where(lt(workerHeartbeats.seenAt, lockExpiryCutoff));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by not in (select ${workerHeartbeats.workerId} from ${workerHeartbeats})
    group by locked_by
    having max(locked_at) < ${lockExpiryCutoff}`);
}

/**
 * Keeps this process's running jobs locked and unlocks abandoned ones, until the returned function
 * is called. An idle process records no heartbeat, so its own abandoned jobs are unlocked too.
 */
export function startJobRecovery(
  { db, logger }: ServerContext,
  events: WorkerEvents,
): () => Promise<void> {
  const busyWorkers = new Set<Worker>();
  events.on('job:start', ({ worker }) => busyWorkers.add(worker));
  events.on('job:complete', ({ worker }) => busyWorkers.delete(worker));

  return startInterval(HEARTBEAT_INTERVAL_MS, async () => {
    const [busyWorker] = busyWorkers;
    try {
      if (busyWorker) await recordHeartbeat(db, busyWorker.workerPool.id);
      await unlockAbandonedJobs(db);
    } catch (error) {
      logger.warn({ error }, 'Job recovery failed');
    }
  });
}
