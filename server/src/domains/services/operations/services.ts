import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Service } from '@lintel/core/contract/services';
import type { ServerContext } from '../../../context';
import { targetMembers } from '../../../socket/audience';
import { getService, matchService } from '../queries/services';
import { services } from '../tables';

/** A repeat of `id` in the same building returns the stored service. */
export async function createService(
  { db, publishEvent }: ServerContext,
  { id = randomUUID(), ...fields }: ParsedInput<'createService'>,
): Promise<Service> {
  const { buildingId } = fields;
  await db
    .insert(services)
    .values({ id, ...fields })
    .onConflictDoNothing();
  const [service] = await db.select().from(services).where(matchService(buildingId, id));
  if (!service) throw new ApiError('id_conflict', `Another service has the id ${id}`);
  publishEvent(targetMembers(buildingId), 'services:changed', { buildingId });
  return service;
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
