import { isDeepStrictEqual } from 'node:util';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { Building } from '@lintel/core/contract/buildings';
import type { BuildingHours } from '@lintel/core/rules/opening-hours';
import { eq } from 'drizzle-orm';
import type { BuildingTransaction } from '../context';
import { requireFirstRow } from '../db/errors';
import { applyTimeZoneChange } from '../domains/bookings/operations/change-time-zone';
import { getBuildingRules, serializeBuilding } from '../domains/buildings/queries';
import { buildingHistory, buildings } from '../domains/buildings/tables';
import { targetMembers } from '../socket/audience';

/** A conflict means a second change in the same instant, so the replaced values never applied. */
async function recordHistory(
  { db, clock }: BuildingTransaction,
  buildingId: string,
  { timezone, openingHours }: BuildingHours,
  next: BuildingHours,
): Promise<void> {
  if (timezone === next.timezone && isDeepStrictEqual(openingHours, next.openingHours)) return;
  await db
    .insert(buildingHistory)
    .values({ buildingId, validUntil: clock.now(), timezone, openingHours })
    .onConflictDoNothing();
}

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
  await recordHistory(transaction, buildingId, rules, building);
  if (building.timezone !== rules.timezone) {
    await applyTimeZoneChange(transaction, buildingId, building.timezone);
  }
  publishEvent(targetMembers(buildingId), 'building:changed', { buildingId });
  return serializeBuilding(building, { role: 'manager', status: 'active' });
}
