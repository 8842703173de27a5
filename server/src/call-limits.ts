import type { Endpoint, Procedure } from '@lintel/core/contract/endpoint';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { consumeProcessRateLimit, type RateLimit } from './rate-limit';

// Ceilings on all signed-in calls. Each process counts for itself, so they cost no query.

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

export async function consumeCallLimits(
  procedure: Procedure | Endpoint,
  userId: string,
): Promise<void> {
  await consumeProcessRateLimit(CALLS_PER_USER, userId);
  const createsRecord = 'status' in procedure && procedure.status === 201;
  if (createsRecord) await consumeProcessRateLimit(CREATIONS_PER_USER, userId);
}
