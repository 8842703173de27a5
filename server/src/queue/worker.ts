import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type Task, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';
import { startJobRecovery } from './abandoned-jobs';
import type { JobHandler } from './job';

const CONCURRENCY = 3;

interface Worker {
  /** Finishes the jobs in progress. */
  stop(): Promise<void>;
}

function createTask(context: ServerContext, handler: JobHandler): Task {
  return async (payload) => {
    try {
      await handler.run(context, payload);
    } catch (error) {
      context.logger.error({ error, job: handler.name }, 'Job failed');
      // The queue stores the message of this error, and the original may hold personal data.
      throw new Error(`Job ${handler.name} failed; see the server log`);
    }
  };
}

export async function startWorker(context: ServerContext, handlers: JobHandler[]): Promise<Worker> {
  const events: WorkerEvents = new EventEmitter();
  const stopJobRecovery = startJobRecovery(context, events);
  const periodicJobs = handlers.filter((handler) => handler.intervalMinutes !== undefined);
  const runner = await run({
    pgPool: context.pool,
    events,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (String(level) === 'error') context.logger.warn(message);
    }),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, createTask(context, handler)]),
    ),
    parsedCronItems: parseCronItems(
      periodicJobs.map(({ name, intervalMinutes }) => ({
        task: name,
        match: `*/${intervalMinutes} * * * *`,
        options: { jobKey: name, backfillPeriod: 0 },
      })),
    ),
  });
  for (const { name } of periodicJobs) await runner.addJob(name, {}, { jobKey: name });
  return { stop: () => runner.stop().finally(stopJobRecovery) };
}
