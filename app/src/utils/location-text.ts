import type { ResourceType } from '@lintel/core/contract/resources';
import { formatFloor } from './resource-text';
import { joinDetails } from './text';

/** Names a zone or a resource, as in "Birch · Floor 2". */
export function formatLocation(location: {
  name: string;
  floor: string;
  type?: ResourceType;
}): string {
  return joinDetails(location.name, formatFloor(location));
}
