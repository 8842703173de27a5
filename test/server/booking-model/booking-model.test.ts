import { ApiError } from '@lintel/core/contract/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpServer } from '../../support/set-up-server';
import { listViolations, readState } from './invariants';
import { createWorld, OPERATION_NAMES, runOperation, stepArbitrary } from './operations';

const server = setUpServer();

const SEEDS = [1, 2];
const BATCH_COUNT = 50;
const BATCH_SIZE = 8;
const CLOCK_STEP_MS = 11 * 60_000;

/** A deadlock or a violated constraint surfaces as `internal_error`, which is rethrown. */
function ignoreRuleViolation(error: unknown) {
  if (!(error instanceof ApiError && [403, 409].includes(error.status))) throw error;
}

test.each(SEEDS)('concurrent operations keep every invariant, with seed %i', async (seed) => {
  const world = await createWorld(server);
  const batchArbitrary = fc.array(stepArbitrary, { minLength: BATCH_SIZE, maxLength: BATCH_SIZE });
  const succeededNames = new Set<string>();

  for (const batch of fc.sample(batchArbitrary, { seed, numRuns: BATCH_COUNT, unbiased: true })) {
    await Promise.all(
      batch.map(async ({ name, parameters }) => {
        const result = await runOperation(world, name, parameters).catch(ignoreRuleViolation);
        if (result) succeededNames.add(name);
      }),
    );
    const violations = listViolations(await readState(server, world.buildingId));
    expect(violations, JSON.stringify(batch)).toEqual([]);

    server.clock.set(new Date(server.clock.now().getTime() + CLOCK_STEP_MS));
    await server.runPeriodicJob('serve_waitlists');
  }

  // Guards against a run that passes because an operation never took effect.
  expect(succeededNames).toEqual(new Set(OPERATION_NAMES));
});
