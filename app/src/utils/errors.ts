import { ApiError, getFieldErrorCode, hasErrorCode } from '@lintel/core/contract/errors';
import { secondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import type { z } from 'zod';
import { getPorts } from '../ports';
import { formatDuration } from './format-time';

/** The server did not answer, so the request may or may not have taken effect. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** For a lookup by id. A malformed id, as from a truncated link, gives `invalid_input`. */
export function isMissingRecordError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_input');
}

/** For the `catch` of a lookup whose null result must replace a stored copy of the record. */
export function mapMissingRecordToNull(error: unknown): null {
  if (isMissingRecordError(error)) return null;
  throw error;
}

export function reportUnexpectedError(error: unknown): void {
  const isExpected = error instanceof ApiError || error instanceof ConnectionError;
  if (!isExpected) getPorts().reportError(error);
}

/** The text that a user reads about a failed call. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) return t('common.offline');
  if (!(error instanceof ApiError)) return t('errors.internal_error');

  const { retryAfterSeconds, closureReason, memberNames } = error.details;
  if (closureReason) return t([`closures.status.${closureReason}`, 'errors.resource_closed']);
  if (memberNames) {
    return t('buildingSettings.timeZone.conflict', { names: memberNames.join(', ') });
  }
  if (retryAfterSeconds) {
    return t('common.tryLaterIn', {
      duration: formatDuration(Math.ceil(retryAfterSeconds / secondsInMinute)),
    });
  }
  // A newer server can send a code that this version of the app does not know.
  return t([`errors.${error.code}`, 'errors.internal_error']);
}

/** The text that a user reads beside an invalid field. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  const code = getFieldErrorCode(issue);
  if (code === 'required') return t('fieldErrors.required');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('fieldErrors.email');
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected)) {
    return t('fieldErrors.integer');
  }
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return t('fieldErrors.invalid');

  const limit = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
  if (issue.origin !== 'string') return t(`fieldErrors.value.${issue.code}`, { limit });
  return t(issue.exact ? 'fieldErrors.length.exact' : `fieldErrors.length.${issue.code}`, {
    limit,
  });
}
