import type { ParsedInput } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction } from '../context';
import { requireFirstRow } from '../db/errors';
import { applyTimeZoneChange } from '../domains/bookings/operations/change-time-zone';
import { getBuildingRules, serializeBuilding } from '../domains/buildings/queries';
import { buildings } from '../domains/buildings/tables';
import { targetMembers } from '../socket/audience';

/** A stricter rule applies to what is booked from now on; existing bookings stay. */
export async function updateBuilding(
  transaction: BuildingTransaction,
  { buildingId, ...changes }: ParsedInput<'updateBuilding'>,
): Promise<Building> {
  const { db, publishEvent } = transaction;
  const rules = await getBuildingRules(db, buildingId);
  const building = requireFirstRow(
    await db
      .update(buildings)
      .set({ ...rules, ...changes })
      .where(eq(buildings.id, buildingId))
      .returning(),
  );
  if (building.timezone !== rules.timezone) {
    await applyTimeZoneChange(transaction, buildingId, building.timezone);
  }
  publishEvent(targetMembers(buildingId), 'building:changed', { buildingId });
  return serializeBuilding(building, { role: 'manager', status: 'active' });
}
