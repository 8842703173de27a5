import type { ResourceBusyTimes } from '@lintel/core/contract/bookings';
import type { BuildingRules } from '@lintel/core/contract/buildings';
import { listResourceClosures, type ClosureRule } from '@lintel/core/rules/closures';
import { parseClosures, parseSchedule, type ResourceSchedule } from '@lintel/core/rules/schedules';
import { type TimeRange } from '@lintel/core/rules/time-ranges';
import type { Database } from '../../../context';
import { listBusyTimes, type ResourceScope } from './busy-times';

/** Some resources of a building, with their bookings and closures during `window`. */
export interface ScheduleSnapshot {
  buildingId: string;
  window: TimeRange;
  rules: BuildingRules;
  closures: ClosureRule[];
  /** All users share a resource's `busyRanges`, so a range added there is seen by all. */
  listSchedules(userId: string): ResourceSchedule[];
}

/** Without `resourceId`, covers every active parking space. */
export async function loadScheduleSnapshot(
  db: Database,
  buildingId: string,
  window: TimeRange,
  resourceId?: string | null,
): Promise<ScheduleSnapshot> {
  const scope: ResourceScope = resourceId
    ? { buildingId, resourceId }
    : { buildingId, type: 'parking' };
  const { items, closures, rules } = await listBusyTimes(db, scope, window);
  const schedules = items.map(({ json }) => parseSchedule(JSON.parse(json) as ResourceBusyTimes));

  function applyClosures(userId?: string): ResourceSchedule[] {
    return schedules.map((schedule) => ({
      ...schedule,
      ...parseClosures(listResourceClosures(closures, schedule.resource, userId)),
    }));
  }

  const schedulesWithoutHolds = applyClosures();
  const heldForUserIds = new Set(closures.map(({ heldForUserId }) => heldForUserId));
  return {
    buildingId,
    window,
    rules,
    closures,
    listSchedules: (userId) =>
      heldForUserIds.has(userId) ? applyClosures(userId) : schedulesWithoutHolds,
  };
}
