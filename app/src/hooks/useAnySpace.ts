import type { Resource } from '@lintel/core/contract/resources';
import { pickParkingSpace, type SpaceRequest } from '@lintel/core/rules/parking';
import { isHeld, type ResourceSchedule } from '@lintel/core/rules/schedules';
import { useTranslation } from 'react-i18next';
import { useUsualParking } from '../services/parking';
import { useBuilding } from '../stores/building';

interface AnySpace {
  space?: Resource;
  description?: string;
}

/** Predicts the result of "any free space". It is empty until `schedules` has loaded. */
export function useAnySpace(
  schedules: ResourceSchedule[] | undefined,
  request: SpaceRequest,
): AnySpace {
  const { t } = useTranslation();
  const usualResourceId = useUsualParking(useBuilding().id).data?.resource.id;
  if (!schedules) return {};
  const space = pickParkingSpace(schedules, request, usualResourceId);
  if (!space) return { description: t('errors.parking_full') };
  if (schedules.some((schedule) => schedule.resource === space && isHeld(schedule, request))) {
    return { space, description: t('closures.hold.title', { name: space.name }) };
  }
  const isUsual = space.id === usualResourceId;
  return {
    space,
    description: isUsual
      ? t('parking.usualIsFree', { name: space.name })
      : t('parking.pickedForYou'),
  };
}
