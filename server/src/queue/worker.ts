import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { JobHandler } from './job';

const CONCURRENCY = 3;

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

export async function startWorker(context: ServerContext, handlers: JobHandler[]): Promise<Runner> {
  const periodicJobs = handlers.filter((handler) => handler.intervalMinutes !== undefined);
  const runner = await run({
    pgPool: context.pool,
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
  return runner;
}
