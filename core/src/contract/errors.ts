import type { z } from 'zod';
import type { ClosureReason } from '../rules/closures';
import type { DeclaredErrorCode } from './api';
import type { ImportRow } from './resource-import';

/** Every code that is not listed here is a violated business rule, with status 409. */
const STATUS_BY_CODE = {
  invalid_input: 400,
  signed_out: 401,
  invalid_credentials: 401,
  membership_pending: 403,
  not_member: 403,
  manager_only: 403,
  deletion_pending: 403,
  forbidden_origin: 403,
  https_required: 403,
  not_found: 404,
  too_large: 413,
  unsupported_type: 415,
  try_later: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE | DeclaredErrorCode;

export type FieldErrorCode = 'required' | 'too_small' | 'too_big' | 'too_common' | 'invalid';

interface ErrorDetails {
  /** For `invalid_input`: the fault in each field, by field path. */
  fields?: Record<string, FieldErrorCode>;
  /** For `invalid_input` from an import: the rows that have problems. */
  rows?: ImportRow[];
  /** For `parking_limit`: the booking that the user already holds. */
  bookingId?: string;
  /** For `resource_closed`. */
  closureReason?: ClosureReason;
  /** For `time_zone_conflict`: who would have two parking bookings on one date. */
  memberNames?: string[];
  /** For `try_later`. */
  retryAfterSeconds?: number;
}

export interface ErrorBody extends ErrorDetails {
  code: ErrorCode;
  message: string;
}

/** An expected failure. `message` is for developers; the app translates `code` for users. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get status(): number {
    const statusByCode: Partial<Record<ErrorCode, number>> = STATUS_BY_CODE;
    return statusByCode[this.code] ?? 409;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function getFieldErrorCode(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): FieldErrorCode {
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_small' || issue.code === 'too_big') return issue.code;
  return 'invalid';
}

const MAX_REPORTED_ISSUES = 20;

/** Parses `input`, or throws `invalid_input` naming the faulty fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  const message = issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
  const fields = Object.fromEntries(
    issues.map((issue) => [issue.path.join('.'), getFieldErrorCode(issue)]),
  );
  throw new ApiError('invalid_input', message, { fields });
}
