import type { ServerContext, Transaction } from '../context';
import { getDatabase } from './connection';

/** Runs `operation` in a READ COMMITTED transaction and publishes its events after the commit. */
export async function runTransaction<Result>(
  context: ServerContext,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const afterCommit: (() => void)[] = [];
  const client = await context.pool.connect();
  let result: Result;
  try {
    await client.query('BEGIN');
    result = await operation({
      ...context,
      isTransaction: true,
      db: getDatabase(client),
      publishEvent: (audience, name, payload) => {
        afterCommit.push(() => context.publishEvent(audience, name, payload));
      },
    });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
  for (const callback of afterCommit) callback();
  return result;
}
