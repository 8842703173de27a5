import { randomUUID } from 'node:crypto';
import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { Resource } from '@lintel/core/contract/resources';
import { expandNumberedRun } from '@lintel/core/rules/numbered-run';
import { listUnusedNames } from '@lintel/core/rules/resource-key';
import { sql } from 'drizzle-orm';
import type { BuildingTransaction } from '../../context';
import { isConstraintViolation } from '../../db/errors';
import { targetMembers } from '../../socket/audience';
import { recordActivity } from '../activity/operations';
import type { MembershipKey } from '../members/queries';
import { listAllResources } from './queries';
import { RESOURCE_NAME_CONSTRAINT, resourceHistory, resources } from './tables';

/**
 * Inserts each record, or replaces the row that has its id and keeps the replaced values in
 * `resourceHistory`, all in one statement. Values that applied for no time at all are not kept.
 */
export async function saveResources(
  { db, clock, publishEvent }: BuildingTransaction,
  buildingId: string,
  records: Omit<Resource, 'buildingId'>[],
): Promise<void> {
  if (records.length === 0) return;
  try {
    // One JSON parameter, because building and planning a VALUES list of 5,000 rows is slow.
    await db.execute(sql`
      with saved as (
        select * from jsonb_populate_recordset(null::${resources}, ${JSON.stringify(records)})
      ), history as (
        insert into ${resourceHistory} (resource_id, valid_until, type, floor, active)
        select id, ${clock.now()}, existing.type, existing.floor, existing.active
        from saved join ${resources} as existing using (id)
        where (existing.type, existing.floor, existing.active)
          <> (saved.type, saved.floor, saved.active)
        on conflict do nothing
      )
      insert into ${resources}
        (id, building_id, type, name, floor, capacity, equipment, active, created_at)
      select id, ${buildingId}, type, name, floor, capacity, equipment, active, ${clock.now()}
      from saved
      on conflict (id) do update set type = excluded.type, name = excluded.name,
        floor = excluded.floor, capacity = excluded.capacity, equipment = excluded.equipment,
        active = excluded.active`);
  } catch (error) {
    if (!isConstraintViolation(error, RESOURCE_NAME_CONSTRAINT)) throw error;
    throw new ApiError('duplicate_resource', 'Another resource has the same type, floor and name');
  }
  publishEvent(targetMembers(buildingId), 'resources:changed', { buildingId });
}

export async function saveResource(
  transaction: BuildingTransaction,
  resource: Resource,
): Promise<Resource> {
  await saveResources(transaction, resource.buildingId, [resource]);
  return resource;
}

export async function createResource(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  { equipment = [], active = true, ...fields }: ParsedInput<'createResource'>,
): Promise<Resource> {
  const resource = await saveResource(transaction, {
    id: randomUUID(),
    ...fields,
    equipment,
    active,
  });
  await recordActivity(transaction, manager, [
    { action: 'resource_created', resourceId: resource.id },
  ]);
  return resource;
}

export async function createNumberedResources(
  transaction: BuildingTransaction,
  manager: MembershipKey,
  input: ParsedInput<'createNumberedResources'>,
): Promise<HandlerResult<'createNumberedResources'>> {
  const { buildingId, firstName, lastName, equipment = [], ...fields } = input;
  const { names = [] } = expandNumberedRun(firstName, lastName);
  const existingResources = await listAllResources(transaction.db, buildingId);
  const newRecords = listUnusedNames(names, fields, existingResources).map((name) => ({
    ...fields,
    id: randomUUID(),
    name,
    equipment,
    active: true,
  }));
  await saveResources(transaction, buildingId, newRecords);
  const count = newRecords.length;
  if (count > 0) {
    await recordActivity(transaction, manager, [{ action: 'resources_created', facts: { count } }]);
  }
  return { createdCount: count, skippedCount: names.length - count };
}
