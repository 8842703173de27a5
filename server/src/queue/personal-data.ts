import { sql } from 'drizzle-orm';
import { declareUnownedTable, type PersonalData } from '../personal-data/declaration';
import { workerHeartbeats } from './tables';

/** The jobs are in the library's own schema. Only a payload can refer to a person. */
export const queuePersonalData: PersonalData = {
  tables: [
    declareUnownedTable(workerHeartbeats, {
      reason: 'Describes server processes.',
      columns: ['workerId', 'seenAt'],
    }),
  ],
  onErasure: async ({ db }, { userId }) => {
    // The library's public view of jobs omits the payload.
    await db.execute(sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker._private_jobs where strpos(payload::text, ${userId}) > 0
      ))`);
  },
};
