import type { RequestInput } from '@lintel/core/contract/api';
import type { Closure } from '@lintel/core/contract/closures';
import type { TestBuilding } from './factories';
import { getParisRange } from './time';

type ManagedBuilding = Pick<TestBuilding, 'manager' | 'buildingId'>;

/** Monday to Friday, 08:00 to 18:00. */
export const OFFICE_HOURS = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  startMinute: 8 * 60,
  endMinute: 18 * 60,
}));

/** Closes the whole building for repairs from 08:00 to 18:00, unless `fields` says otherwise. */
export function addClosure(
  { manager, buildingId }: ManagedBuilding,
  fields: Partial<RequestInput<'createClosure'>> = {},
) {
  return manager.call('createClosure', {
    buildingId,
    reason: 'repairs',
    ...getParisRange('08:00', '18:00'),
    ...fields,
  });
}

export function updateClosure(
  { manager, buildingId }: ManagedBuilding,
  { id: closureId, start, end, reason, note }: Closure,
  changes: Partial<RequestInput<'updateClosure'>>,
) {
  const fields = { start, end, reason, note, ...changes };
  return manager.call('updateClosure', { buildingId, closureId, ...fields });
}

export function updateSettings(
  { manager, buildingId }: ManagedBuilding,
  changes: Omit<RequestInput<'updateBuilding'>, 'buildingId'>,
) {
  return manager.call('updateBuilding', { buildingId, ...changes });
}
