import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { resourceFieldsSchema } from './resources';
import { buildingScopeSchema, fileResponseSchema } from './schemas';

export const MAX_IMPORT_ROWS = 5000;

const resourceColumnSchema = resourceFieldsSchema.keyof();
export type ResourceColumn = z.infer<typeof resourceColumnSchema>;
export const RESOURCE_COLUMNS = resourceColumnSchema.options;

const importProblemSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('required'), column: resourceColumnSchema }),
  z.object({ code: z.literal('invalid'), column: resourceColumnSchema, value: z.string() }),
  z.object({ code: z.literal('duplicate'), firstLine: z.int() }),
  z.object({ code: z.enum(['extra_cells', 'unmatched_quote']) }),
]);
export type ImportProblem = z.infer<typeof importProblemSchema>;

/** Holds the values that the resource has after the import, except those that have a problem. */
const importRowSchema = resourceFieldsSchema.partial().extend({
  /** The row number that a spreadsheet shows. */
  line: z.int(),
  action: z.enum(['create', 'update', 'unchanged', 'invalid']),
  changedColumns: z.array(resourceColumnSchema),
  problems: z.array(importProblemSchema),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importResultSchema = z.object({
  rows: z.array(importRowSchema),
  ignoredColumns: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

/** A client can send a file's bytes unread; the server decodes them. */
const csvBodySchema: z.ZodType<string, string | ArrayBuffer> = z.string();

export const resourceImportEndpoints = {
  importResources: {
    summary:
      'Adds and updates resources from CSV, matching them by type, floor and name. If any row has a problem, nothing is written, and `invalid_input` lists those `rows`.',
    method: 'POST',
    path: '/buildings/:buildingId/resources/import',
    access: 'manager',
    bodyType: 'text/csv',
    input: buildingScopeSchema.extend({
      csv: csvBodySchema,
      preview: z.stringbool().default(false),
    }),
    output: importResultSchema,
    errors: ['too_large', 'unsupported_type', 'duplicate_resource'],
  },
  exportResources: {
    summary: 'Returns all resources as CSV, in the form that the import reads.',
    method: 'GET',
    path: '/buildings/:buildingId/resources/export',
    access: 'manager',
    input: buildingScopeSchema,
    output: fileResponseSchema,
  },
  getResourceTemplate: {
    summary: 'Returns a CSV file with the columns of the import and one example of each type.',
    method: 'GET',
    path: '/buildings/:buildingId/resources/template',
    access: 'manager',
    input: buildingScopeSchema,
    output: fileResponseSchema,
  },
} as const satisfies EndpointTable;
