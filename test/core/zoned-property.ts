import fc from 'fast-check';
import { onTestFinished, vi } from 'vitest';
import { zonedInstants } from './time-oracle';

const hostZones = fc.constantFrom(
  'UTC',
  'America/Los_Angeles',
  'Europe/Paris',
  'Australia/Lord_Howe',
);

/** Runs `check` on seeded `{ timeZone, now, ...arbitraries }` values, under varying host zones. */
export function assertInAllZones(arbitraries: Record<string, fc.Arbitrary<unknown>>, check) {
  onTestFinished(() => void vi.unstubAllEnvs());
  fc.assert(
    fc.property(
      hostZones,
      zonedInstants,
      fc.record(arbitraries),
      (hostZone, zonedInstant, values) => {
        vi.stubEnv('TZ', hostZone);
        check({ ...zonedInstant, ...values });
      },
    ),
    { seed: 20270608, numRuns: 300 },
  );
}
