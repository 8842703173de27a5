import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

// In every schema, `z.input` is the JSON on the wire and `z.output` is the server's value.

export const idSchema = z.uuid().toLowerCase();

// The sign can be a space, which is what an unescaped "+" in a query string decodes to.
const INSTANT_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+ -]([01]\d|2[0-3])(:?[0-5]\d)?)$/;

export const instantSchema = z.codec(
  z
    .string()
    .regex(INSTANT_PATTERN, 'Expected an ISO 8601 date and time with an offset')
    .meta({ format: 'date-time' }),
  z
    .date('Expected a date that exists, from 1970 to 3000')
    .min(new Date('1970-01-01T00:00:00Z'))
    .max(new Date('3000-01-01T00:00:00Z')),
  { decode: (text) => parseISO(text.replace(' ', '+')), encode: (date) => date.toISOString() },
);

/** `[start, end]` in Unix seconds. */
export const unixRangeSchema = z.tuple([z.int(), z.int()]);

export const localDateSchema = z.iso.date().regex(/^2/, 'Expected a year from 2000 to 2999');

export const emptySchema = z.object({});

export const buildingScopeSchema = z.object({ buildingId: idSchema });

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains NUL or an unpaired surrogate');
}

/** Repeated spaces become one, so that two names that read alike are equal. */
export const nameSchema = createTextSchema(80)
  .min(1)
  .overwrite((name) => name.replace(/ {2,}/g, ' '));

export const MAX_PAGE_SIZE = 1000;

const pageLimitSchema = z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE);
const cursorSchema = z.string().max(4000).optional();

export const pageFields = { cursor: cursorSchema, limit: pageLimitSchema.default(50) };

/** For lists that clients show whole, such as a building's resources. */
export const fullPageFields = {
  cursor: cursorSchema,
  limit: pageLimitSchema.default(MAX_PAGE_SIZE),
};

export interface PageInput {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface FileResponse {
  contentType: string;
  /** When set, clients save the response under this name instead of displaying it. */
  filename?: string;
  /** When set, clients can show the progress of the download. */
  sizeBytes?: number;
  body: string | AsyncIterable<string | Uint8Array>;
}

/** The `output` of an endpoint that responds with a file instead of JSON. */
export const fileResponseSchema = z.custom<FileResponse>();

/** The file part of a multipart body, which a handler receives as a stream. */
export const fileUploadSchema: z.ZodType<AsyncIterable<Uint8Array>> = z.custom<
  AsyncIterable<Uint8Array>
>((value) => value instanceof Object && Symbol.asyncIterator in value, 'Expected a file');
