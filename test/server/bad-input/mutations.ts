import fc from 'fast-check';
import {
  listInputFields,
  procedures,
  replaceField,
  type FieldPath,
  type InputField,
} from './input-fields';
import { ODD_CURSORS, ODD_VALUES } from './odd-values';

export interface Mutation {
  path: FieldPath;
  value: unknown;
}

const SEED = 20270608;

/** `BAD_INPUT_COUNT=1000` sends every value to every field. */
const VALUES_PER_FIELD = Number(process.env.BAD_INPUT_COUNT ?? 3);

function listBoundaryValues({ path, schema }: InputField, input: object): unknown[] {
  const values: unknown[] = [schema.minimum, schema.maximum, ...(schema.enum ?? [])];
  // A Hangul syllable has three bytes, and nine once it is normalized for search.
  if (schema.maxLength) values.push('한'.repeat(Math.min(schema.maxLength, 5000)));
  if (schema.maxItems) {
    const firstItem = [...path, 0].reduce((parent, key) => parent?.[key], input);
    values.push(Array(schema.maxItems).fill(firstItem));
  }
  return values.filter((value) => value !== undefined);
}

function sampleValues(values: unknown[], seed: number) {
  const length = Math.min(values.length, VALUES_PER_FIELD);
  const subsets = fc.shuffledSubarray(values, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed, numRuns: 1 })[0];
}

/**
 * Changes of one field each to the valid `input`. Values that pass the contract's schema are
 * sampled separately: they are few, and only they reach the handler.
 */
export function generateMutations(name: string, input: object, foreignIds: string[]): Mutation[] {
  return listInputFields(name).flatMap((field, fieldIndex) => {
    const { path } = field;
    const values = [
      ...ODD_VALUES,
      ...foreignIds,
      ...listBoundaryValues(field, input),
      ...(path[0] === 'cursor' ? ODD_CURSORS : []),
    ];
    const passingValues = values.filter(
      (value) => procedures[name].input.safeParse(replaceField(input, path, value)).success,
    );
    const failingValues = values.filter((value) => !passingValues.includes(value));
    const seed = SEED + fc.hash(name) + fieldIndex;
    return [...sampleValues(failingValues, seed), ...sampleValues(passingValues, seed)].map(
      (value) => ({ path, value }),
    );
  });
}
