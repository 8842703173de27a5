import { hasErrorCode } from '@lintel/core/contract/errors';
import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import type { Resource } from '@lintel/core/contract/resources';
import { isSameFloor } from '@lintel/core/rules/floors';
import { t } from 'i18next';
import { describeError } from './errors';
import { formatFloor } from './resource-text';

export const MAX_PLAN_MEGABYTES = MAX_UPLOAD_BYTES.document / 1024 ** 2;

export function describePlanError(error: unknown): string {
  if (hasErrorCode(error, 'unsupported_type')) return t('floorPlans.image.errors.unsupported_type');
  if (hasErrorCode(error, 'too_large')) {
    return t('floorPlans.image.errors.too_large', { megabytes: MAX_PLAN_MEGABYTES });
  }
  return describeError(error);
}

/** A floor is a "Level" if all of its `resources` are parking spaces. */
export function formatPlanFloor(floor: string, resources: Resource[]): string {
  if (floor === '') return t('floorPlans.noFloor');
  const types = resources.filter((item) => isSameFloor(item.floor, floor)).map(({ type }) => type);
  return formatFloor({ floor, type: types.find((type) => type !== 'parking') ?? types[0] });
}

/** "Desk 22" becomes "22". A room keeps its name. */
export function formatPinLabel({ type, name }: Resource): string {
  const lastWord = name.split(/\s+/).at(-1) ?? name;
  return type !== 'room' && /\d/.test(lastWord) ? lastWord : name;
}
