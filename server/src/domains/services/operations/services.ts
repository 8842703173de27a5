import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { Service } from '@lintel/core/contract/services';
import type { ServerContext } from '../../../context';
import { insertIdempotently } from '../../../db/idempotent-insert';
import { targetMembers } from '../../../socket/audience';
import { getService, matchService } from '../queries/services';
import { services } from '../tables';

/** A repeat of `id` in the same building returns the stored service. */
export async function createService(
  { db, publishEvent }: ServerContext,
  { id = randomUUID(), ...fields }: ParsedInput<'createService'>,
): Promise<Service> {
  const { buildingId } = fields;
  const { row, isRetry } = await insertIdempotently(db, services, { id, ...fields }, [
    'buildingId',
  ]);
  if (!isRetry) publishEvent(targetMembers(buildingId), 'services:changed', { buildingId });
  return row;
}

export async function updateService(
  { db, publishEvent }: ServerContext,
  { serviceId, ...fields }: ParsedInput<'updateService'>,
): Promise<Service> {
  const { buildingId } = fields;
  await db.update(services).set(fields).where(matchService(buildingId, serviceId));
  const service = await getService(db, buildingId, serviceId);
  publishEvent(targetMembers(buildingId), 'services:changed', { buildingId });
  return service;
}
