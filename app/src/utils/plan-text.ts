import { hasErrorCode } from '@lintel/core/contract/errors';
import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { t } from 'i18next';
import { describeError } from './errors';

export const MAX_PLAN_MEGABYTES = MAX_UPLOAD_BYTES.document / 1024 ** 2;

export function describePlanError(error: unknown): string {
  if (hasErrorCode(error, 'unsupported_type')) return t('floorPlans.image.errors.unsupported_type');
  if (hasErrorCode(error, 'too_large')) {
    return t('floorPlans.image.errors.too_large', { megabytes: MAX_PLAN_MEGABYTES });
  }
  return describeError(error);
}
