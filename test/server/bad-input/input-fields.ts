import { endpoints, socketCommands } from '@lintel/core/contract/api';
import type { ProcedureTable } from '@lintel/core/contract/endpoint';
import { z } from 'zod';

export type FieldPath = (string | number)[];

export interface InputField {
  path: FieldPath;
  schema: z.core.JSONSchema.JSONSchema;
}

export const procedures: ProcedureTable = { ...endpoints, ...socketCommands };

function listNestedFields(schema, path: FieldPath): InputField[] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return listNestedFields(alternatives[0], path);
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { path, schema },
    ...children.flatMap(([key, child]) => listNestedFields(child, [...path, key])),
  ];
}

/** Every field that the contract declares for a call, including optional and nested ones. */
export function listInputFields(name: string) {
  const schema = z.toJSONSchema(procedures[name].input, { io: 'input', unrepresentable: 'any' });
  return listNestedFields(schema, []).filter(({ path }) => path.length > 0);
}

/** Returns a copy of `input` with `value` at `path`. */
export function replaceField(input, [key, ...remainingPath]: FieldPath, value: unknown) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  copy[key] = replaceField(copy[key], remainingPath, value);
  return copy;
}
