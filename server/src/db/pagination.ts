import { ApiError } from '@lintel/core/contract/errors';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  type Page,
  type PageInput,
} from '@lintel/core/contract/schemas';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Placeholders } from './prepared-query';

// Keyset pagination: a cursor is the sort value and id of the last row of the previous page.

export const textCursorSchema = z.tuple([createTextSchema(1000), idSchema]);
export const instantCursorSchema = z.tuple([instantSchema, idSchema]);

export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export function decodeCursor<Key>(
  cursor: string | undefined,
  schema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'cursor: Expected the nextCursor of an earlier page', {
      fields: { cursor: 'invalid' },
    });
  }
}

/** The condition for rows after `key` in ascending order of `columns`. */
export function buildAfterCondition(
  columns: SQLWrapper[],
  key: unknown[] | undefined,
): SQL | undefined {
  return key && sql`${columns} > ${key}`;
}

/** The values with which a prepared query selects one page. */
export interface PageValues {
  rowLimit: number;
  /** The key of the last row of the previous page, if there is one. */
  lastValue?: string | Date;
  lastId?: string;
}

export function getPageValues(
  { cursor, limit }: PageInput,
  schema: z.ZodType<[string | Date, string]>,
): PageValues {
  const [lastValue, lastId] = decodeCursor(cursor, schema) ?? [];
  return { rowLimit: limit + 1, lastValue, lastId };
}

/** The condition for the rows that follow the previous page, in that order of `columns`. */
export function matchNextRows(
  columns: SQLWrapper[],
  order: 'ascending' | 'descending',
  { lastValue, lastId }: Placeholders<Partial<PageValues>>,
): SQL | undefined {
  const operator = sql.raw(order === 'ascending' ? '>' : '<');
  return lastId && sql`${columns} ${operator} ${[lastValue, lastId]}`;
}

/** `rows` must have been selected with a limit of `limit + 1`; the extra row signals another page. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url') };
}
