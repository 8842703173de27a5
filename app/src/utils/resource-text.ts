import type { Resource, ResourceType } from '@lintel/core/contract/resources';
import { parseNumberedFloor } from '@lintel/core/rules/floors';
import { t } from 'i18next';
import { joinDetails } from './text';

/** A number becomes "Floor 2" or, for parking and basements, "Level −1". Other text is kept. */
export function formatFloor({
  type,
  floor,
}: Pick<Resource, 'floor'> & Partial<Pick<Resource, 'type'>>): string {
  const numbered = parseNumberedFloor({ type, floor });
  return numbered ? t(`resources.${numbered.kind}Number`, { floor: numbered.number }) : floor;
}

export function formatResourceDetails(resource: Resource): string {
  const seats =
    resource.type !== 'parking' && t('resources.seatCount', { count: resource.capacity });
  return joinDetails(formatFloor(resource), seats, resource.equipment.join(', '));
}

/** Names a zone or a resource, as in "Birch · Floor 2". */
export function formatLocation(location: {
  name: string;
  floor: string;
  type?: ResourceType;
}): string {
  return joinDetails(location.name, formatFloor(location));
}
