import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Resource } from '@lintel/core/contract/resources';
import type { BuildingTransaction } from '../../context';
import { isConstraintViolation } from '../../db/errors';
import { targetMembers } from '../../socket/audience';
import { RESOURCE_NAME_CONSTRAINT, resources } from './tables';

/** Inserts `resource`, or replaces the row that has its id. */
export async function saveResource(
  { db, publishEvent }: BuildingTransaction,
  resource: Resource,
): Promise<Resource> {
  try {
    await db
      .insert(resources)
      .values(resource)
      .onConflictDoUpdate({ target: resources.id, set: resource });
  } catch (error) {
    if (!isConstraintViolation(error, RESOURCE_NAME_CONSTRAINT)) throw error;
    throw new ApiError(
      'duplicate_resource',
      `Another ${resource.type} has the same floor and name`,
    );
  }
  const { buildingId } = resource;
  publishEvent(targetMembers(buildingId), 'resources:changed', { buildingId });
  return resource;
}

export function createResource(
  transaction: BuildingTransaction,
  { equipment = [], active = true, ...fields }: ParsedInput<'createResource'>,
): Promise<Resource> {
  return saveResource(transaction, { id: randomUUID(), ...fields, equipment, active });
}
