import type { ParsedInput } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import {
  MIN_PLAN_SIDE_PIXELS,
  type FloorPlan,
  type PinScope,
  type PlanScope,
} from '@lintel/core/contract/floor-plans';
import type { MediaFile } from '@lintel/core/contract/media';
import { and, eq } from 'drizzle-orm';
import type { BuildingTransaction } from '../../context';
import { requireFirstRow } from '../../db/errors';
import { targetMembers } from '../../socket/audience';
import { deleteAttachments, setAttachments } from '../media/operations/attach-media';
import { floorPlanAttachment } from './attachments';
import { listFloorPlans, matchFloor, requirePinScope } from './queries';
import { floorPlanPins, floorPlans } from './tables';

function requireImageSize({
  width,
  height,
  mimeType,
}: MediaFile): Pick<FloorPlan, 'width' | 'height'> {
  if (width === null || height === null) {
    throw new ApiError('unsupported_type', `imageUrl has type ${mimeType}; expected an image`);
  }
  if (Math.min(width, height) < MIN_PLAN_SIDE_PIXELS) {
    throw new ApiError(
      'image_too_small',
      `imageUrl has ${width} x ${height} pixels; each side needs ${MIN_PLAN_SIDE_PIXELS}`,
    );
  }
  return { width, height };
}

export async function saveFloorPlan(
  transaction: BuildingTransaction,
  userId: string,
  { buildingId, floor, imageUrl }: ParsedInput<'saveFloorPlan'>,
): Promise<FloorPlan> {
  const { db, publishEvent } = transaction;
  await db.insert(floorPlans).values({ buildingId, floor }).onConflictDoNothing();
  const plan = requireFirstRow(await listFloorPlans(db, buildingId, matchFloor(floor)));

  const attachments = { recordId: plan.id, buildingId, userId, urls: [imageUrl] };
  const files = await setAttachments(transaction, floorPlanAttachment, attachments);
  const size = requireImageSize(requireFirstRow(files));
  await db.update(floorPlans).set(size).where(eq(floorPlans.id, plan.id));

  publishEvent(targetMembers(buildingId), 'floor-plans:changed', { buildingId });
  return { ...plan, ...size, imageUrl };
}

export async function deleteFloorPlan(
  transaction: BuildingTransaction,
  { buildingId, planId }: PlanScope,
): Promise<void> {
  const { db, publishEvent } = transaction;
  const [plan] = await db
    .delete(floorPlans)
    .where(and(eq(floorPlans.buildingId, buildingId), eq(floorPlans.id, planId)))
    .returning();
  if (!plan) throw new ApiError('not_found', `Building ${buildingId} has no plan ${planId}`);

  await deleteAttachments(transaction, floorPlanAttachment, planId);
  publishEvent(targetMembers(buildingId), 'floor-plans:changed', { buildingId });
}

export async function savePin(
  { db, publishEvent }: BuildingTransaction,
  { x, y, ...scope }: ParsedInput<'savePin'>,
): Promise<void> {
  const { buildingId, planId, resourceId } = scope;
  const { isSameFloor } = await requirePinScope(db, scope);
  if (!isSameFloor) {
    throw new ApiError(
      'floor_mismatch',
      `Resource ${resourceId} is not on the floor of plan ${planId}`,
    );
  }

  await db
    .insert(floorPlanPins)
    .values({ resourceId, planId, x, y })
    .onConflictDoUpdate({ target: floorPlanPins.resourceId, set: { planId, x, y } });
  publishEvent(targetMembers(buildingId), 'pin:changed', { ...scope, point: { x, y } });
}

export async function deletePin(
  { db, publishEvent }: BuildingTransaction,
  scope: PinScope,
): Promise<void> {
  const { buildingId, planId, resourceId } = scope;
  await requirePinScope(db, scope);
  await db
    .delete(floorPlanPins)
    .where(and(eq(floorPlanPins.planId, planId), eq(floorPlanPins.resourceId, resourceId)));
  publishEvent(targetMembers(buildingId), 'pin:changed', { ...scope, point: null });
}
