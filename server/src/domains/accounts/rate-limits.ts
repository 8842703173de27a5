import type { PublicCaller } from '@lintel/core/contract/handlers';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { ServerContext } from '../../context';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/counters';

/** A whole office shares one IP address: this allows ten calls each for 1,000 people. */
export const AUTH_CALLS_PER_IP: RateLimit = {
  name: 'auth_calls',
  maxAttempts: 10_000,
  windowSeconds: secondsInHour,
};

/** Each browser tab refreshes once when it loads, and each refresh stores an access token. */
export const REFRESHES_PER_SESSION: RateLimit = {
  name: 'refreshes',
  maxAttempts: 200,
  windowSeconds: secondsInMinute,
};

export const WRONG_PASSWORDS_PER_EMAIL: RateLimit = {
  name: 'wrong_passwords',
  maxAttempts: 10,
  windowSeconds: 15 * secondsInMinute,
};

export const CODE_REQUESTS_PER_EMAIL: RateLimit = {
  name: 'code_requests',
  maxAttempts: 6,
  windowSeconds: 15 * secondsInMinute,
};

/** Makes `operation` the handler of a public call that counts towards `AUTH_CALLS_PER_IP`. */
export function limitByIpAddress<Input, Output>(
  operation: (context: ServerContext, input: Input) => Promise<Output>,
): (context: ServerContext, caller: PublicCaller, input: Input) => Promise<Output> {
  return async (context, { ipAddress }, input) => {
    await consumeRateLimit(context, AUTH_CALLS_PER_IP, ipAddress);
    return operation(context, input);
  };
}
