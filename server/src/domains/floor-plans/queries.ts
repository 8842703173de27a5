import { ApiError } from '@lintel/core/contract/errors';
import type { FloorPlan, Pin, PinScope } from '@lintel/core/contract/floor-plans';
import { and, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../../context';
import { selectMediaUrls } from '../media/queries';
import { resources } from '../resources/tables';
import { floorPlanAttachment } from './attachments';
import { floorPlanPins, floorPlans } from './tables';

export function matchFloor(floor: Column | string): SQL<boolean> {
  return sql`lower(${floorPlans.floor}) = lower(${floor})`;
}

/** Omits the pin of a resource that has moved to another floor. */
export function listFloorPlans(
  db: Database,
  buildingId: string,
  filter?: SQL,
): Promise<FloorPlan[]> {
  const { resourceId, planId, x, y } = floorPlanPins;
  const pins = db
    .select({ pin: sql`json_build_object('resourceId', ${resourceId}, 'x', ${x}, 'y', ${y})` })
    .from(floorPlanPins)
    .innerJoin(resources, eq(resources.id, resourceId))
    .where(and(eq(planId, floorPlans.id), matchFloor(resources.floor)))
    .orderBy(resourceId);
  return db
    .select({
      ...getTableColumns(floorPlans),
      imageUrl: sql<string>`(${selectMediaUrls(floorPlanAttachment)})[1]`,
      pins: sql<Pin[]>`to_json(array${pins})`,
    })
    .from(floorPlans)
    .where(and(eq(floorPlans.buildingId, buildingId), filter))
    .orderBy(floorPlans.floor);
}

/** Throws `not_found` unless both the plan and the resource belong to the building. */
export async function requirePinScope(
  db: Database,
  { buildingId, planId, resourceId }: PinScope,
): Promise<{ isSameFloor: boolean }> {
  const [row] = await db
    .select({ isSameFloor: matchFloor(resources.floor) })
    .from(floorPlans)
    .innerJoin(resources, eq(resources.buildingId, floorPlans.buildingId))
    .where(
      and(
        eq(floorPlans.buildingId, buildingId),
        eq(floorPlans.id, planId),
        eq(resources.id, resourceId),
      ),
    );
  if (!row) {
    throw new ApiError(
      'not_found',
      `Building ${buildingId} has no plan ${planId} or no resource ${resourceId}`,
    );
  }
  return row;
}
