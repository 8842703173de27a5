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
import type { Bindable } from './prepared-query';

// Keyset pagination: a cursor is the sort value and id of the last row of the previous page.

export const textCursorSchema = z.tuple([createTextSchema(1000), idSchema]);
export const instantCursorSchema = z.tuple([instantSchema, idSchema]);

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

/** The values with which a query selects one page. */
export interface PageValues {
  /** One more than the page's size; the extra row signals another page. */
  rowLimit: number;
  /** The key of the last row of the previous page, if there is one. */
  lastValue?: string | Date;
  lastId?: string | number;
}

export function getPageValues(
  { cursor, limit }: PageInput,
  schema: z.ZodType<[string | Date, string | number]>,
): PageValues {
  const [lastValue, lastId] = decodeCursor(cursor, schema) ?? [];
  return { rowLimit: limit + 1, lastValue, lastId };
}

/** The condition for the rows that follow the previous page, in that order of `columns`. */
export function matchNextRows(
  columns: SQLWrapper[],
  order: 'ascending' | 'descending',
  { lastValue, lastId }: Bindable<Partial<PageValues>>,
): SQL | undefined {
  if (lastId === undefined) return undefined;
  const operator = sql.raw(order === 'ascending' ? '>' : '<');
  return sql`${columns} ${operator} ${[lastValue, lastId]}`;
}

/** `rows` must have been selected with the `rowLimit` for `limit`. */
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
