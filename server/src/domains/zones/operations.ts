import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Zone } from '@lintel/core/contract/zones';
import type { Transaction } from '../../context';
import { acquireLock } from '../../db/advisory-lock';
import { isConstraintViolation } from '../../db/errors';
import { targetMembers } from '../../socket/audience';
import { getZone } from './queries';
import { ZONE_NAME_CONSTRAINT, zones } from './tables';

/** Inserts `zone`, or replaces the row that has its id. */
async function saveZone({ db, publishEvent }: Transaction, zone: Zone): Promise<Zone> {
  try {
    await db.insert(zones).values(zone).onConflictDoUpdate({ target: zones.id, set: zone });
  } catch (error) {
    if (!isConstraintViolation(error, ZONE_NAME_CONSTRAINT)) throw error;
    throw new ApiError('duplicate_zone', 'Another zone has the same floor and name');
  }
  const { buildingId } = zone;
  publishEvent(targetMembers(buildingId), 'zones:changed', { buildingId });
  return zone;
}

export function createZone(
  transaction: Transaction,
  fields: ParsedInput<'createZone'>,
): Promise<Zone> {
  return saveZone(transaction, { id: randomUUID(), ...fields, active: true });
}

export async function updateZone(
  transaction: Transaction,
  { buildingId, zoneId, ...changes }: ParsedInput<'updateZone'>,
): Promise<Zone> {
  await acquireLock(transaction, `zone:${zoneId}`);
  const zone = await getZone(transaction.db, buildingId, zoneId);
  return saveZone(transaction, { ...zone, ...changes });
}
