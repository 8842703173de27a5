import type { FloorPlan, PlanPoint } from '@lintel/core/contract/floor-plans';
import type { Resource } from '@lintel/core/contract/resources';
import type { ResourceSchedule } from '@lintel/core/rules/schedules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFloorPlans } from '../services/floor-plans';
import { useBuilding } from '../stores/building';
import { describeUnavailability } from '../utils/closure-text';
import { indexPins } from '../utils/plan-pins';
import { formatPlanFloor } from '../utils/plan-text';
import { matchesFilters } from '../utils/resource-filters';
import { useOwnBookingIds } from './useOwnBookingIds';
import type { ResourceSearch } from './useResourceSearch';

interface SlotStatus {
  status: 'free' | 'taken' | 'own' | 'loading';
  statusText: string;
  ownBookingId?: string;
}

export interface PinnedResource extends SlotStatus {
  resource: Resource;
  point: PlanPoint;
}

export interface FloorAvailability {
  plan: FloorPlan;
  label: string;
  pinnedResources: PinnedResource[];
}

/** The resources that have a pin on any plan. */
export function usePlacedResourceIds(): Set<string> {
  const { data: plans } = useFloorPlans(useBuilding().id);
  return new Set(plans?.flatMap(({ pins }) => pins.map(({ resourceId }) => resourceId)));
}

/**
 * The floor plans that show at least one match of the search. While it loads, they are those of
 * the previous search, without availability.
 */
export function usePlanAvailability({
  query: { isPending },
  schedules,
  filters,
  slot,
}: ResourceSearch): FloorAvailability[] {
  const { t } = useTranslation();
  const { id: buildingId, timezone } = useBuilding();
  const { data: plans = [] } = useFloorPlans(buildingId);
  const ownBookingIds = useOwnBookingIds(slot);
  const [loadedSchedules, setLoadedSchedules] = useState(schedules);
  if (!isPending && schedules !== loadedSchedules) setLoadedSchedules(schedules);
  // Unlike `matches`, this order is independent of availability, so the tab order is stable.
  const orderedMatches = loadedSchedules.filter(({ resource }) =>
    matchesFilters(resource, filters),
  );

  function getSlotStatus(schedule: ResourceSchedule): SlotStatus {
    if (isPending) return { status: 'loading', statusText: t('common.loading') };
    const statusText = describeUnavailability(schedule, slot, timezone);
    if (!statusText) return { status: 'free', statusText: t('floorPlans.book.status.free') };
    const ownBookingId = ownBookingIds.get(schedule.resource.id);
    if (ownBookingId) {
      return { status: 'own', statusText: t('floorPlans.book.status.own'), ownBookingId };
    }
    return { status: 'taken', statusText };
  }

  function getFloorAvailability(plan: FloorPlan): FloorAvailability {
    const pointByResourceId = indexPins(plan);
    const pinnedResources = orderedMatches.flatMap((schedule) => {
      const point = pointByResourceId.get(schedule.resource.id);
      return point ? [{ resource: schedule.resource, point, ...getSlotStatus(schedule) }] : [];
    });
    const label = formatPlanFloor(
      plan.floor,
      pinnedResources.map(({ resource }) => resource),
    );
    return { plan, label, pinnedResources };
  }

  return plans.map(getFloorAvailability).filter((floor) => floor.pinnedResources.length > 0);
}
