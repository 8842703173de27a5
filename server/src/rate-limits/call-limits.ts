import type { Endpoint, Procedure } from '@lintel/core/contract/endpoint';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { Clock } from '../context';
import { consumeProcessRateLimit, type RateLimit } from './counters';

// Ceilings on all calls. Each process counts for itself, so they cost no query.

/** After an outage, every device of a 5,000-person office refreshes its token from one address. */
export const PUBLIC_CALLS_PER_IP: RateLimit = {
  name: 'public_calls',
  maxAttempts: 30_000,
  windowSeconds: secondsInMinute,
};

export const CALLS_PER_USER: RateLimit = {
  name: 'calls',
  maxAttempts: 6000,
  windowSeconds: secondsInMinute,
};

export const CREATIONS_PER_USER: RateLimit = {
  name: 'creations',
  maxAttempts: 3000,
  windowSeconds: secondsInHour,
};

export function consumeCallLimits(
  clock: Clock,
  procedure: Procedure | Endpoint,
  userId: string,
): void {
  consumeProcessRateLimit(clock, CALLS_PER_USER, userId);
  const createsRecord = 'status' in procedure && procedure.status === 201;
  if (createsRecord) consumeProcessRateLimit(clock, CREATIONS_PER_USER, userId);
}
