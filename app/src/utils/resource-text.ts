import type { Resource } from '@lintel/core/contract/resources';
import { t } from 'i18next';
import { joinDetails } from './text';

/** A number becomes "Floor 2" or, for parking and basements, "Level −1". Other text is kept. */
export function formatFloor({
  type,
  floor,
}: Pick<Resource, 'floor'> & Partial<Pick<Resource, 'type'>>): string {
  if (!/^-?\d+$/.test(floor)) return floor;
  const isLevel = type === 'parking' || floor.startsWith('-');
  return t(isLevel ? 'resources.levelNumber' : 'resources.floorNumber', {
    floor: floor.replace('-', '−'),
  });
}

export function formatResourceDetails(resource: Resource): string {
  const seats =
    resource.type !== 'parking' && t('resources.seatCount', { count: resource.capacity });
  return joinDetails(formatFloor(resource), seats, resource.equipment.join(', '));
}
