import type { ServerContext, Transaction } from '../context';
import { getDatabase } from './connection';

/**
 * Runs `operation` in a READ COMMITTED transaction and publishes its events after the commit.
 * Of identical events, only the last is published. `lockStatements` share BEGIN's round trip.
 */
export async function runTransaction<Result>(
  context: ServerContext,
  operation: (transaction: Transaction) => Promise<Result>,
  lockStatements: string[] = [],
): Promise<Result> {
  const eventByKey = new Map<string, () => void>();
  const client = await context.pool.connect();
  let result: Result;
  try {
    await client.query(['BEGIN', ...lockStatements].join('; '));
    result = await operation({
      isTransaction: true,
      ...context,
      db: getDatabase(client),
      publishEvent: (audience, name, payload) => {
        const key = JSON.stringify([audience, name, payload]);
        eventByKey.delete(key);
        eventByKey.set(key, () => context.publishEvent(audience, name, payload));
      },
    });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
  for (const publishEvent of eventByKey.values()) publishEvent();
  return result;
}
