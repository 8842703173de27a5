import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface ErrorSummary {
  type: string;
  code?: string;
  frames?: string[];
  cause?: ErrorSummary;
}

/** Omits `message`: database and SMTP errors quote query parameters and e-mail addresses in it. */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: stack.match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : summarizeError(error.cause),
  };
}

/** The message of the innermost cause. For start-up failures only, which quote no user's data. */
export function describeRootCause(error: unknown): string {
  if (error instanceof AggregateError) return describeRootCause(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? describeRootCause(error.cause) : error.message;
}

/** Log errors under the key `error`, with a message of your own. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: summarizeError, err: summarizeError } }, destination);
}
