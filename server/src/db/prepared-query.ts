import type { Database } from '../context';

/** Builds a prepared query once per connection. Drizzle's builder costs more than a hot query does. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    let query = queryByDatabase.get(db);
    if (!query) {
      query = buildQuery(db);
      queryByDatabase.set(db, query);
    }
    return query;
  };
}
