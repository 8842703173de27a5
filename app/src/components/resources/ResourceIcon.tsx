import type { ResourceType } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { subjectTones } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

export const RESOURCE_ICONS: Record<ResourceType, IconName> = {
  room: 'people-outline',
  office: 'desktop-outline',
  parking: 'car-outline',
};

export function ResourceIcon({
  type,
  isMuted,
}: {
  type: ResourceType;
  isMuted?: boolean;
}): ReactNode {
  return <IconTile icon={RESOURCE_ICONS[type]} tone={isMuted ? 'neutral' : subjectTones[type]} />;
}
