import { ApiError } from '@lintel/core/contract/errors';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  type Page,
} from '@lintel/core/contract/schemas';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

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
