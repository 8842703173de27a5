import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../context';

/** One placeholder for each value of a call. It is undefined where the value is. */
export type Placeholders<Values> = { [Key in keyof Values]: Placeholder };

/** For a condition that prepared and unprepared queries share. */
export type Bindable<Values> = { [Key in keyof Values]: Values[Key] | SQLWrapper };

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/**
 * Building a query's SQL and planning it cost more than running it, so this does both once per
 * connection. Each combination of defined values gets its own statement, which lets `buildQuery`
 * leave out the condition on an optional value. Null is a defined value.
 */
export function definePreparedQuery<Values extends object, Result>(
  name: string,
  buildQuery: (
    db: Database,
    values: Placeholders<Values>,
  ) => { prepare(name: string): Statement<Result> },
): (db: Database, values: Values) => Promise<Result> {
  const variantByKeys = new Map<string, (db: Database) => Statement<Result>>();

  function defineVariant(keys: string[]): (db: Database) => Statement<Result> {
    const statementName = `${name}_${variantByKeys.size}`;
    const placeholders = Object.fromEntries(keys.map((key) => [key, sql.placeholder(key)]));
    const statementByDatabase = new WeakMap<Database, Statement<Result>>();
    return (db) => {
      let statement = statementByDatabase.get(db);
      if (!statement) {
        statement = buildQuery(db, placeholders as Placeholders<Values>).prepare(statementName);
        statementByDatabase.set(db, statement);
      }
      return statement;
    };
  }

  return (db, typedValues) => {
    const values = typedValues as Record<string, unknown>;
    const keys = Object.keys(values).filter((key) => values[key] !== undefined);
    let getStatement = variantByKeys.get(keys.join());
    if (!getStatement) {
      getStatement = defineVariant(keys);
      variantByKeys.set(keys.join(), getStatement);
    }
    return getStatement(db).execute(values);
  };
}

/** PostgreSQL plans every call again if knowing a value lowers its estimate of the cost. */
export function hideFromPlanner(
  value: Placeholder,
  type: 'integer' | 'timestamptz' | 'date' | 'uuid[]',
): SQL {
  return sql`(select ${value}::${sql.raw(type)})`;
}

/** For an indexed column. Unlike `inArray`, it is the same statement for any number of ids. */
export function matchAnyId(column: SQLWrapper, ids: Placeholder): SQL {
  return sql`${column} = any(${hideFromPlanner(ids, 'uuid[]')}::uuid[])`;
}
