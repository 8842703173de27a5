import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { ServerContext, Transaction } from '../context';

/** A kind of background job. Payloads are stored in the queue, so they hold ids only. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface JobHandler {
  name: string;
  run(context: ServerContext, payload: unknown): Promise<void>;
  /** When set, the job runs at start and then at this interval, with no payload. */
  intervalMinutes?: number;
}

/** The job becomes visible when `transaction` commits. The queue attempts it up to 25 times. */
export async function enqueueJob<Payload>(
  { db }: Transaction,
  type: JobType<Payload>,
  payload: Payload,
): Promise<void> {
  await db.execute(
    sql`select from graphile_worker.add_job(${type.name}, ${JSON.stringify(payload)}::json)`,
  );
}

/** The queue runs lower numbers first, and its default is 0. */
const BULK_PRIORITY = 10;

/** Enqueues one job per payload in one statement. They yield to other jobs, such as sign-in codes. */
export async function enqueueBulkJobs<Payload>(
  { db }: Transaction,
  type: JobType<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: type.name,
    payload,
    priority: BULK_PRIORITY,
  }));
  await db.execute(sql`select from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
  ))`);
}

/** `run` must be idempotent. */
export function defineJobHandler<Payload>(
  type: JobType<Payload>,
  run: (context: ServerContext, payload: Payload) => Promise<void>,
): JobHandler {
  return {
    name: type.name,
    run: (context, payload) => run(context, type.payloadSchema.parse(payload)),
  };
}

/**
 * For work that falls due at a time: `run` selects what is due by `context.clock`, so it also
 * covers downtime. It must be idempotent and safe in two processes at once.
 */
export function definePeriodicJob(
  name: string,
  intervalMinutes: 1 | 5 | 15 | 30,
  run: (context: ServerContext) => Promise<void>,
): JobHandler {
  return { name, intervalMinutes, run };
}
