import type { Clock } from '@lintel/server/context';

export interface AdjustableClock extends Clock {
  /** Stops the clock at `instant`; null makes it follow the system time again. */
  set(instant: Date | string | null): void;
}

export function createAdjustableClock(): AdjustableClock {
  let fixedInstant: Date | string | null = null;
  return {
    now: () => new Date(fixedInstant ?? Date.now()),
    set: (instant) => {
      fixedInstant = instant;
    },
  };
}
