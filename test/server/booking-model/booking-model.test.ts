import { ApiError } from '@lintel/core/contract/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { updateSettings } from '../../support/closures';
import { setUpServer } from '../../support/set-up-server';
import { DEFAULT_NOW } from '../../support/time';
import { listViolations, readState } from './invariants';
import { createWorld, OPERATION_NAMES, runOperation, stepArbitrary } from './operations';

const server = setUpServer();

// Tuesday joins Wednesday at midnight, and the building is closed after Thursday.
const OPENING_HOURS = [
  { weekday: 2, startMinute: 8 * 60, endMinute: 24 * 60 },
  { weekday: 3, startMinute: 0, endMinute: 19 * 60 },
  { weekday: 4, startMinute: 8 * 60, endMinute: 24 * 60 },
];

const RUNS = [
  { seed: 1, rules: {} },
  { seed: 2, rules: { openingHours: OPENING_HOURS } },
  { seed: 3, rules: { maxParkingDaysPerWeek: 1 } },
];
const BATCH_COUNT = 35;
const BATCH_SIZE = 8;
const CLOCK_STEP_MS = 11 * 60_000;
const TIMEOUT_MS = 120_000;

const batchArbitrary = fc.array(stepArbitrary, { minLength: BATCH_SIZE, maxLength: BATCH_SIZE });

/** A deadlock or a violated constraint surfaces as `internal_error`, which is rethrown. */
function ignoreRuleViolation(error: unknown) {
  if (!(error instanceof ApiError && [403, 409].includes(error.status))) throw error;
}

/** Checks the invariants after each batch, and returns the name of each operation that succeeded. */
async function runBatches({ seed, rules }: (typeof RUNS)[number]) {
  server.clock.set(DEFAULT_NOW);
  const world = await createWorld(server);
  await updateSettings(world, rules);
  const succeededNames: string[] = [];

  for (const batch of fc.sample(batchArbitrary, { seed, numRuns: BATCH_COUNT, unbiased: true })) {
    const state = await readState(server, world.buildingId);
    await Promise.all(
      batch.map(async ({ name, parameters }) => {
        const result = await runOperation(world, state, name, parameters).catch(
          ignoreRuleViolation,
        );
        if (result) succeededNames.push(name);
      }),
    );
    const violations = listViolations(await readState(server, world.buildingId), state);
    expect(violations, `seed ${seed}, batch ${JSON.stringify(batch)}`).toEqual([]);

    server.clock.set(new Date(server.clock.now().getTime() + CLOCK_STEP_MS));
    await server.runPeriodicJob('serve_waitlists');
  }
  return succeededNames;
}

test('concurrent operations keep every invariant', { timeout: TIMEOUT_MS }, async () => {
  const succeededNames: string[] = [];
  for (const run of RUNS) succeededNames.push(...(await runBatches(run)));

  // Guards against a run that passes because an operation never took effect.
  expect(new Set(succeededNames)).toEqual(new Set(OPERATION_NAMES));
});
