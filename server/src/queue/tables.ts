import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../db/columns';

/** One row for each process that has recently been seen running a job. */
export const workerHeartbeats = pgTable('worker_heartbeats', {
  /** The queue's `locked_by`. */
  workerId: text().primaryKey(),
  seenAt: defineInstantColumn().notNull(),
});
