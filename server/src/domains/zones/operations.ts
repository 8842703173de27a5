import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Zone } from '@lintel/core/contract/zones';
import type { ServerContext } from '../../context';
import { isConstraintViolation } from '../../db/errors';
import { targetMembers } from '../../socket/audience';
import { getZone, matchZone } from './queries';
import { ZONE_NAME_CONSTRAINT, zones } from './tables';

function rethrowWriteError(error: unknown): never {
  if (!isConstraintViolation(error, ZONE_NAME_CONSTRAINT)) throw error;
  throw new ApiError('duplicate_zone', 'Another zone has the same floor and name');
}

export async function createZone(
  { db, publishEvent }: ServerContext,
  fields: ParsedInput<'createZone'>,
): Promise<Zone> {
  const { buildingId } = fields;
  const zone = { id: randomUUID(), ...fields, active: true };
  await db.insert(zones).values(zone).catch(rethrowWriteError);
  publishEvent(targetMembers(buildingId), 'zones:changed', { buildingId });
  return zone;
}

export async function updateZone(
  { db, publishEvent }: ServerContext,
  { zoneId, ...fields }: ParsedInput<'updateZone'>,
): Promise<Zone> {
  const { buildingId } = fields;
  await db.update(zones).set(fields).where(matchZone(buildingId, zoneId)).catch(rethrowWriteError);
  const zone = await getZone(db, buildingId, zoneId);
  publishEvent(targetMembers(buildingId), 'zones:changed', { buildingId });
  return zone;
}
